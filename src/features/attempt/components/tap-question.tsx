import { type ReactNode } from 'react';

import { Caption, Card, Choices, Text, useAnnouncement } from '@/components/ui';
import { type Attempt } from '@/domain/journal/model';
import { useDescribeLogging } from '@/features/evidence';
import { useActions } from '@/store/hooks';

const QUESTION = 'Is this the same attempt?';

const ANSWERS = [
  { value: true, label: 'Same attempt' },
  { value: false, label: 'Keep both' },
];

type Props = {
  tap: Attempt;
  isSame: boolean;
  onSame: () => void;
};

/** Offers to make the form and a watch or shortcut tap at its quest one attempt. */
export function TapQuestion({ tap, isSame, onSame }: Props): ReactNode {
  const { keepSeparate } = useActions();
  const words = `You've already logged ${useDescribeLogging()(tap)}. ${QUESTION}`;
  useAnnouncement(words);
  return (
    <Card edge="earned" className="gap-2">
      <Text>{words}</Text>
      <Choices
        label={QUESTION}
        options={ANSWERS}
        value={isSame || null}
        onChange={(same) => (same ? onSame() : keepSeparate(tap))}
      />
      {isSame && (
        <Caption>
          It will count once. Anything else you wrote for it goes to your
          journal.
        </Caption>
      )}
    </Card>
  );
}
