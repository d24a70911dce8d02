import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { type AchievementRule, ACHIEVEMENTS, unlockedAt } from './achievements';
import { totalXp } from './totals';
import { levelAt } from './xp';

/** What one save added, for the celebration. */
export type Reward = {
  attempt: Attempt;
  stampCount: number;
  isNewStamp: boolean;
  totalXp: number;
  isNewLevel: boolean;
  achievements: AchievementRule[];
};

export function rewardFor(
  attempt: Attempt,
  before: Journal,
  after: Journal
): Reward {
  return {
    attempt,
    stampCount: after.stamps.size,
    isNewStamp: !before.stamps.get(attempt.date),
    totalXp: totalXp(after),
    isNewLevel: levelAt(totalXp(after)).level > levelAt(totalXp(before)).level,
    achievements: ACHIEVEMENTS.filter(
      ({ id }) => unlockedAt(after, id) && !unlockedAt(before, id)
    ),
  };
}
