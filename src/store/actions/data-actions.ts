import {
  type Backup,
  type BackupReading,
  MAX_BACKUP_BYTES,
  readBackup,
  TOO_LARGE,
} from '@/domain/backup/read-backup';
import { restoreBackup } from '@/domain/backup/restore-backup';
import { writeBackup } from '@/domain/backup/write-backup';
import { EMPTY_JOURNAL, type Journal, withDevice } from '@/domain/journal';

import { type Core } from '../core';
import { succeeds } from '../succeeds';
import { askToNotify } from './settings-actions';

export type DataActions = {
  /** With both copies damaged, exports what can be read of them. */
  exportBackup(): Promise<boolean>;
  /** Null when the person cancels or the file cannot be opened. Changes nothing. */
  chooseBackup(): Promise<BackupReading | null>;
  importBackup(backup: Backup): boolean;
  deleteAllData(): boolean;
  reopen(): void;
  /** The journal, or with both copies damaged, what can be read of it. */
  readableJournal(): Journal;
};

// A code unit is at most three bytes, so most backups need no second encoding.
const isTooLargeToImport = (text: string): boolean =>
  text.length * 3 > MAX_BACKUP_BYTES &&
  new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;

export function dataActions(core: Core): DataActions {
  const { drafts, services, state, vault } = core;
  const { backupFiles } = services;

  function readable(): { journal: Journal; unreadable?: string[] } {
    const { condition, journal } = state.getState();
    return condition === 'whole' ? { journal } : vault.salvage();
  }

  return {
    async exportBackup() {
      const { at, today } = core.moment();
      try {
        const { journal, unreadable } = readable();
        const text = writeBackup(journal, { at, today }, unreadable);
        await backupFiles.share(`daresay-backup-${today}.json`, text);
        if (isTooLargeToImport(text)) {
          return core.fail(
            "That file holds your whole journal, but it's over the 50 MB that Daresay can import."
          );
        }
      } catch {
        return core.fail(
          "The backup file couldn't be made. Free up some space on your phone and try again."
        );
      }
      core.note((journal) => withDevice(journal, { lastExportOn: today }));
      return true;
    },

    async chooseBackup() {
      try {
        const file = await backupFiles.pick();
        if (!file) return null;
        if (file.size > MAX_BACKUP_BYTES) return TOO_LARGE;
        return readBackup(await file.read());
      } catch {
        core.fail("That file couldn't be opened. Nothing has changed.");
        return null;
      }
    },

    importBackup(backup) {
      if (!core.replace(restoreBackup(state.getState(), backup))) return false;
      succeeds(drafts.destroy);
      state.setState({ justLoggedIds: [], reward: null });
      core.tell('Your journal is restored.');
      if (backup.settings.reminderTime) void askToNotify(core);
      return true;
    },

    deleteAllData() {
      // The journal goes last: until it does, the person can see that nothing is gone and try again.
      const erased = succeeds(() => {
        backupFiles.clearCache();
        drafts.destroy();
        vault.destroy();
      });
      if (!erased) {
        return core.fail("Your data couldn't all be deleted. Try again.");
      }
      state.setState({ ...vault.open(), justLoggedIds: [], reward: null });
      core.note((_, { at }) => withDevice(EMPTY_JOURNAL, { erasedAt: at }));
      core.secure();
      // Records that this misses are older than `erasedAt`, and are dropped when read.
      services.glance.clearInbox().catch(() => undefined);
      return true;
    },

    readableJournal: () => readable().journal,

    reopen() {
      state.setState(vault.open());
      core.note();
      if (state.getState().condition !== 'whole') {
        core.fail("The journal still can't be opened.");
      }
    },
  };
}
