import { type Attempt, type Difficulty, type Outcome } from '../journal/model';

type Scored = Pick<Attempt, 'difficulty' | 'fearLevel' | 'outcome'>;

export type XpLine = { label: string; xp: number };

export type Level = { level: number; toNext: number; progress: number };

export const baseXp = (difficulty: Difficulty): number => 10 * difficulty;

/** What a no adds to Resilience, beside what it adds to the quest's own stat. */
export const resilienceXp = (outcome: Outcome): number =>
  outcome === 'no' ? 5 : 0;

function questLines({ difficulty, fearLevel, outcome }: Scored): XpLine[] {
  if (outcome === 'didnt_happen') return [{ label: 'Wrote it down', xp: 2 }];
  return [
    { label: `Difficulty ${difficulty}`, xp: baseXp(difficulty) },
    {
      label: 'Fear of 7 or more',
      xp: fearLevel !== null && fearLevel >= 7 ? 5 : 0,
    },
    { label: 'Took a no', xp: outcome === 'no' ? 5 : 0 },
  ];
}

export const sumXp = (lines: readonly { xp: number }[]): number =>
  lines.reduce((sum, line) => sum + line.xp, 0);

/** The XP that goes to the quest's stat. */
export const questXp = (attempt: Scored): number => sumXp(questLines(attempt));

/** All that an attempt earns, line by line. */
export const xpLines = (attempt: Scored): XpLine[] =>
  [
    ...questLines(attempt),
    { label: 'Resilience', xp: resilienceXp(attempt.outcome) },
  ].filter((line) => line.xp > 0);

export function levelAt(totalXp: number): Level {
  const level = Math.floor(Math.sqrt(totalXp / 50)) + 1;
  const start = 50 * (level - 1) ** 2;
  const next = 50 * level ** 2;
  return {
    level,
    toNext: next - totalXp,
    progress: (totalXp - start) / (next - start),
  };
}
