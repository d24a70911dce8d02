import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Caption, LinkCard, Pill, Spread, Text } from '@/components/ui';
import { nameMoment } from '@/domain/calendar/dates';
import { attemptOf } from '@/domain/journal/entries';
import { type JournalEntry } from '@/domain/journal/model';
import { excerpt } from '@/domain/words/excerpt';
import { MOOD_LABELS } from '@/domain/words/labels';
import { useAppState, useToday, useWallClock } from '@/store/hooks';

const FOUR_LINES = 400;

export function EntryRow({ item: entry }: { item: JournalEntry }): ReactNode {
  const when = nameMoment(entry.createdAt, useToday(), useWallClock());
  const attempts = useAppState((state) => state.journal.attempts);
  const attempt = attemptOf(attempts, entry);
  return (
    <LinkCard
      trailing={null}
      onPress={() => router.navigate(pathTo('journal', entry.id))}
    >
      <Spread>
        <Caption>{when}</Caption>
        {entry.mood !== null && <Pill label={MOOD_LABELS[entry.mood]} />}
      </Spread>
      {attempt && <Text variant="strong">{attempt.questTitle}</Text>}
      {entry.body === '' ? (
        <Text tone="muted">You noted your mood.</Text>
      ) : (
        <Text numberOfLines={4}>{excerpt(entry.body, FOUR_LINES)}</Text>
      )}
    </LinkCard>
  );
}
