import { describeMissing } from '@/domain/backup/missing-rows';
import { type Backup } from '@/domain/backup/read-backup';
import { restoreBackup } from '@/domain/backup/restore-backup';
import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { withDevice } from '@/domain/journal/journal';

import { type Core } from '../core';
import { describeFailure } from '../storage/describe-failure';
import { type Rescue } from '../storage/rescue';
import { succeeds } from '../succeeds';
import { askToNotify } from './settings-actions';

type Readable = Pick<Rescue, 'journal'> & Partial<Rescue>;

export type DataActions = {
  importBackup(backup: Backup): boolean;
  deleteAllData(): boolean;
  reopen(): void;
  readable(): Readable;
};

/** The journal, or when it did not open, what can be read of it. */
export function readable({ state, journalStorage }: Core): Readable {
  const { status, journal } = state.getState();
  return status === 'open' ? { journal } : journalStorage.rescue();
}

export function dataActions(core: Core): DataActions {
  const { drafts, services, state, journalStorage } = core;
  const { backupFiles } = services;

  return {
    importBackup(backup) {
      const before = core.receiptsBeforeImport();
      const restored = restoreBackup(state.getState(), backup, before);
      if (!core.replace(restored)) return false;
      journalStorage.eraseAtNextFlush();
      succeeds(drafts.destroy);
      state.setState({ justLoggedIds: [], reward: null });
      if (backup.missing) {
        core.showError(
          `What could be read is restored. ${describeMissing(backup.missing)}`
        );
      } else {
        core.showToast('Your journal is restored.');
      }
      if (backup.settings.reminderTime) void askToNotify(core);
      return true;
    },

    deleteAllData() {
      try {
        // The journal goes last: until it does, the person can see that nothing is gone and try again.
        backupFiles.clearCache();
        drafts.destroy();
        journalStorage.destroy();
      } catch (error) {
        // The journal is still shown, so a copy that was emptied is written again.
        core.flush();
        return core.showError(
          `Your data couldn't all be deleted. ${describeFailure(error)}`
        );
      }
      core.reopen();
      state.setState({ justLoggedIds: [], reward: null });
      core.commitLater((_, { at }) =>
        withDevice(EMPTY_JOURNAL, { erasedAt: at })
      );
      core.flush();
      // Records that this misses are older than `erasedAt`, and are dropped when read.
      services.glance.clearInbox().catch(() => undefined);
      return true;
    },

    readable: () => readable(core),

    reopen() {
      core.reopen();
      core.commitLater();
      if (state.getState().status !== 'open') {
        core.showError("The journal still can't be opened.");
      }
    },
  };
}
