import { dateOf, shiftDays, type WallClock } from '../calendar/dates';
import { happened } from '../evidence/evidence';
import { noteOf, saveEntry } from '../journal/entries';
import { type Journal, type Moment } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { deleteAttempt } from './attempts';
import { predictionBehind, releasePrediction } from './predictions';

const A_MOMENT_MS = 15 * 60_000;

/**
 * Another attempt that a watch or shortcut tap may repeat: at the same quest,
 * and for its day, logged on its day, or logged a moment away across midnight.
 * A back-out and a try are two, and so are attempts either side of going in.
 */
export function doubleOf(
  journal: Journal,
  tap: Attempt,
  clock: WallClock
): Attempt | undefined {
  if (!tap.needsCompletion || tap.isSeparate) return undefined;
  const wentInAt = predictionBehind(journal, tap)?.createdAt ?? '';
  const others = journal.attempts
    .range(shiftDays(tap.date, -7), shiftDays(tap.date, 1))
    .filter(
      (other) =>
        other.questId === tap.questId &&
        other.id !== tap.id &&
        happened(other) === happened(tap) &&
        other.createdAt >= wentInAt &&
        (other.date === tap.date ||
          dateOf(other.createdAt, clock) === tap.date ||
          Math.abs(Date.parse(other.createdAt) - Date.parse(tap.createdAt)) <
            A_MOMENT_MS)
    );
  return others.findLast((other) => !other.needsCompletion) ?? others.at(-1);
}

export type Double = { tap: Attempt; other: Attempt };

/**
 * The tap goes, and the other attempt takes over its check-in and answers its prediction.
 * Words written for the tap that the other lacks, its `drafted` ones too, become journal entries.
 */
export function mergeDouble(
  journal: Journal,
  { tap, other, drafted }: Double & { drafted: string[] },
  moment: Moment
): Journal {
  let merged = releasePrediction(deleteAttempt(journal, tap), tap);
  const checkIn = journal.checkIns.get(tap.id);
  if (checkIn && !journal.checkIns.get(other.id)) {
    merged = {
      ...merged,
      checkIns: merged.checkIns.put({ ...checkIn, attemptId: other.id }),
    };
  }
  const kept = [
    other.fearText,
    other.actualText,
    predictionBehind(merged, other)?.fearText,
    noteOf(merged, other.id)?.body,
    merged.checkIns.get(other.id)?.text,
  ].join('\n');
  return [predictionBehind(journal, tap)?.fearText, checkIn?.text, ...drafted]
    .map((text = '') => text.trim())
    .filter((text) => !kept.includes(text))
    .reduce(
      (result, body) =>
        saveEntry(result, { form: { body, mood: null } }, moment),
      merged
    );
}

/** Ends the offer to make these one with another. */
export const keepSeparate = (
  journal: Journal,
  attempts: Attempt[]
): Journal => ({
  ...journal,
  attempts: attempts.reduce(
    (table, each) => table.put({ ...each, isSeparate: true }),
    journal.attempts
  ),
});
