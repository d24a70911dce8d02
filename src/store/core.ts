import { createStore, type StoreApi } from 'zustand/vanilla';

import { instant, localDate } from '@/domain/dates';
import { type Journal, type Moment, type Present } from '@/domain/journal';
import { type Reward } from '@/domain/reward';
import { planDay } from '@/domain/suggestions';
import { type ProductId } from '@/services/billing/billing';
import { type Permission } from '@/services/notifier/notifier';
import { type Services } from '@/services/services';

import { type Drafts, openDrafts } from './drafts';
import { succeeds } from './succeeds';
import { type Condition, Vault } from './vault/vault';

export type Notice = { text: string; isError: boolean };

export type AppState = Present & {
  condition: Condition;
  /** Attempts logged since the app came to the front. Their check-in waits for the next visit. */
  justLoggedIds: readonly string[];
  reward: Reward | null;
  notice: Notice | null;
  permission: Permission | null;
  pendingProducts: readonly ProductId[];
  /** What the app store is being asked right now. */
  storeRequest: ProductId | 'restore' | null;
};

export type Change = (journal: Journal, moment: Moment) => Journal;

/** What every group of actions is built on. */
export type Core = {
  state: StoreApi<AppState>;
  services: Services;
  vault: Vault;
  drafts: Drafts;
  moment(): Moment;
  /** Stores a journal, whatever lay there before, and only then shows it. */
  replace(journal: Journal): boolean;
  /** One pure transition, then one write. When it fails, nothing changes and the person is told. */
  commit(change: Change): boolean;
  /**
   * Plans the day, with any bookkeeping that must work on a full disk too.
   * It shows at once, and is stored by `secure` or with the next save.
   */
  note(change?: Change): void;
  secure(): void;
  tell(text: string): void;
  /** Tells of a failure. Returns false, for the action to pass on. */
  fail(text: string): false;
};

const SAVE_FAILED =
  "That couldn't be saved, so nothing has changed. Free up some space on your phone and try again.";

export function createCore(services: Services): Core {
  const vault = new Vault(services.storage);

  function moment(): Moment {
    const now = services.clock.now();
    return {
      at: instant(now),
      today: localDate(now),
      newId: services.newId,
    };
  }

  const state = createStore<AppState>(() => ({
    ...vault.open(),
    today: moment().today,
    packs: [],
    justLoggedIds: [],
    reward: null,
    notice: null,
    permission: null,
    pendingProducts: [],
    storeRequest: null,
  }));

  let hasUnstoredNotes = false;

  function fail(text: string): false {
    state.setState({ notice: { text, isError: true } });
    return false;
  }

  function replace(changed: Journal): boolean {
    const { today } = moment();
    const { packs, condition } = state.getState();
    const journal = planDay({ journal: changed, today, packs });
    if (condition === 'newer' || !succeeds(() => vault.save(journal))) {
      return fail(SAVE_FAILED);
    }
    hasUnstoredNotes = false;
    state.setState({ journal, today, condition: 'whole', notice: null });
    return true;
  }

  return {
    state,
    services,
    vault,
    drafts: openDrafts(services.storage),
    moment,
    replace,
    commit(change) {
      const { journal, condition } = state.getState();
      if (condition !== 'whole') return false;
      const changed = change(journal, moment());
      return changed === journal || replace(changed);
    },
    note(change) {
      const { journal, packs, condition } = state.getState();
      if (condition !== 'whole') return;
      const now = moment();
      const { today } = now;
      const changed = change?.(journal, now) ?? journal;
      const planned = planDay({ journal: changed, today, packs });
      hasUnstoredNotes ||= planned !== journal;
      state.setState({ journal: planned, today });
    },
    secure() {
      succeeds(() => {
        if (hasUnstoredNotes) vault.save(state.getState().journal);
        else vault.mend();
        hasUnstoredNotes = false;
      });
    },
    tell: (text) => state.setState({ notice: { text, isError: false } }),
    fail,
  };
}
