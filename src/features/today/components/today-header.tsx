import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Spread, Stamp, Tappable, Text, Title } from '@/components/ui';
import { formatDate } from '@/domain/calendar/dates';
import { plural } from '@/domain/words/labels';
import { useJournalState } from '@/store/hooks';

import { Horizon } from './horizon';

export function TodayHeader(): ReactNode {
  const { journal, today } = useJournalState();
  const count = journal.stamps.size;
  return (
    <Spread className="pb-5 pt-3">
      <Horizon />
      <View className="max-w-full">
        <Text tone="muted">{formatDate(today, 'weekday')}</Text>
        <Title>Today</Title>
      </View>
      <Tappable
        role="button"
        aria-label={plural(count, 'stamp')}
        onPress={() => router.navigate('/progress')}
        className="min-h-11 flex-row items-center gap-2 active:opacity-70"
      >
        <Stamp size={40} figure={count} isBlank={count === 0} />
        <Text variant="label">{count === 1 ? 'stamp' : 'stamps'}</Text>
      </Tappable>
    </Spread>
  );
}
