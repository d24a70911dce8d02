import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  Landscape,
  Spread,
  Stamp,
  Tappable,
  Text,
  Title,
} from '@/components/ui';
import { formatDate } from '@/domain/calendar/dates';
import { plural } from '@/domain/words/labels';
import { useAppState, useToday } from '@/store/hooks';

/** The landscape gives up some sky on a small phone or a full day, so that the first quest stays in view. */
export function TodayHeader({ isCrowded }: { isCrowded: boolean }): ReactNode {
  const today = useToday();
  const stamps = useAppState((state) => state.journal.stamps);
  const height =
    useWindowDimensions().height < 700 ? 124 : isCrowded ? 148 : 172;
  const count = stamps.size;
  return (
    <View className="-mx-4 -mb-4 -mt-2 pb-4" style={{ minHeight: height }}>
      <Landscape
        height={height}
        sun={stamps.get(today) ? 'up' : 'low'}
        className="absolute inset-x-0 bottom-0"
      />
      <Spread className="items-start px-4 pt-3">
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
    </View>
  );
}
