import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import {
  Caption,
  Card,
  Eyebrow,
  Heading,
  LinkCard,
  Text,
} from '@/components/ui';
import { formatMean } from '@/domain/evidence/tally';
import { type Week } from '@/domain/evidence/week';
import { Quote } from '@/features/evidence';

import { describeGap } from '../describe-gap';

function Figure({
  label,
  value,
}: {
  label: string;
  value: string | number;
}): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="grow items-center gap-0 px-2"
    >
      <Text variant="title">{value}</Text>
      <Caption>{label}</Caption>
    </Card>
  );
}

export function WeekSummary({ week }: { week: Week }): ReactNode {
  const { attempts, yeses, meanGap, best } = week;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Figure label="Attempts" value={attempts.length} />
        <Figure label="Yeses" value={yeses} />
        <Figure label="Average fear-gap" value={formatMean(meanGap)} />
      </View>
      {meanGap !== undefined && (
        <Text tone="muted">{`On average, it was ${describeGap(meanGap)}.`}</Text>
      )}
      {best && (
        <LinkCard
          edge="earned"
          onPress={() => router.navigate(pathTo('logged', best.id))}
        >
          <Eyebrow>Best moment</Eyebrow>
          <Text variant="display">{best.questTitle}</Text>
          <Quote
            lead={`You feared, at ${best.fearLevel}:`}
            words={best.fearText}
            lines={3}
          />
          <Quote lead="What happened:" words={best.actualText} lines={3} />
        </LinkCard>
      )}
      <Heading>Every attempt</Heading>
    </>
  );
}
