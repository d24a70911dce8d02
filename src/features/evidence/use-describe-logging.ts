import { dateOf, formatTime, nameDay } from '@/domain/calendar/dates';
import { type Attempt, type Source } from '@/domain/journal/model';
import { OUTCOME_LABELS } from '@/domain/words/labels';
import { useToday, useWallClock } from '@/store/hooks';

const WAYS: Record<Source, string> = {
  phone: 'on your phone',
  watch: 'on your watch',
  shortcut: 'by shortcut',
};

/** What was logged, how and when, for telling two attempts apart. */
export function useDescribeLogging(): (attempt: Attempt) => string {
  const today = useToday();
  const clock = useWallClock();
  return ({ outcome, source, createdAt }) => {
    const day = dateOf(createdAt, clock);
    const when = day === today ? '' : ` (${nameDay(day, today)})`;
    return `“${OUTCOME_LABELS[outcome]}” ${WAYS[source]} at ${formatTime(createdAt, clock)}${when}`;
  };
}
