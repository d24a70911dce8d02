import { bannerCheckIns } from '../attempts/check-ins';
import {
  atClockTime,
  type LocalDate,
  localDate,
  shiftDays,
} from '../calendar/dates';
import { type Journal } from '../journal/journal';

export type NotificationText = { title: string; body: string };

export type Reminder = { id: string; time: Date; text: NotificationText };

const DAYS_AHEAD = 28;

// A lock screen is public: these hold no quest and none of the person's words.
const TEXTS = {
  daily: {
    title: 'Room for one small ask?',
    body: "Today's quests are here whenever you are.",
  },
  'check-in': {
    title: 'A moment to look back',
    body: 'How does yesterday look now?',
  },
} satisfies Record<string, NotificationText>;

function kindOn(journal: Journal, date: LocalDate): keyof typeof TEXTS | null {
  const [newest] = bannerCheckIns(journal, date, []);
  if (newest?.date === shiftDays(date, -1)) return 'check-in';
  return journal.stamps.get(date) ? null : 'daily';
}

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
      ? { id: `${kind}:${date}`, time, text: TEXTS[kind] }
      : [];
  });
}

export const isCheckInNudge = (id: string): boolean =>
  id.startsWith('check-in:');
