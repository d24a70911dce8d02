import { type ReactNode } from 'react';

import { Checkbox, Field } from '@/components/ui';
import { CHECKLIST, type ChecklistItem } from '@/domain/journal/model';
import { CHECKLIST_LABELS } from '@/domain/words/labels';

type Props = {
  ticked: ChecklistItem[];
  onChange: (ticked: ChecklistItem[]) => void;
};

export function Checklist({ ticked, onChange }: Props): ReactNode {
  const toggle = (item: ChecklistItem): void =>
    onChange(
      ticked.includes(item)
        ? ticked.filter((each) => each !== item)
        : [...ticked, item]
    );
  return (
    <Field label="I've thought about">
      {CHECKLIST.map((item) => (
        <Checkbox
          key={item}
          label={CHECKLIST_LABELS[item]}
          checked={ticked.includes(item)}
          onPress={() => toggle(item)}
        />
      ))}
    </Field>
  );
}
