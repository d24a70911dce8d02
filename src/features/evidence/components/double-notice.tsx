import { type ReactNode } from 'react';

import { Card, ConfirmButton, Text } from '@/components/ui';
import { doubleOf } from '@/domain/attempts/incomplete';
import { formatTime } from '@/domain/calendar/dates';
import { type Attempt } from '@/domain/journal/model';
import { OUTCOME_LABELS } from '@/domain/words/labels';
import { useActions, useJournal, useWallClock } from '@/store/hooks';

type Props = { attempt: Attempt; onRemoved: () => void };

export function DoubleNotice({ attempt, onRemoved }: Props): ReactNode {
  const { removeDoubleAttempt } = useActions();
  const onPhone = doubleOf(useJournal(), attempt);
  const clock = useWallClock();
  if (!onPhone) return null;
  const describe = ({ outcome, createdAt }: Attempt): string =>
    `“${OUTCOME_LABELS[outcome]}” at ${formatTime(createdAt, clock)}`;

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
