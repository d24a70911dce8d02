import { justAfter } from './dates';
import { type RehearsalForm } from './forms';
import { type Journal, type Moment } from './journal';
import { type Rehearsal } from './model';

export const lastRehearsal = (
  journal: Journal,
  questId: string
): Rehearsal | undefined =>
  journal.rehearsals.findLast((each) => each.questId === questId);

export function rehearse(
  journal: Journal,
  { questId, form }: { questId: string; form: RehearsalForm },
  { at, newId }: Moment
): Journal {
  // Never before the last one, or a clock set back would hide the new script.
  const last = lastRehearsal(journal, questId)?.createdAt;
  const createdAt = last !== undefined && last >= at ? justAfter(last) : at;
  const row = { id: newId(), questId, ...form, createdAt };
  return { ...journal, rehearsals: journal.rehearsals.put(row) };
}
