import { type WallClock } from '@/domain/calendar/dates';
import { type JournalState } from '@/domain/journal/journal';
import { type ProductId } from '@/domain/purchases/products';
import { type Reward } from '@/domain/rewards/reward';
import { type Permission } from '@/services/notifier/notifier';

import { type JournalStatus } from './storage/journal-storage';

export type Toast = {
  text: string;
  isError: boolean;
  /** Neither time nor a save takes it away. */
  staysUntilDismissed?: boolean;
};

export type AppState = JournalState & {
  status: JournalStatus;
  wallClock: WallClock;
  /** Attempts logged since the app came to the front. Their check-in waits for the next visit. */
  justLoggedIds: readonly string[];
  reward: Reward | null;
  toast: Toast | null;
  permission: Permission | null;
  /** The system refused some of the last change to the reminders. */
  hasSchedulingFailed: boolean;
  pendingProducts: readonly ProductId[];
  /** What the app store is being asked right now. */
  storeRequest: ProductId | 'restore' | null;
};

/** What is not stored, as it is at each start. */
export const AT_START = {
  packs: [],
  justLoggedIds: [],
  reward: null,
  toast: null,
  permission: null,
  hasSchedulingFailed: false,
  pendingProducts: [],
  storeRequest: null,
} satisfies Partial<AppState>;
