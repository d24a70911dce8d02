import { justAfter } from '../calendar/dates';
import { type RehearsalForm } from '../journal/forms';
import { type Journal, type Moment } from '../journal/journal';
import { type Rehearsal } from '../journal/model';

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
