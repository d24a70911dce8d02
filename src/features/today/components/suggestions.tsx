import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Heading, Icon } from '@/components/ui';
import { triedOn } from '@/domain/evidence/evidence';
import { type Quest } from '@/domain/journal/model';
import { availableQuest, findJourney } from '@/domain/quests/catalog';
import { overflowIds, suggestedIds } from '@/domain/quests/suggestions';
import { QuestRow } from '@/features/quests';
import { useJournalState } from '@/store/hooks';

function journeyStep(quest: Quest): string | undefined {
  const journey = findJourney(quest.journeyId);
  return (
    journey &&
    `${journey.title} · Step ${quest.journeyOrder} of ${journey.questIds.length}`
  );
}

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
        .map((quest, slot) =>
          triedOn(state.journal, quest.id, state.today) ? (
            <QuestRow
              key={quest.id}
              item={quest}
              eyebrow="Tried today"
              leading={<Icon name="check-circle" color="earned" />}
            />
          ) : (
            <QuestRow
              key={quest.id}
              item={quest}
              eyebrow={slot === 0 ? journeyStep(quest) : undefined}
            />
          )
        )}
    </View>
  );
}

export function Suggestions(): ReactNode {
  const state = useJournalState();
  const ids = suggestedIds(state.journal);
  if (ids.length === 0) {
    return (
      <EmptyState
        icon="sliders"
        title="Widen your difficulty"
        body="There's nothing left at this difficulty today. Try another, or call it a day."
      >
        <Button
          variant="outline"
          label="Open Settings"
          onPress={() => router.navigate('/settings')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <QuestGroup title="Within reach today" ids={ids} />
      <QuestGroup title="Skipped yesterday" ids={overflowIds(state)} />
    </>
  );
}
