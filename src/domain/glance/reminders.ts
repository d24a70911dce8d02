import { bannerCheckIns } from '../attempts/check-ins';
import {
  atClockTime,
  daysBetween,
  type LocalDate,
  localDate,
  shiftDays,
} from '../calendar/dates';
import { type Journal } from '../journal/journal';
import { type NotificationText, WORDINGS } from './reminder-wordings';

export type Reminder = { id: string; time: Date; text: NotificationText };

type Kind = keyof typeof WORDINGS;

const DAYS_AHEAD = 28;

function kindOn(journal: Journal, date: LocalDate): Kind | null {
  const [newest] = bannerCheckIns(journal, date, []);
  if (newest?.date === shiftDays(date, -1)) return 'check-in';
  return journal.stamps.get(date) ? null : 'daily';
}

// By the date, so that planning again never changes what a day says.
function wordingOn(kind: Kind, date: LocalDate): NotificationText {
  const wordings = WORDINGS[kind];
  return wordings.at(daysBetween('1970-01-01', date) % wordings.length)!;
}

const idOf = (kind: Kind, date: LocalDate): string => `${kind}:${date}`;

const isOfKind = (id: string, kind: string): boolean =>
  id.startsWith(`${kind}:`);

/** At most one reminder a day, at the reminder time on the wall clock of `now`. */
export function planReminders(journal: Journal, now: Date): Reminder[] {
  const { reminderTime } = journal.settings;
  if (reminderTime === null) return [];
  const today = localDate(now);
  return Array.from({ length: DAYS_AHEAD }, (_, day) =>
    shiftDays(today, day)
  ).flatMap((date) => {
    const kind = kindOn(journal, date);
    const time = atClockTime(now, date, reminderTime);
    return kind && time > now
      ? { id: idOf(kind, date), time, text: wordingOn(kind, date) }
      : [];
  });
}

/**
 * The reminders in the tray that are answered, or from another day. The tray
 * also lists Android's ongoing notification, which is no reminder.
 */
export function staleReminders(
  journal: Journal,
  today: LocalDate,
  trayIds: readonly string[]
): string[] {
  const kind = kindOn(journal, today);
  const waiting = kind && idOf(kind, today);
  return trayIds.filter(
    (id) =>
      id !== waiting && Object.keys(WORDINGS).some((each) => isOfKind(id, each))
  );
}

export const isCheckInNudge = (id: string): boolean => isOfKind(id, 'check-in');
