import { type Journal } from '../journal/journal';
import { type Attempt, type Stat, STATS } from '../journal/model';
import { summarise } from '../journal/summarise';
import { type Page } from '../journal/table';
import { questXp, resilienceXp, sumXp } from './xp';

export type StatTotal = { stat: Stat; xp: number };

function xpOfPage(page: Page<Attempt>): Record<Stat, number> {
  const xp = {
    social: 0,
    professional: 0,
    romantic: 0,
    resilience: 0,
    boldness: 0,
  };
  for (const attempt of page) {
    xp[attempt.stat] += questXp(attempt);
    xp.resilience += resilienceXp(attempt.outcome);
  }
  return xp;
}

const totals = summarise(xpOfPage, (parts) =>
  STATS.map((stat) => ({
    stat,
    xp: parts.reduce((sum, part) => sum + part[stat], 0),
  }))
);

export const statTotals = (journal: Journal): StatTotal[] =>
  totals(journal.attempts);

export const totalXp = (journal: Journal): number => sumXp(statTotals(journal));
