import { router } from 'expo-router';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import { Caption, Card, Pager, Stamp, Tappable } from '@/components/ui';
import {
  dayOfMonth,
  firstOfMonth,
  formatDate,
  type LocalDate,
  monthWeeks,
  nameMonth,
  shiftMonths,
} from '@/domain/calendar/dates';
import { plural } from '@/domain/words/labels';
import { useJournalState } from '@/store/hooks';

import { useJournalSpan } from '../hooks/use-journal-span';

type DayProps = { date: LocalDate; isStamped: boolean; isToday: boolean };

const Day = memo(function Day({
  date,
  isStamped,
  isToday,
}: DayProps): ReactNode {
  if (!isStamped) {
    return (
      <View
        className={`min-h-9 min-w-9 items-center justify-center rounded-full border ${isToday ? 'border-line' : 'border-transparent'}`}
      >
        <Caption>{dayOfMonth(date)}</Caption>
      </View>
    );
  }
  return (
    <Tappable
      role="button"
      aria-label={`${formatDate(date, 'full')}, stamped`}
      onPress={() => router.navigate(pathTo('day', date))}
      className="size-11 items-center justify-center active:opacity-70"
    >
      <Stamp size={38} figure={dayOfMonth(date)} />
    </Tappable>
  );
});

export function StampCalendar(): ReactNode {
  const { journal, today } = useJournalState();
  const { from, to } = useJournalSpan();
  const [offset, setOffset] = useState(0);
  const month = shiftMonths(firstOfMonth(today), offset);
  const weeks = useMemo(() => monthWeeks(month), [month]);
  const stamped = weeks
    .flat()
    .filter((date) => date && journal.stamps.get(date));

  return (
    // On a narrow phone it reaches into the gutters, so that each day stays 44 points wide.
    <Card
      role="group"
      aria-label="Stamp calendar"
      className="-mx-2.5 gap-0 px-0 py-1 roomy:mx-0 roomy:px-1"
    >
      <Pager
        title={`${nameMonth(month, today)} · ${plural(stamped.length, 'stamp')}`}
        unit="month"
        hasPrevious={month > from}
        hasNext={month < firstOfMonth(to)}
        onStep={(by) => setOffset(offset + by)}
      />
      <View aria-hidden className="flex-row">
        {[...'MTWTFSS'].map((initial, i) => (
          <Caption key={i} className="flex-1 text-center">
            {initial}
          </Caption>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((date, column) => (
            <View
              key={column}
              className="min-h-11 flex-1 items-center justify-center"
            >
              {date !== null && (
                <Day
                  date={date}
                  isStamped={stamped.includes(date)}
                  isToday={date === today}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
