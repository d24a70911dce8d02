import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Caption, LinkCard, Pill, Spread, Text } from '@/components/ui';
import { nameMoment } from '@/domain/calendar/dates';
import { type JournalEntry } from '@/domain/journal/model';
import { MOOD_LABELS } from '@/domain/words/labels';
import { useToday, useWallClock } from '@/store/hooks';

export function EntryRow({ item: entry }: { item: JournalEntry }): ReactNode {
  const when = nameMoment(entry.createdAt, useToday(), useWallClock());
  return (
    <LinkCard
      trailing={null}
      onPress={() => router.navigate(pathTo('journal', entry.id))}
    >
      <Spread>
        <Caption>{entry.attemptId ? `${when} · On an attempt` : when}</Caption>
        {entry.mood !== null && <Pill label={MOOD_LABELS[entry.mood]} />}
      </Spread>
      <Text numberOfLines={4}>{entry.body}</Text>
    </LinkCard>
  );
}
