import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { ListScreen, NotFoundScreen } from '@/components/screen';
import { EmptyState, Stamp, Title } from '@/components/ui';
import { dayOfMonth, formatDate } from '@/domain/calendar/dates';
import { AttemptRow } from '@/features/evidence';
import { useJournal } from '@/store/hooks';

export function DayScreen(): ReactNode {
  const { id: date } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  if (!journal.stamps.get(date)) return <NotFoundScreen />;
  return (
    <ListScreen
      back="A stamped day"
      items={journal.attempts.range(date).reverse()}
      Row={AttemptRow}
      rowsInView={5}
      empty={
        <EmptyState
          icon="award"
          title="The stamp stays"
          body="This day's attempts were deleted, but you still practised."
        />
      }
    >
      <View className="flex-row items-center gap-3">
        <Title className="flex-1">{formatDate(date, 'full')}</Title>
        <Stamp size={56} figure={dayOfMonth(date)} />
      </View>
    </ListScreen>
  );
}
