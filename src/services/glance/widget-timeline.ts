import { addDays, lightFormat, parseISO, startOfDay } from 'date-fns';

import { type Snapshot } from '@/domain/glance/snapshot';

import { type GlanceFace, glanceFace } from './glance-face';

export type TimelineEntry = { date: Date; face: GlanceFace };

const midnightAfter = (date: Date): Date => startOfDay(addDays(date, 1));

/** What the iOS widget shows from now on, with the app closed. */
export function widgetTimeline(snapshot: Snapshot, now: Date): TimelineEntry[] {
  // After travel westwards, the last stamp can lie on a day that has yet to begin.
  const stampDay = snapshot.lastStampDate
    ? parseISO(snapshot.lastStampDate)
    : now;
  const changes = [now, midnightAfter(now), stampDay, midnightAfter(stampDay)]
    .map((date) => date.getTime())
    .filter((time) => time >= now.getTime());

  return [...new Set(changes)].map((time) => ({
    date: new Date(time),
    face: glanceFace(snapshot, lightFormat(time, 'yyyy-MM-dd')),
  }));
}
