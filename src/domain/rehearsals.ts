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
  const row = { id: newId(), questId, ...form, createdAt: at };
  return { ...journal, rehearsals: journal.rehearsals.put(row) };
}
