import { shiftDays } from './dates';
import { type Journal, type Present } from './journal';
import { type Attempt } from './model';
import { summarise } from './summarise';

const DAYS_ON_TODAY = 7;

const incomplete = summarise(
  (page: readonly Attempt[]) => page.filter((each) => each.needsCompletion),
  (parts) => parts.flat().reverse()
);

/** Attempts from the watch or a shortcut that have only an outcome, newest first. */
export const incompleteAttempts = (journal: Journal): readonly Attempt[] =>
  incomplete(journal.attempts);

export function recentlyIncomplete({ journal, today }: Present): Attempt[] {
  const tooOld = shiftDays(today, -DAYS_ON_TODAY);
  return incompleteAttempts(journal).filter((each) => each.date > tooOld);
}

/** The phone's attempt at the same quest on the same day, which this one may repeat. */
export function doubleOf(
  journal: Journal,
  attempt: Attempt
): Attempt | undefined {
  if (!attempt.needsCompletion) return undefined;
  return journal.attempts
    .range(attempt.date)
    .findLast(
      (other) => other.source === 'phone' && other.questId === attempt.questId
    );
}
