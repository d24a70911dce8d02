import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Caption, LinkCard, Note, Pill, Spread, Text } from '@/components/ui';
import { nameDay } from '@/domain/calendar/dates';
import { type Attempt } from '@/domain/journal/model';
import {
  INCOMPLETE_LABEL,
  OUTCOME_LABELS,
  STAT_LABELS,
} from '@/domain/words/labels';
import { useToday } from '@/store/hooks';

import { GapBars } from './gap-bars';

export function AttemptRow({ item: attempt }: { item: Attempt }): ReactNode {
  const day = nameDay(attempt.date, useToday());
  return (
    <LinkCard
      trailing={null}
      onPress={() => router.navigate(pathTo('logged', attempt.id))}
    >
      <Spread>
        <Caption>{`${day} · ${STAT_LABELS[attempt.stat]}`}</Caption>
        <Pill label={OUTCOME_LABELS[attempt.outcome]} />
      </Spread>
      <Text variant="strong">{attempt.questTitle}</Text>
      {attempt.needsCompletion ? (
        <Note icon="edit-3" tone="earned">
          {INCOMPLETE_LABEL}
        </Note>
      ) : (
        <GapBars attempt={attempt} />
      )}
    </LinkCard>
  );
}
