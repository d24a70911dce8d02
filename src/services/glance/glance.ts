import { type Snapshot } from '@/domain/glance/snapshot';

/** One file that native code wrote. Its text should be an inbox record in JSON. */
export type InboxFile = { name: string; text: string };

export type WatchStatus = 'unsupported' | 'unpaired' | 'notInstalled' | 'ready';

export interface Glance {
  /** Brings every surface in line with the snapshot. Safe to repeat. */
  publish(snapshot: Snapshot): Promise<void>;
  readInbox(): Promise<InboxFile[]>;
  /** Removes a file whose record is saved. */
  acknowledge(name: string): Promise<void>;
  /** Moves a malformed file to where it is not read again. */
  setAside(name: string): Promise<void>;
  /** Removes every file, those set aside too. */
  clearInbox(): Promise<void>;
  /** Tells when a file arrives while the app runs. */
  onInbox(listener: () => void): () => void;
  getWatchStatus(): Promise<WatchStatus>;
}
