import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormScale, FormText } from '@/components/form';
import { Chip } from '@/components/ui';

import { type AttemptFormApi } from '../attempt-form';
import { afterChipTap, holdsFear } from '../fear-chips';

type Props = { form: AttemptFormApi; chips: string[] };

function FearChips({ form, chips }: Props): ReactNode {
  const text = useWatch({ control: form.control, name: 'fearText' });
  if (chips.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Common fears"
      className="flex-row flex-wrap gap-2"
    >
      {chips.map((fear) => (
        <Chip
          key={fear}
          label={fear}
          {...(holdsFear(text, fear) && { accent: 'feared', leading: 'check' })}
          onPress={() =>
            form.setValue('fearText', afterChipTap(text, fear, chips), {
              shouldValidate: true,
            })
          }
        />
      ))}
    </View>
  );
}

export function FearFields({ form, chips }: Props): ReactNode {
  return (
    <>
      <FormText
        control={form.control}
        name="fearText"
        label="Feared outcome"
        placeholder={
          chips.length > 0
            ? 'Write it, or tap one below'
            : 'What might go wrong?'
        }
      >
        <FearChips form={form} chips={chips} />
      </FormText>
      <FormScale
        control={form.control}
        name="fearLevel"
        label="Fear level"
        accent="feared"
        ends={['calm', 'terrified']}
      />
    </>
  );
}
