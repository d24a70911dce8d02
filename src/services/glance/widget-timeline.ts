import { localDate, shiftDays, startOfDay } from '@/domain/calendar/dates';
import { type Snapshot } from '@/domain/glance/snapshot';

import { type GlanceFace, glanceFace } from './glance-face';

export type TimelineEntry = { date: Date; face: GlanceFace };

/** What the iOS widget shows from now on, with the app closed. */
export function widgetTimeline(snapshot: Snapshot, now: Date): TimelineEntry[] {
  const today = localDate(now);
  // After travel westwards, the last stamp can lie on a day that has yet to begin.
  const stampDay = snapshot.lastStampDate ?? today;
  const days = [today, shiftDays(today, 1), stampDay, shiftDays(stampDay, 1)];

  return [...new Set(days)]
    .filter((day) => day >= today)
    .map((day) => ({
      date: day === today ? now : startOfDay(now, day),
      face: glanceFace(snapshot, day),
    }));
}
