import { type Instant, type LocalDate, shiftDays } from '../calendar/dates';
import { type JournalState } from '../journal/journal';
import { currentQuest } from '../quests/current-quest';

/** All that leaves the app for the watch, widgets, live activity and shortcuts. */
export type Snapshot = {
  quest: { id: string; title: string; difficulty: number } | null;
  stampCount: number;
  /** YYYY-MM-DD. A surface compares it with its own date, so "stamped today" ends at midnight. */
  lastStampDate: string | null;
  /** The instant at which the live activity ends, or null when there should be none. */
  liveUntil: string | null;
};

/** Travel west can leave a stamp a day ahead. One further on came from a wrong clock. */
function lastStampDate({ journal, today }: JournalState): LocalDate | null {
  const tomorrow = shiftDays(today, 1);
  const stamp =
    journal.stamps.get(today) ??
    journal.stamps.findLast(({ date }) => date <= tomorrow);
  return stamp?.date ?? null;
}

/** What glance surfaces may know. None of it is the person's own words. */
export function takeSnapshot(state: JournalState, at: Instant): Snapshot {
  const { stamps, device } = state.journal;
  const quest = currentQuest(state);
  const isLive = quest && (device.liveUntil ?? '') > at;
  return {
    quest: quest
      ? {
          id: quest.id,
          title: quest.source === 'custom' ? 'Your own quest' : quest.title,
          difficulty: quest.difficulty,
        }
      : null,
    stampCount: stamps.size,
    lastStampDate: lastStampDate(state),
    liveUntil: isLive ? device.liveUntil : null,
  };
}
