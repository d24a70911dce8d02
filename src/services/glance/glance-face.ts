import { type Snapshot } from './glance';

/** The words a surface shows on one day, and where a tap on it leads. */
export type GlanceFace = {
  title: string;
  detail: string;
  stamps: string;
  stampedToday: boolean;
  link: string;
};

function stampWords(count: number, stampedToday: boolean): string {
  if (count === 0) return 'No stamps yet';
  const total = count === 1 ? '1 stamp' : `${count} stamps`;
  return stampedToday ? `Stamped today · ${total}` : total;
}

/** `today` is the surface's own local date, as YYYY-MM-DD. */
export function glanceFace(snapshot: Snapshot, today: string): GlanceFace {
  const { quest, stampCount, lastStampDate } = snapshot;
  const stampedToday = lastStampDate === today;
  const stamps = stampWords(stampCount, stampedToday);

  if (!quest) {
    return {
      title: 'No current quest',
      detail: "Pick one when you're ready",
      stamps,
      stampedToday,
      link: 'daresay://',
    };
  }
  return {
    title: quest.title,
    detail: `Difficulty ${quest.difficulty}`,
    stamps,
    stampedToday,
    link: `daresay://quest/${encodeURIComponent(quest.id)}`,
  };
}
