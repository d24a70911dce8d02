import { type ReactNode } from 'react';

import { Card, ConfirmButton, Text } from '@/components/ui';
import { formatTime } from '@/domain/dates';
import { doubleOf } from '@/domain/incomplete';
import { OUTCOME_LABELS } from '@/domain/labels';
import { type Attempt } from '@/domain/model';
import { useActions, useJournal } from '@/store/hooks';

const describe = ({ outcome, createdAt }: Attempt): string =>
  `“${OUTCOME_LABELS[outcome]}” at ${formatTime(createdAt)}`;

type Props = { attempt: Attempt; onRemoved: () => void };

export function DoubleNotice({ attempt, onRemoved }: Props): ReactNode {
  const { removeDoubleAttempt } = useActions();
  const onPhone = doubleOf(useJournal(), attempt);
  if (!onPhone) return null;
  return (
    <Card className="gap-3">
      <Text>{`You also logged this quest on your phone for that day: ${describe(onPhone)}.`}</Text>
      <ConfirmButton
        variant="outline"
        label="Same attempt: remove this one"
        question="Remove this one?"
        consequence={`${describe(attempt)} will go, with its XP and anything written for it. ${describe(onPhone)} stays.`}
        confirmLabel="Remove"
        onConfirm={() => removeDoubleAttempt(attempt) && onRemoved()}
      />
    </Card>
  );
}
