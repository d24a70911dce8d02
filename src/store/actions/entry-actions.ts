import { deleteEntry, saveEntry } from '@/domain/journal/entries';
import { type EntryForm } from '@/domain/journal/forms';
import { type JournalEntry } from '@/domain/journal/model';

import { type Core } from '../core';

export type EntryActions = {
  saveEntry(form: EntryForm, entry?: JournalEntry): boolean;
  deleteEntry(entry: JournalEntry): boolean;
};

export function entryActions({ commit, drafts }: Core): EntryActions {
  return {
    saveEntry: (form, entry) =>
      commit((journal, moment) => saveEntry(journal, { entry, form }, moment)),

    deleteEntry(entry) {
      if (!commit((journal) => deleteEntry(journal, entry))) return false;
      drafts.remove(`entry/${entry.id}`);
      return true;
    },
  };
}
