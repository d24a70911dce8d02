import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen, pathTo, Screen } from '@/components/screen';
import { Button, Card, Icon, Text, Title } from '@/components/ui';
import { findJourney, findQuest } from '@/domain/quests/catalog';
import { journeyProgress } from '@/domain/quests/journeys';
import { useJournal } from '@/store/hooks';

import { JourneyMeter } from '../components/journey-meter';
import { QuestRow } from '../components/quest-row';

export function JourneyScreen(): ReactNode {
  const journal = useJournal();
  const journey = findJourney(useLocalSearchParams<{ id: string }>().id);
  if (!journey) return <NotFoundScreen />;

  const { finishedIds, nextId } = journeyProgress(journal, journey);
  const steps = journey.questIds.flatMap((id) => findQuest(journal, id) ?? []);
  return (
    <Screen
      back="Journey"
      footer={
        nextId === undefined ? undefined : (
          <Button
            label="Open the next step"
            onPress={() => router.navigate(pathTo('quest', nextId))}
          />
        )
      }
    >
      <Title>{journey.title}</Title>
      <Text>{journey.description}</Text>
      <JourneyMeter journey={journey} />
      {nextId === undefined && (
        <Card edge="earned">
          <Text variant="display">You went the whole way.</Text>
          <Text tone="muted">Every step is still here to repeat.</Text>
        </Card>
      )}
      <View className="gap-2.5">
        {steps.map((quest) => {
          const isDone = finishedIds.includes(quest.id);
          const state = isDone
            ? ' · Done'
            : quest.id === nextId
              ? ' · Next'
              : '';
          return (
            <QuestRow
              key={quest.id}
              item={quest}
              eyebrow={`Step ${quest.journeyOrder}${state}`}
              leading={
                <Icon
                  name={isDone ? 'check-circle' : 'circle'}
                  color={isDone ? 'earned' : 'line'}
                />
              }
            />
          );
        })}
      </View>
    </Screen>
  );
}
