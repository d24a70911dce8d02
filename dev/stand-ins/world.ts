import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NotificationText } from '@/domain/glance/reminder-wordings';
import { type Snapshot } from '@/domain/glance/snapshot';
import { type Entitlement, type ProductId } from '@/domain/purchases/products';
import { type InboxFile, type WatchStatus } from '@/services/glance/glance';
import { type Permission } from '@/services/notifier/notifier';

export const STORE_MODES = [
  'succeed',
  'fail',
  'cancel',
  'pending',
  'unverified',
  'offline',
] as const;

type Notifications = Record<string, NotificationText & { time: string }>;

/** All that lies outside the app: the system, the app store and the watch. */
export type WorldState = {
  daysAhead: number;
  /** Null follows the machine's own zone. */
  zone: string | null;
  uses12Hours: boolean;
  isDiskFull: boolean;
  pulses: number;
  permission: Permission;
  scheduled: Notifications;
  tray: Notifications;
  doesSchedulingFail: boolean;
  systemSettingsOpened: number;
  storeMode: (typeof STORE_MODES)[number];
  /** While false, only Buy or Restore gets an answer. */
  isStoreSignedIn: boolean;
  purchases: Entitlement[];
  pendingPurchases: ProductId[];
  finishedTransactions: string[];
  watchStatus: WatchStatus;
  isWatchOffline: boolean;
  snapshot: Snapshot | null;
  watchSnapshot: Snapshot | null;
  watchOutbox: InboxFile[];
  inbox: InboxFile[];
  setAside: InboxFile[];
};

export type World = StoreApi<WorldState>;

export const createWorld = (): World =>
  createStore<WorldState>(() => ({
    daysAhead: 0,
    zone: null,
    uses12Hours: false,
    isDiskFull: false,
    pulses: 0,
    permission: 'undetermined',
    scheduled: {},
    tray: {},
    doesSchedulingFail: false,
    systemSettingsOpened: 0,
    storeMode: 'succeed',
    isStoreSignedIn: true,
    purchases: [],
    pendingPurchases: [],
    finishedTransactions: [],
    watchStatus: 'ready',
    isWatchOffline: false,
    snapshot: null,
    watchSnapshot: null,
    watchOutbox: [],
    inbox: [],
    setAside: [],
  }));
