import { shiftDays } from '../calendar/dates';
import { type Journal, type JournalState } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { summarise } from '../journal/summarise';

const DAYS_ON_TODAY = 7;

const incomplete = summarise(
  (page: readonly Attempt[]) => page.filter((each) => each.needsCompletion),
  (parts) => parts.flat().reverse()
);

/** Attempts from the watch or a shortcut that have only an outcome, newest first. */
export const incompleteAttempts = (journal: Journal): readonly Attempt[] =>
  incomplete(journal.attempts);

export function recentlyIncomplete({
  journal,
  today,
}: JournalState): Attempt[] {
  const tooOld = shiftDays(today, -DAYS_ON_TODAY);
  return incompleteAttempts(journal).filter((each) => each.date > tooOld);
}
