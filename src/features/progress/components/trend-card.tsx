import { type ReactNode } from 'react';

import { FearChart, FindingText } from '@/components/findings';
import { Card, Eyebrow, Text } from '@/components/ui';
import {
  formatDate,
  type LocalDate,
  shiftMonths,
} from '@/domain/calendar/dates';
import { formatMean } from '@/domain/evidence/tally';
import { describeTrend, type TrendWeek } from '@/domain/evidence/trend';

const speak = ({ monday, fear, felt }: TrendWeek): string =>
  `Week of ${formatDate(monday, 'short')}: feared ${formatMean(fear)}, felt ${formatMean(felt)}.`;

type Props = { weeks: TrendWeek[]; today: LocalDate };

export function TrendCard({ weeks, today }: Props): ReactNode {
  if (weeks.length < 2) {
    return (
      <Card>
        <Eyebrow>Week by week</Eyebrow>
        <Text tone="muted">
          Rate attempts in two different weeks, and a chart of what you feared
          and felt will appear here.
        </Text>
      </Card>
    );
  }
  const finding = describeTrend(weeks);
  const from = weeks[0]!.monday;
  // The chart's dates have no year, which is plain only within the last twelve months.
  const since =
    from < shiftMonths(today, -12) ? ` · Since ${from.slice(0, 4)}` : '';
  return (
    <Card edge="happened">
      <Eyebrow tone="happened">{`Week by week${since}`}</Eyebrow>
      {finding ? (
        <FindingText finding={finding} />
      ) : (
        <Text tone="muted">
          {
            "It takes two weeks with two rated attempts each to say which way it's going."
          }
        </Text>
      )}
      <FearChart
        points={weeks.map(({ monday, fear, felt }) => ({
          date: monday,
          fear,
          felt,
        }))}
        label={`Weekly averages. ${weeks.map(speak).join(' ')}`}
      />
    </Card>
  );
}
