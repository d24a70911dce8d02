import { dateOf, shiftDays, type WallClock } from '../calendar/dates';
import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { deleteAttempt } from './attempts';
import { releasePrediction } from './predictions';

const A_MOMENT_MS = 15 * 60_000;

/**
 * Another attempt that a watch or shortcut tap may repeat: at the same quest,
 * and for its day, logged on its day, or logged a moment away across midnight.
 */
export function doubleOf(
  journal: Journal,
  tap: Attempt,
  clock: WallClock
): Attempt | undefined {
  if (!tap.needsCompletion || tap.isSeparate) return undefined;
  const others = journal.attempts
    .range(shiftDays(tap.date, -7), shiftDays(tap.date, 1))
    .filter(
      (other) =>
        other.questId === tap.questId &&
        other.id !== tap.id &&
        (other.date === tap.date ||
          dateOf(other.createdAt, clock) === tap.date ||
          Math.abs(Date.parse(other.createdAt) - Date.parse(tap.createdAt)) <
            A_MOMENT_MS)
    );
  return others.findLast((other) => !other.needsCompletion) ?? others.at(-1);
}

export type Double = { tap: Attempt; other: Attempt };

/** The tap goes. The other attempt takes over its check-in, and answers its prediction. */
export function mergeDouble(journal: Journal, { tap, other }: Double): Journal {
  const merged = releasePrediction(deleteAttempt(journal, tap), tap);
  const checkIn = journal.checkIns.get(tap.id);
  if (!checkIn || journal.checkIns.get(other.id)) return merged;
  return {
    ...merged,
    checkIns: merged.checkIns.put({ ...checkIn, attemptId: other.id }),
  };
}

export const keepBoth = (
  journal: Journal,
  { tap, other }: Double
): Journal => ({
  ...journal,
  attempts: journal.attempts
    .put({ ...tap, isSeparate: true })
    .put({ ...other, isSeparate: true }),
});
