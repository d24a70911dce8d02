import { type EntryForm } from './forms';
import { type Journal, type Moment } from './journal';
import { type Attempt, type JournalEntry } from './model';
import { memoize } from './summarise';
import { type Table } from './table';

const putEntry = (journal: Journal, entry: JournalEntry): Journal => ({
  ...journal,
  journalEntries: journal.journalEntries.put(entry),
});

export const findEntry = (
  journal: Journal,
  id: string
): JournalEntry | undefined =>
  journal.journalEntries.findLast((entry) => entry.id === id);

export const notesByAttempt = memoize((entries: Table<JournalEntry>) => {
  const notes = new Map<string, JournalEntry>();
  for (const page of entries.pages) {
    for (const entry of page) {
      if (entry.attemptId !== null) notes.set(entry.attemptId, entry);
    }
  }
  return notes;
});

export const noteOf = (
  journal: Journal,
  attemptId: string
): JournalEntry | undefined =>
  journal.journalEntries.findLast((entry) => entry.attemptId === attemptId);

/** The attempt that an entry is the note of. It is nearly always from the month of the note, so that is read first. */
export function attemptOf(
  attempts: Table<Attempt>,
  { attemptId, createdAt }: JournalEntry
): Attempt | undefined {
  if (attemptId === null) return undefined;
  const isIt = (attempt: Attempt): boolean => attempt.id === attemptId;
  const month = createdAt.slice(0, 'YYYY-MM'.length);
  return attempts.range(month).find(isIt) ?? attempts.findLast(isIt);
}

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
  entry: JournalEntry
): Journal => ({
  ...journal,
  journalEntries: journal.journalEntries.remove(entry),
});

/** Once added, a note is changed only as a journal entry, so that no two drafts compete for it. */
export function addNote(
  journal: Journal,
  { attemptId, body }: { attemptId: string; body: string },
  moment: Moment
): Journal {
  if (body === '') return journal;
  return saveEntry(
    journal,
    { entry: { attemptId }, form: { body, mood: null } },
    moment
  );
}

export function freeNote(journal: Journal, attemptId: string): Journal {
  const note = noteOf(journal, attemptId);
  return note ? putEntry(journal, { ...note, attemptId: null }) : journal;
}
