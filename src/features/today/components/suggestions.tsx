import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Heading } from '@/components/ui';
import { availableQuest } from '@/domain/quests/catalog';
import { journeyLabel } from '@/domain/quests/next-on-journeys';
import {
  overflowIds,
  suggestedIds,
  tickingTry,
  whyNoSuggestions,
} from '@/domain/quests/suggestions';
import { QuestRow } from '@/features/quests';
import { useJournalState } from '@/store/hooks';

function QuestGroup({
  title,
  ids,
}: {
  title: string;
  ids: string[];
}): ReactNode {
  const state = useJournalState();
  if (ids.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2.5">
      <Heading>{title}</Heading>
      {ids
        .flatMap((id) => availableQuest(state, id) ?? [])
        .map((quest) => {
          const tried = tickingTry(state, quest.id);
          return (
            <QuestRow
              key={quest.id}
              item={quest}
              label={journeyLabel(state.journal, quest)}
              tick={
                tried &&
                (tried.date === state.today ? 'Tried today' : 'Logged today')
              }
            />
          );
        })}
    </View>
  );
}

export function SkippedYesterday(): ReactNode {
  return (
    <QuestGroup
      title="Skipped yesterday"
      ids={overflowIds(useJournalState())}
    />
  );
}

export function Suggestions(): ReactNode {
  const state = useJournalState();
  const ids = suggestedIds(state.journal);
  if (ids.length > 0)
    return <QuestGroup title="Within reach today" ids={ids} />;
  return (
    <EmptyState
      icon="sliders"
      title="Widen your difficulty"
      body={whyNoSuggestions(state)}
    >
      <Button
        variant="outline"
        label="Open Settings"
        onPress={() => router.navigate('/settings')}
      />
    </EmptyState>
  );
}
