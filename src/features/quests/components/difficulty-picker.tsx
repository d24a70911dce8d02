import { type ReactNode } from 'react';

import { Caption, Choices, Field, optionsOf } from '@/components/ui';
import { DIFFICULTY_MEANINGS } from '@/domain/labels';
import { DIFFICULTIES, type Difficulty } from '@/domain/model';

type Props = {
  hint?: string;
  value: Difficulty;
  onChange: (value: Difficulty) => void;
};

export function DifficultyPicker({ hint, value, onChange }: Props): ReactNode {
  return (
    <Field label="Difficulty" hint={hint}>
      <Choices
        label="Difficulty"
        options={optionsOf(DIFFICULTIES)}
        value={value}
        onChange={onChange}
      />
      <Caption tone="cream" aria-live="polite">
        {DIFFICULTY_MEANINGS[value]}
      </Caption>
    </Field>
  );
}
