import { type ReactNode } from 'react';

import { Choices, Field, optionsOf } from '@/components/ui';
import {
  CATEGORIES,
  type Difficulty,
  type QuestKind,
  STATS,
} from '@/domain/journal/model';
import { CATEGORY_LABELS, STAT_LABELS } from '@/domain/words/labels';

import { DifficultyPicker } from './difficulty-picker';

type Props = {
  value: QuestKind;
  onChange: (change: Partial<QuestKind>) => void;
  levels?: readonly Difficulty[];
};

export function KindFields({ value, onChange, levels }: Props): ReactNode {
  return (
    <>
      <Field label="Category">
        <Choices
          label="Category"
          options={optionsOf(CATEGORIES, CATEGORY_LABELS)}
          value={value.category}
          onChange={(category) => onChange({ category })}
        />
      </Field>
      <Field label="Stat">
        <Choices
          label="Stat"
          layout="thirds"
          options={optionsOf(STATS, STAT_LABELS)}
          value={value.stat}
          onChange={(stat) => onChange({ stat })}
        />
      </Field>
      <DifficultyPicker
        levels={levels}
        value={value.difficulty}
        onChange={(difficulty) => onChange({ difficulty })}
      />
    </>
  );
}
