import { type Snapshot } from '@/domain/glance/snapshot';

/** The words a surface shows on one day, and where a tap on it leads. */
export type GlanceFace = {
  title: string;
  detail: string;
  stamps: string;
  stampedToday: boolean;
  link: string;
};

function stampWords(count: number): string {
  if (count === 0) return 'No stamps yet';
  return count === 1 ? '1 stamp' : `${count} stamps`;
}

/** The face on any day that has no stamp. */
export function restingFace({ quest, stampCount }: Snapshot): GlanceFace {
  const stamps = { stamps: stampWords(stampCount), stampedToday: false };
  if (!quest) {
    return {
      ...stamps,
      title: 'No current quest',
      detail: "Pick one when you're ready",
      link: 'daresay://',
    };
  }
  return {
    ...stamps,
    title: quest.title,
    detail: `Difficulty ${quest.difficulty}`,
    link: `daresay://quest/${encodeURIComponent(quest.id)}`,
  };
}

/** `today` is the surface's own local date, as YYYY-MM-DD. */
export function glanceFace(snapshot: Snapshot, today: string): GlanceFace {
  const face = restingFace(snapshot);
  if (snapshot.lastStampDate !== today) return face;
  return {
    ...face,
    stamps: `Stamped today · ${face.stamps}`,
    stampedToday: true,
  };
}
