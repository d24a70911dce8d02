import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Eyebrow, LinkCard, Text } from '@/components/ui';
import { nameDay } from '@/domain/calendar/dates';
import { type Prediction } from '@/domain/journal/model';
import { useToday } from '@/store/hooks';

export function PredictionRow({
  prediction,
}: {
  prediction: Prediction;
}): ReactNode {
  const day = nameDay(prediction.date, useToday());
  return (
    <LinkCard
      edge="feared"
      className="bg-quiet"
      onPress={() => router.navigate(pathTo('attempt', prediction.questId))}
    >
      <Eyebrow tone="feared">{`How did it go? · ${day}`}</Eyebrow>
      <Text variant="strong">{prediction.questTitle}</Text>
    </LinkCard>
  );
}
