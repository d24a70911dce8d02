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
} from '@/domain/calendar/dates';
import { MONTHS, neighbours } from '@/domain/evidence/paging';
import { plural } from '@/domain/words/labels';
import { useJournalState } from '@/store/hooks';

type DayProps = { date: LocalDate; isStamped: boolean; isToday: boolean };

const Day = memo(function Day({
  date,
  isStamped,
  isToday,
}: DayProps): ReactNode {
  if (!isStamped && !isToday) {
    return <Caption className="flex-1 text-center">{dayOfMonth(date)}</Caption>;
  }
  if (!isStamped) {
    return (
      <View className="flex-1 items-center">
        <View className="min-h-9 min-w-9 items-center justify-center rounded-full border border-line">
          <Caption>{dayOfMonth(date)}</Caption>
        </View>
      </View>
    );
  }
  return (
    <Tappable
      role="button"
      aria-label={`${formatDate(date, 'full')}, stamped`}
      onPress={() => router.navigate(pathTo('day', date))}
      className="h-11 flex-1 items-center justify-center active:opacity-70"
    >
      <Stamp size={38} figure={dayOfMonth(date)} />
    </Tappable>
  );
});

export function StampCalendar(): ReactNode {
  const { journal, today } = useJournalState();
  const [chosen, setChosen] = useState<LocalDate>();
  const month = chosen ?? firstOfMonth(today);
  const { previous, next } = neighbours(journal.stamps, {
    period: MONTHS,
    start: month,
    today,
  });
  const weeks = useMemo(() => monthWeeks(month), [month]);
  const stamped = journal.stamps
    .range(month.slice(0, 'YYYY-MM'.length))
    .map((stamp) => stamp.date);

  function step(by: number): void {
    const to = by < 0 ? previous : next;
    // Back on this month, it follows today into the next.
    setChosen(to === firstOfMonth(today) ? undefined : to);
  }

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
        hasPrevious={previous !== undefined}
        hasNext={next !== undefined}
        onStep={step}
      />
      <View aria-hidden className="flex-row">
        {[...'MTWTFSS'].map((initial, i) => (
          <Caption key={i} className="flex-1 text-center">
            {initial}
          </Caption>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="min-h-11 flex-row items-center">
          {week.map((date, column) =>
            date === null ? (
              <View key={column} className="flex-1" />
            ) : (
              <Day
                key={column}
                date={date}
                isStamped={stamped.includes(date)}
                isToday={date === today}
              />
            )
          )}
        </View>
      ))}
    </Card>
  );
}
