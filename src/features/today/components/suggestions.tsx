import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Heading, Icon } from '@/components/ui';
import { availableQuest, findJourney } from '@/domain/catalog';
import { triedOn } from '@/domain/evidence';
import { type Quest } from '@/domain/model';
import { overflowIds, suggestedIds } from '@/domain/suggestions';
import { QuestRow } from '@/features/quests';
import { usePresent } from '@/store/hooks';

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
  const present = usePresent();
  if (ids.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2.5">
      <Heading>{title}</Heading>
      {ids
        .flatMap((id) => availableQuest(present, id) ?? [])
        .map((quest, slot) =>
          triedOn(present.journal, quest.id, present.today) ? (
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
  const present = usePresent();
  const ids = suggestedIds(present.journal);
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
      <QuestGroup title="Skipped yesterday" ids={overflowIds(present)} />
    </>
  );
}
