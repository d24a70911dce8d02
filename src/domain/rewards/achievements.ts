import { type Instant } from '../calendar/dates';
import { happened } from '../evidence/evidence';
import { ALL_EVIDENCE, evidenceTally } from '../evidence/tally';
import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { summarise } from '../journal/summarise';
import { isBundled } from '../quests/catalog';
import { allJourneyProgress } from '../quests/journeys';
import { statTotals } from './totals';

type Test = (journal: Journal) => boolean;

export type AchievementRule = {
  id: string;
  title: string;
  how: string;
  /** The same, once it is earned. */
  done: string;
  isEarned: Test;
};

function everTried(test: (attempt: Attempt) => boolean): Test {
  const any = summarise(
    (page: readonly Attempt[]) =>
      page.some((attempt) => happened(attempt) && test(attempt)),
    (parts) => parts.includes(true)
  );
  return (journal) => any(journal.attempts);
}

const repeatedThreeTimes: Test = (journal) => {
  const counts = new Map<string, number>();
  const third = journal.attempts.findLast((attempt) => {
    if (!happened(attempt)) return false;
    counts.set(attempt.questId, (counts.get(attempt.questId) ?? 0) + 1);
    return counts.get(attempt.questId) === 3;
  });
  return third !== undefined;
};

const tenFalseAlarms: Test = (journal) => {
  const { answered, cameTrue, partly } = evidenceTally(journal, ALL_EVIDENCE);
  return answered - cameTrue - partly >= 10;
};

export const ACHIEVEMENTS: readonly AchievementRule[] = [
  {
    id: 'first-attempt',
    title: 'A beginning',
    how: 'Log your first attempt.',
    done: 'You logged your first attempt.',
    isEarned: (journal) => journal.attempts.size > 0,
  },
  {
    id: 'first-no',
    title: 'Still standing',
    how: 'Hear your first no.',
    done: 'You heard your first no.',
    isEarned: everTried((attempt) => attempt.outcome === 'no'),
  },
  {
    id: 'first-yes',
    title: 'Worth asking',
    how: 'Hear your first yes.',
    done: 'You heard your first yes.',
    isEarned: everTried((attempt) => attempt.outcome === 'yes'),
  },
  {
    id: 'high-fear',
    title: 'Did it scared',
    how: 'Try something you fear at 8 or more.',
    done: 'You tried something you feared at 8 or more.',
    isEarned: everTried(
      ({ fearLevel }) => fearLevel !== null && fearLevel >= 8
    ),
  },
  {
    id: 'three-repeats',
    title: 'Familiar ground',
    how: 'Try the same quest three times.',
    done: 'You tried the same quest three times.',
    isEarned: repeatedThreeTimes,
  },
  {
    id: 'own-quest',
    title: 'In your own words',
    how: 'Try a quest that you wrote.',
    done: 'You tried a quest that you wrote.',
    isEarned: everTried((attempt) => !isBundled(attempt.questId)),
  },
  {
    id: 'ten-false-alarms',
    title: 'False alarms',
    how: "Log ten fears that didn't come true.",
    done: "You logged ten fears that didn't come true.",
    isEarned: tenFalseAlarms,
  },
  {
    id: 'ten-stamps',
    title: 'Ten stamps',
    how: 'Practise on any ten days.',
    done: 'You practised on ten days.',
    isEarned: (journal) => journal.stamps.size >= 10,
  },
  {
    id: 'journey-completed',
    title: 'The whole way',
    how: 'Finish every step of a journey.',
    done: 'You finished every step of a journey.',
    isEarned: (journal) =>
      allJourneyProgress(journal).some((each) => each.nextId === undefined),
  },
  {
    id: 'difficulty-five',
    title: 'The big one',
    how: 'Try a quest at difficulty 5.',
    done: 'You tried a quest at difficulty 5.',
    isEarned: everTried((attempt) => attempt.difficulty === 5),
  },
  {
    id: 'all-stats-100',
    title: 'All-round courage',
    how: 'Reach 100 XP in all five stats.',
    done: 'You reached 100 XP in all five stats.',
    isEarned: (journal) => statTotals(journal).every(({ xp }) => xp >= 100),
  },
  {
    id: 'fifty-stamps',
    title: 'Fifty stamps',
    how: 'Practise on any fifty days.',
    done: 'You practised on fifty days.',
    isEarned: (journal) => journal.stamps.size >= 50,
  },
];

export const unlockedAt = (journal: Journal, id: string): Instant | null =>
  journal.achievements.get(id)?.unlockedAt ?? null;

/** Only ever adds: an achievement is never revoked. */
export function unlockAchievements(journal: Journal, at: Instant): Journal {
  const achievements = ACHIEVEMENTS.filter(
    ({ id, isEarned }) => !unlockedAt(journal, id) && isEarned(journal)
  ).reduce(
    (table, { id }) => table.put({ id, unlockedAt: at }),
    journal.achievements
  );
  return { ...journal, achievements };
}
