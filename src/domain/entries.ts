import { type EntryForm } from './forms';
import { type Journal, type Moment } from './journal';
import { type JournalEntry } from './model';

const putEntry = (journal: Journal, entry: JournalEntry): Journal => ({
  ...journal,
  journalEntries: journal.journalEntries.put(entry),
});

export const findEntry = (
  journal: Journal,
  id: string
): JournalEntry | undefined =>
  journal.journalEntries.findLast((entry) => entry.id === id);

export const noteOf = (
  journal: Journal,
  attemptId: string
): JournalEntry | undefined =>
  journal.journalEntries.findLast((entry) => entry.attemptId === attemptId);

/** `entry` is the one being edited, or as much as is known of a new one. */
export function saveEntry(
  journal: Journal,
  { entry, form }: { entry?: Partial<JournalEntry>; form: EntryForm },
  { at, newId }: Moment
): Journal {
  return putEntry(journal, {
    id: entry?.id ?? newId(),
    attemptId: entry?.attemptId ?? null,
    ...form,
    createdAt: entry?.createdAt ?? at,
    updatedAt: at,
  });
}

export const deleteEntry = (
  journal: Journal,
  entry: JournalEntry | undefined
): Journal => ({
  ...journal,
  journalEntries: journal.journalEntries.remove(entry),
});

/** Writes, changes or, given no text, removes an attempt's journal note. */
export function setNote(
  journal: Journal,
  { attemptId, body }: { attemptId: string; body: string },
  moment: Moment
): Journal {
  const note = noteOf(journal, attemptId);
  if (body === (note?.body ?? '')) return journal;
  if (body === '') return deleteEntry(journal, note);
  const form = { body, mood: note?.mood ?? null };
  return saveEntry(journal, { entry: note ?? { attemptId }, form }, moment);
}

export function freeNote(journal: Journal, attemptId: string): Journal {
  const note = noteOf(journal, attemptId);
  return note ? putEntry(journal, { ...note, attemptId: null }) : journal;
}
