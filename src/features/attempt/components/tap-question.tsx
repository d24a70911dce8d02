import { type ReactNode } from 'react';

import { Card, Choices, Text, useAnnouncement } from '@/components/ui';
import { type Attempt } from '@/domain/journal/model';
import { useDescribeLogging } from '@/features/evidence';

const QUESTION = 'Is this the same attempt?';

const ANSWERS = [
  { value: true, label: 'Same attempt' },
  { value: false, label: 'Keep both' },
];

type Props = {
  tap: Attempt;
  isSame: boolean | null;
  onAnswer: (isSame: boolean) => void;
};

/** Offers to make the form and a watch or shortcut tap at its quest one attempt. */
export function TapQuestion({ tap, isSame, onAnswer }: Props): ReactNode {
  const words = `You've already logged ${useDescribeLogging()(tap)}. ${QUESTION}`;
  useAnnouncement(words);
  return (
    <Card edge="earned" className="gap-2">
      <Text>{words}</Text>
      <Choices
        label={QUESTION}
        options={ANSWERS}
        value={isSame}
        onChange={onAnswer}
      />
    </Card>
  );
}
