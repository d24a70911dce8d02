import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { ListScreen, pathTo } from '@/components/screen';
import { LinkCard, Text } from '@/components/ui';
import { type Journey } from '@/domain/journal/model';
import { JOURNEYS } from '@/domain/quests/catalog';

import { JourneyMeter } from './journey-meter';

function JourneyRow({ item: journey }: { item: Journey }): ReactNode {
  return (
    <LinkCard onPress={() => router.navigate(pathTo('journey', journey.id))}>
      <Text variant="display">{journey.title}</Text>
      <Text tone="muted">{journey.description}</Text>
      <JourneyMeter journey={journey} />
    </LinkCard>
  );
}

export function JourneyList({ header }: { header: ReactNode }): ReactNode {
  return (
    <ListScreen items={JOURNEYS} Row={JourneyRow}>
      {header}
    </ListScreen>
  );
}
