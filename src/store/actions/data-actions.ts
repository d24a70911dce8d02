import { type Backup } from '@/domain/backup/read-backup';
import { restoreBackup } from '@/domain/backup/restore-backup';
import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { type Journal, withDevice } from '@/domain/journal/journal';

import { type Core } from '../core';
import { succeeds } from '../succeeds';
import { askToNotify } from './settings-actions';

export type DataActions = {
  importBackup(backup: Backup): boolean;
  deleteAllData(): boolean;
  reopen(): void;
  /** The journal, or with both copies damaged, what can be read of it. */
  readableJournal(): Journal;
};

/** The journal, or with both copies damaged, what can be read of it. */
export function readable({ state, journalStorage }: Core): {
  journal: Journal;
  unreadable?: string[];
} {
  const { status, journal } = state.getState();
  return status === 'open' ? { journal } : journalStorage.salvage();
}

export function dataActions(core: Core): DataActions {
  const { drafts, services, state, journalStorage } = core;
  const { backupFiles } = services;

  return {
    importBackup(backup) {
      if (!core.replace(restoreBackup(state.getState(), backup))) return false;
      succeeds(drafts.destroy);
      state.setState({ justLoggedIds: [], reward: null });
      core.showToast('Your journal is restored.');
      if (backup.settings.reminderTime) void askToNotify(core);
      return true;
    },

    deleteAllData() {
      // The journal goes last: until it does, the person can see that nothing is gone and try again.
      const erased = succeeds(() => {
        backupFiles.clearCache();
        drafts.destroy();
        journalStorage.destroy();
      });
      if (!erased) {
        return core.showError("Your data couldn't all be deleted. Try again.");
      }
      state.setState({
        ...journalStorage.open(),
        justLoggedIds: [],
        reward: null,
      });
      core.commitLater((_, { at }) =>
        withDevice(EMPTY_JOURNAL, { erasedAt: at })
      );
      core.flush();
      // Records that this misses are older than `erasedAt`, and are dropped when read.
      services.glance.clearInbox().catch(() => undefined);
      return true;
    },

    readableJournal: () => readable(core).journal,

    reopen() {
      state.setState(journalStorage.open());
      core.commitLater();
      if (state.getState().status !== 'open') {
        core.showError("The journal still can't be opened.");
      }
    },
  };
}
