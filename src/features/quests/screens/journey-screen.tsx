import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen, pathTo, Screen } from '@/components/screen';
import { Button, Card, Text, Title } from '@/components/ui';
import { findJourney, findQuest } from '@/domain/quests/catalog';
import { journeyProgress } from '@/domain/quests/journeys';
import { useJournal } from '@/store/hooks';

import { JourneyStep } from '../components/journey-step';

export function JourneyScreen(): ReactNode {
  const journal = useJournal();
  const journey = findJourney(useLocalSearchParams<{ id: string }>().id);
  if (!journey) return <NotFoundScreen />;

  const { nextId } = journeyProgress(journal, journey);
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
      <Text tone="muted">{journey.description}</Text>
      {nextId === undefined && (
        <Card edge="earned">
          <Text variant="display">You went the whole way.</Text>
          <Text tone="muted">Every step is still here to repeat.</Text>
        </Card>
      )}
      <View>
        {steps.map((quest) => (
          <JourneyStep
            key={quest.id}
            quest={quest}
            isNext={quest.id === nextId}
            isLast={quest === steps.at(-1)}
          />
        ))}
      </View>
    </Screen>
  );
}
