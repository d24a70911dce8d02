import { type ReactNode } from 'react';

import { Caption, Choices, Field, optionsOf } from '@/components/ui';
import { DIFFICULTY_MEANINGS } from '@/domain/labels';
import { DIFFICULTIES, type Difficulty } from '@/domain/model';

type Props = {
  hint?: string;
  /** Offers only the levels under this one. */
  below?: number;
  value: Difficulty;
  onChange: (value: Difficulty) => void;
};

export function DifficultyPicker({
  hint,
  below = Infinity,
  value,
  onChange,
}: Props): ReactNode {
  return (
    <Field label="Difficulty" hint={hint}>
      <Choices
        label="Difficulty"
        options={optionsOf(DIFFICULTIES.filter((level) => level < below))}
        value={value}
        onChange={onChange}
      />
      <Caption tone="cream">{DIFFICULTY_MEANINGS[value]}</Caption>
    </Field>
  );
}
