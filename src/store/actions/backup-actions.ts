import {
  type BackupReading,
  MAX_BACKUP_BYTES,
  readBackup,
  TOO_LARGE,
} from '@/domain/backup/read-backup';
import { writeBackup } from '@/domain/backup/write-backup';
import { withDevice } from '@/domain/journal/journal';

import { type Core } from '../core';
import { readable } from './data-actions';

export type BackupActions = {
  /** With both copies damaged, exports what can be read of them. */
  exportBackup(): Promise<boolean>;
  /** Null when the person cancels or the file cannot be opened. Changes nothing. */
  chooseBackup(): Promise<BackupReading | null>;
};

// A code unit is at most three bytes, so most backups need no second encoding.
const isTooLargeToImport = (text: string): boolean =>
  text.length * 3 > MAX_BACKUP_BYTES &&
  new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;

export function backupActions(core: Core): BackupActions {
  const { backupFiles } = core.services;
  return {
    async exportBackup() {
      const { at, today } = core.moment();
      try {
        const { journal, unreadable } = readable(core);
        const text = writeBackup(journal, { at, today }, unreadable);
        await backupFiles.share(`daresay-backup-${today}.json`, text);
        if (isTooLargeToImport(text)) {
          return core.showError(
            "That file holds your whole journal, but it's over the 50 MB that Daresay can import."
          );
        }
      } catch {
        return core.showError(
          "The backup file couldn't be made. Free up some space on your phone and try again."
        );
      }
      core.commitLater((journal) =>
        withDevice(journal, { lastExportOn: today })
      );
      return true;
    },

    async chooseBackup() {
      try {
        const file = await backupFiles.pick();
        if (!file) return null;
        if (file.size > MAX_BACKUP_BYTES) return TOO_LARGE;
        return readBackup(await file.read());
      } catch {
        core.showError("That file couldn't be opened. Nothing has changed.");
        return null;
      }
    },
  };
}
