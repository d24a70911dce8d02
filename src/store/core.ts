import { createStore, type StoreApi } from 'zustand/vanilla';

import { instant, localDate } from '@/domain/calendar/dates';
import { type Journal, type Moment } from '@/domain/journal/journal';
import { planDay } from '@/domain/quests/suggestions';
import { type Services } from '@/services/services';

import { type AppState, AT_START, type Toast } from './app-state';
import { type Drafts, openDrafts } from './drafts';
import { describeFailure } from './storage/describe-failure';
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
  /** Reads the stored journal again, as at the start. */
  reopen(): void;
  /** Stores a journal in place of an open or damaged one, and only then shows it. */
  replace(journal: Journal): boolean;
  /** One pure transition, then one write. When it fails, nothing changes and the person is told. */
  commit(change: Change): boolean;
  /**
   * Plans the day, with any bookkeeping that must work on a full disk too.
   * It shows at once, and is stored by `flush` or with the next save.
   */
  commitLater(change?: Change): void;
  /** Makes all that is shown outlive a power cut. Too slow for a tap. */
  flush(): void;
  /** Call before the file picker opens: watch taps taken in from then on outlive the import. */
  beginImport(): void;
  receiptsBeforeImport(): Journal['receipts'];
  showToast(text: string): void;
  /** Tells of a failure. Returns false, for the action to pass on. */
  showError(text: string): false;
};

const OPENED_OLDER: Toast = {
  text: "Your latest changes couldn't be read, so your journal has opened at an earlier save. Check your Log for anything missing.",
  isError: true,
  staysUntilDismissed: true,
};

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

  function open(): Pick<AppState, 'status' | 'journal' | 'toast'> {
    const { status, journal, isOlder } = journalStorage.open();
    return { status, journal, toast: isOlder ? OPENED_OLDER : null };
  }

  const state = createStore<AppState>(() => ({
    today: moment().today,
    wallClock: services.clock.wallClock(),
    ...AT_START,
    ...open(),
  }));

  let receipts: Journal['receipts'] | undefined;

  function showError(text: string): false {
    state.setState({ toast: { text, isError: true } });
    return false;
  }

  function save(change: Change): boolean {
    const { journal: before, packs } = state.getState();
    const now = moment();
    const { today } = now;
    let journal: Journal;
    try {
      const changed = change(before, now);
      if (changed === before) return true;
      journal = planDay({ journal: changed, today, packs });
      journalStorage.save(journal);
    } catch (error) {
      return showError(
        `That couldn't be saved, so nothing has changed. ${describeFailure(error)}`
      );
    }
    state.setState(({ toast }) => ({
      journal,
      today,
      status: 'open',
      toast: toast?.staysUntilDismissed ? toast : null,
    }));
    return true;
  }

  return {
    state,
    services,
    journalStorage,
    drafts: openDrafts(services.storage),
    moment,
    reopen: () => state.setState(open()),
    replace(journal) {
      const { status } = state.getState();
      return (status === 'open' || status === 'damaged') && save(() => journal);
    },
    commit: (change) => state.getState().status === 'open' && save(change),
    commitLater(change) {
      const { journal, packs, status } = state.getState();
      if (status !== 'open') return;
      const now = moment();
      const { today } = now;
      const changed = change?.(journal, now) ?? journal;
      const planned = planDay({ journal: changed, today, packs });
      state.setState({ journal: planned, today });
    },
    flush() {
      const { journal, status } = state.getState();
      if (status !== 'open') return;
      succeeds(() => journalStorage.save(journal));
      journalStorage.flush();
      for (const file of services.storage.openFiles()) {
        succeeds(() => file.flush());
      }
    },
    beginImport() {
      receipts = state.getState().journal.receipts;
    },
    receiptsBeforeImport: () => receipts ?? state.getState().journal.receipts,
    showToast: (text) => state.setState({ toast: { text, isError: false } }),
    showError,
  };
}
