import { deleteEntry, saveEntry } from '@/domain/entries';
import { type EntryForm } from '@/domain/forms';
import { type JournalEntry } from '@/domain/model';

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
      drafts.drop(`entry/${entry.id}`);
      return true;
    },
  };
}
