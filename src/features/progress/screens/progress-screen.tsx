import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, TabTitle } from '@/components/screen';
import { Meter, Spread, Text } from '@/components/ui';
import { weekOf } from '@/domain/evidence/week';
import { statTotals, totalXp } from '@/domain/rewards/totals';
import { levelAt } from '@/domain/rewards/xp';
import { formatNumber } from '@/domain/words/labels';
import { useJournalState } from '@/store/hooks';

import { AchievementGrid } from '../components/achievement-grid';
import { StampCalendar } from '../components/stamp-calendar';
import { StatChart } from '../components/stat-chart';
import { WeekCard } from '../components/week-card';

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
      <WeekCard week={weekOf(journal, today)} />
      <StatChart totals={statTotals(journal)} />
      <StampCalendar />
      <AchievementGrid />
    </Screen>
  );
}
