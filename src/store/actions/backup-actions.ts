import {
  type BackupReading,
  MAX_BACKUP_BYTES,
  readBackup,
  TOO_LARGE,
} from '@/domain/backup/read-backup';
import { writeBackup } from '@/domain/backup/write-backup';
import { type LocalDate } from '@/domain/calendar/dates';
import { withDevice } from '@/domain/journal/journal';
import {
  ExportError,
  type ExportFault,
} from '@/services/backup-files/backup-files';

import { type Core } from '../core';
import { readable } from './data-actions';

export type ExportTarget = 'sheet' | 'folder';

/** `offered` is all that is known of a share sheet: the file may or may not have been kept. */
export type ExportResult = 'offered' | 'saved' | 'cancelled' | 'failed';

export type BackupActions = {
  canSaveToFolder: boolean;
  /** With both copies damaged, exports what can be read of them. */
  exportBackup(target?: ExportTarget): Promise<ExportResult>;
  /**
   * Null when the person cancels or the file cannot be opened. Changes nothing.
   * The check holds the thread, so it waits for `beforeCheck`.
   */
  chooseBackup(
    beforeCheck?: () => Promise<void>
  ): Promise<BackupReading | null>;
};

const EXPORT_FAULTS: Record<ExportFault, string> = {
  diskFull:
    "There's no room for the backup file. Free up some space on your phone and try again.",
  fileNotWritten: "The backup file couldn't be written. Try again.",
  sheetNotOpened:
    "The share sheet didn't open, so no backup was made. Try again.",
  pickerNotOpened:
    "Your phone didn't show its folders, so no backup was made. Try exporting it instead.",
  folderNotWritten:
    "The backup couldn't be saved in that folder. It may be full or read-only, so choose another.",
};

const OWN_FAULT =
  'Something went wrong in Daresay, so no backup was made. Your journal is unchanged.';

const TOO_LARGE_TO_IMPORT =
  "That file holds your whole journal, but it's over the 50 MB that Daresay can import.";

// A code unit is at most three bytes, so most backups need no second encoding.
const isTooLargeToImport = (text: string): boolean =>
  text.length * 3 > MAX_BACKUP_BYTES &&
  new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;

export function backupActions(core: Core): BackupActions {
  const { backupFiles } = core.services;

  function makeFile(): { name: string; text: string; today: LocalDate } {
    const { at, today } = core.moment();
    const { journal, ...rescue } = readable(core);
    const text = writeBackup(journal, { at, today }, rescue);
    return { name: `daresay-backup-${today}.json`, text, today };
  }

  function fail(message: string): ExportResult {
    core.showError(message);
    return 'failed';
  }

  async function share(): Promise<ExportResult> {
    const { name, text, today } = makeFile();
    await backupFiles.share(name, text);
    if (isTooLargeToImport(text)) return fail(TOO_LARGE_TO_IMPORT);
    core.commitLater((journal) => withDevice(journal, { lastExportOn: today }));
    return 'offered';
  }

  async function saveToFolder(): Promise<ExportResult> {
    const folder = await backupFiles.pickFolder?.();
    if (!folder) return 'cancelled';
    const { name, text, today } = makeFile();
    await folder.write(name, text);
    if (isTooLargeToImport(text)) return fail(TOO_LARGE_TO_IMPORT);
    core.commitLater((journal) => withDevice(journal, { lastSavedOn: today }));
    core.showToast('Your backup is saved in that folder.');
    return 'saved';
  }

  return {
    canSaveToFolder: backupFiles.pickFolder !== undefined,

    exportBackup: (target = 'sheet') =>
      (target === 'sheet' ? share() : saveToFolder()).catch((error: unknown) =>
        fail(
          error instanceof ExportError ? EXPORT_FAULTS[error.fault] : OWN_FAULT
        )
      ),

    async chooseBackup(beforeCheck) {
      core.beginImport();
      try {
        const file = await backupFiles.pick();
        if (!file) return null;
        if (file.size > MAX_BACKUP_BYTES) return TOO_LARGE;
        await beforeCheck?.();
        return readBackup(await file.read());
      } catch {
        core.showError("That file couldn't be opened. Nothing has changed.");
        return null;
      }
    },
  };
}
