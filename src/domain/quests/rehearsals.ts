import { justAfter } from '../calendar/dates';
import { type RehearsalForm } from '../journal/forms';
import { type Journal, type Moment } from '../journal/journal';
import { type Quest, type Rehearsal } from '../journal/model';

export const lastRehearsal = (
  journal: Journal,
  questId: string
): Rehearsal | undefined =>
  journal.rehearsals.findLast((each) => each.questId === questId);

export const removeRehearsals = (
  journal: Journal,
  questId: string
): Journal => ({
  ...journal,
  rehearsals: journal.rehearsals
    .latest((each) => each.questId === questId)
    .reduce((table, row) => table.remove(row), journal.rehearsals),
});

/** Gives a new copy of a quest the script of the quest that it was made from. */
export function copyRehearsal(
  journal: Journal,
  { id, copiedFromId, createdAt }: Quest
): Journal {
  const last =
    copiedFromId === null ? undefined : lastRehearsal(journal, copiedFromId);
  if (!last) return journal;
  return {
    ...journal,
    rehearsals: journal.rehearsals.put({ ...last, id, questId: id, createdAt }),
  };
}

export function rehearse(
  journal: Journal,
  { questId, form }: { questId: string; form: RehearsalForm },
  { at, newId }: Moment
): Journal {
  if (form.script === '') return removeRehearsals(journal, questId);
  // Never before the last one, or a clock set back would hide the new script.
  const last = lastRehearsal(journal, questId)?.createdAt;
  const createdAt = last !== undefined && last >= at ? justAfter(last) : at;
  const row = { id: newId(), questId, ...form, createdAt };
  return { ...journal, rehearsals: journal.rehearsals.put(row) };
}
