import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoices, FormScale, FormText } from '@/components/form';
import { Note, optionsOf } from '@/components/ui';
import { OUTCOMES, VERDICTS } from '@/domain/journal/model';
import {
  OUTCOME_HINT,
  OUTCOME_LABELS,
  VERDICT_LABELS,
} from '@/domain/words/labels';

import { type AttemptFormApi } from '../attempt-form';

export function OutcomeFields({ form }: { form: AttemptFormApi }): ReactNode {
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  return (
    <>
      <FormChoices
        control={control}
        name="outcome"
        label="Outcome"
        hint={OUTCOME_HINT}
        options={optionsOf(OUTCOMES, OUTCOME_LABELS)}
      />
      {outcome === 'didnt_happen' ? (
        <Note icon="heart">
          {
            "That's all right. Naming the fear was a step, and the day still gets its stamp."
          }
        </Note>
      ) : (
        <>
          <FormChoices
            control={control}
            name="fearCameTrue"
            label="Did what you feared happen?"
            optional
            options={optionsOf(VERDICTS, VERDICT_LABELS)}
          />
          <FormScale
            control={control}
            name="actualDiscomfort"
            label="Actual discomfort"
            ends={['none', 'unbearable']}
          />
        </>
      )}
      <FormText
        control={control}
        name="actualText"
        label="What actually happened"
        optional
      />
    </>
  );
}
