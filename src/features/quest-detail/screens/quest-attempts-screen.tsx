import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListScreen, NotFoundScreen } from '@/components/screen';
import { EmptyState, Title } from '@/components/ui';
import { attemptsAtQuest } from '@/domain/evidence/quest-history';
import { findQuest } from '@/domain/quests/catalog';
import { AttemptRow } from '@/features/evidence';
import { useJournal } from '@/store/hooks';

const BATCH = 30;

export function QuestAttemptsScreen(): ReactNode {
  const journal = useJournal();
  const quest = findQuest(journal, useLocalSearchParams<{ id: string }>().id);
  const [limit, setLimit] = useState(BATCH);
  if (!quest) return <NotFoundScreen />;
  const items = attemptsAtQuest(journal, quest.id).slice(-limit).reverse();
  return (
    <ListScreen
      back={quest.title}
      items={items}
      Row={AttemptRow}
      rowsInView={5}
      onEndReached={() => setLimit(items.length + BATCH)}
      empty={
        <EmptyState
          icon="book-open"
          title="None yet"
          body="Each time you try this quest, it will show here."
        />
      }
    >
      <Title>Your attempts</Title>
    </ListScreen>
  );
}
