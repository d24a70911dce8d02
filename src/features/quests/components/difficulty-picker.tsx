import { type ReactNode } from 'react';

import { Caption, Choices, Field, optionsOf } from '@/components/ui';
import { DIFFICULTIES, type Difficulty } from '@/domain/journal/model';
import { DIFFICULTY_MEANINGS } from '@/domain/words/labels';

type Props = {
  hint?: string;
  levels?: readonly Difficulty[];
  value: Difficulty;
  onChange: (value: Difficulty) => void;
};

export function DifficultyPicker({
  hint,
  levels = DIFFICULTIES,
  value,
  onChange,
}: Props): ReactNode {
  return (
    <Field label="Difficulty" hint={hint}>
      <Choices
        label="Difficulty"
        options={optionsOf(levels)}
        value={value}
        onChange={onChange}
      />
      <Caption tone="cream">{DIFFICULTY_MEANINGS[value]}</Caption>
    </Field>
  );
}
