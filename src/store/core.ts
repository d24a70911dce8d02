import { createStore, type StoreApi } from 'zustand/vanilla';

import { instant, localDate } from '@/domain/calendar/dates';
import { type Journal, type Moment } from '@/domain/journal/journal';
import { planDay } from '@/domain/quests/suggestions';
import { type Services } from '@/services/services';

import { type AppState, AT_START } from './app-state';
import { type Drafts, openDrafts } from './drafts';
import { JournalStorage } from './storage/journal-storage';
import { succeeds } from './succeeds';

export type Change = (journal: Journal, moment: Moment) => Journal;

/** What every group of actions is built on. */
export type Core = {
  state: StoreApi<AppState>;
  services: Services;
  journalStorage: JournalStorage;
  drafts: Drafts;
  moment(): Moment;
  /** Stores a journal, whatever lay there before, and only then shows it. */
  replace(journal: Journal): boolean;
  /** One pure transition, then one write. When it fails, nothing changes and the person is told. */
  commit(change: Change): boolean;
  /**
   * Plans the day, with any bookkeeping that must work on a full disk too.
   * It shows at once, and is stored by `flush` or with the next save.
   */
  commitLater(change?: Change): void;
  flush(): void;
  /** Call before the file picker opens: watch taps taken in from then on outlive the import. */
  beginImport(): void;
  journalBeforeImport(): Journal;
  showToast(text: string): void;
  /** Tells of a failure. Returns false, for the action to pass on. */
  showError(text: string): false;
};

const SAVE_FAILED =
  "That couldn't be saved, so nothing has changed. Free up some space on your phone and try again.";

export function createCore(services: Services): Core {
  const journalStorage = new JournalStorage(services.storage);

  function moment(): Moment {
    const now = services.clock.now();
    return {
      at: instant(now),
      today: localDate(now),
      newId: services.newId,
    };
  }

  const state = createStore<AppState>(() => ({
    ...journalStorage.open(),
    today: moment().today,
    wallClock: services.clock.wallClock(),
    ...AT_START,
  }));

  let hasUnsavedChanges = false;
  let beforeImport: Journal | undefined;

  function showError(text: string): false {
    state.setState({ toast: { text, isError: true } });
    return false;
  }

  function replace(changed: Journal): boolean {
    const { today } = moment();
    const { packs, status } = state.getState();
    const journal = planDay({ journal: changed, today, packs });
    if (status === 'newer' || !succeeds(() => journalStorage.save(journal))) {
      return showError(SAVE_FAILED);
    }
    hasUnsavedChanges = false;
    state.setState({ journal, today, status: 'open', toast: null });
    return true;
  }

  return {
    state,
    services,
    journalStorage,
    drafts: openDrafts(services.storage),
    moment,
    replace,
    commit(change) {
      const { journal, status } = state.getState();
      if (status !== 'open') return false;
      const changed = change(journal, moment());
      return changed === journal || replace(changed);
    },
    commitLater(change) {
      const { journal, packs, status } = state.getState();
      if (status !== 'open') return;
      const now = moment();
      const { today } = now;
      const changed = change?.(journal, now) ?? journal;
      const planned = planDay({ journal: changed, today, packs });
      hasUnsavedChanges ||= planned !== journal;
      state.setState({ journal: planned, today });
    },
    flush() {
      succeeds(() => {
        if (hasUnsavedChanges) journalStorage.save(state.getState().journal);
        else journalStorage.mend();
        hasUnsavedChanges = false;
      });
    },
    beginImport() {
      beforeImport = state.getState().journal;
    },
    journalBeforeImport: () => beforeImport ?? state.getState().journal,
    showToast: (text) => state.setState({ toast: { text, isError: false } }),
    showError,
  };
}
