import { type ReactNode } from 'react';
import { View } from 'react-native';

import { FindingText } from '@/components/findings';
import { Caption, Card, Heading, Text } from '@/components/ui';
import { formatMean } from '@/domain/evidence/tally';
import { type Week } from '@/domain/evidence/week';
import {
  describeOtherOutcomes,
  describeWeek,
} from '@/domain/evidence/week-words';

import { BestMoment } from './best-moment';

type FigureProps = { label: string; value: string | number };

function Figure({ label, value }: FigureProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="grow items-center"
    >
      <Text variant="title">{value}</Text>
      <Caption>{label}</Caption>
    </View>
  );
}

function Figures({ week }: { week: Week }): ReactNode {
  const { attempts, yeses, noes, means } = week;
  const others = describeOtherOutcomes(week);
  return (
    <Card className="gap-2 px-2">
      <View className="flex-row flex-wrap gap-2">
        <Figure
          label={attempts.length === 1 ? 'Attempt' : 'Attempts'}
          value={attempts.length}
        />
        {yeses + noes > 0 && (
          <>
            <Figure label={yeses === 1 ? 'Yes' : 'Yeses'} value={yeses} />
            <Figure label={noes === 1 ? 'No' : 'Noes'} value={noes} />
          </>
        )}
        {means && (
          <Figure label="Average fear-gap" value={formatMean(means.gap)} />
        )}
      </View>
      {others !== null && <Caption className="text-center">{others}</Caption>}
    </Card>
  );
}

export function WeekSummary({ week }: { week: Week }): ReactNode {
  return (
    <>
      <Card edge="happened">
        <FindingText finding={describeWeek(week)} />
      </Card>
      {week.tally.backOuts < week.tally.attempts && <Figures week={week} />}
      {week.best && <BestMoment attempt={week.best} />}
      <Heading>Every attempt</Heading>
    </>
  );
}
