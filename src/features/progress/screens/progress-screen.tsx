import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Screen, TabTitle } from '@/components/screen';
import { Meter, Spread, Text } from '@/components/ui';
import { trendWeeks } from '@/domain/evidence/trend';
import { weekToLookBackOn } from '@/domain/evidence/week';
import { statTotals, totalXp } from '@/domain/rewards/totals';
import { levelAt } from '@/domain/rewards/xp';
import { formatNumber } from '@/domain/words/labels';
import { useJournalState } from '@/store/hooks';

import { AchievementGrid } from '../components/achievement-grid';
import { StampCalendar } from '../components/stamp-calendar';
import { StatChart } from '../components/stat-chart';
import { TrendCard } from '../components/trend-card';
import { WeekCard } from '../components/week-card';

/** Drawn after the first paint, which it would otherwise hold up. */
function BelowTheFold(): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return (
    hasPainted && (
      <>
        <StampCalendar />
        <AchievementGrid />
      </>
    )
  );
}

export function ProgressScreen(): ReactNode {
  const { journal, today } = useJournalState();
  const xp = totalXp(journal);
  const { level, toNext, progress } = levelAt(xp);
  return (
    <Screen>
      <TabTitle>Progress</TabTitle>
      <View className="gap-1.5">
        <Spread>
          <Text variant="display">{`Level ${level}`}</Text>
          <Text tone="muted">{`${formatNumber(xp)} XP · ${formatNumber(toNext)} to level ${level + 1}`}</Text>
        </Spread>
        <Meter label={`Progress to level ${level + 1}`} share={progress} />
      </View>
      <TrendCard weeks={trendWeeks(journal, today)} today={today} />
      <WeekCard week={weekToLookBackOn(journal, today)} today={today} />
      <StatChart totals={statTotals(journal)} />
      <BelowTheFold />
    </Screen>
  );
}
