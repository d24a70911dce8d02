import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormScale, FormText } from '@/components/form';
import { Chip } from '@/components/ui';
import { fearChips } from '@/domain/evidence/fears';
import { useJournalState } from '@/store/hooks';

import { type FormPart } from '../attempt-form';
import { useQuestId } from '../hooks/use-quest-id';

/** They show only while the field is empty or holds one of them, so a tap never destroys typed words. */
function FearChips({ form, questId }: FormPart): ReactNode {
  const state = useJournalState();
  const id = useQuestId(form, questId);
  const chips = useMemo(() => fearChips(state, id), [state, id]);
  const text = useWatch({ control: form.control, name: 'fearText' }).trim();
  if (text !== '' && !chips.includes(text)) return null;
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
          {...(fear === text && { accent: 'feared', leading: 'check' })}
          onPress={() =>
            form.setValue('fearText', fear === text ? '' : fear, {
              shouldValidate: fear !== text,
            })
          }
        />
      ))}
    </View>
  );
}

export function FearFields({ form, questId }: FormPart): ReactNode {
  return (
    <>
      <FormText
        control={form.control}
        name="fearText"
        label="Feared outcome"
        placeholder="Write it, or tap one below"
      >
        <FearChips form={form} questId={questId} />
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
