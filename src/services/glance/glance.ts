/** All that leaves the app for the watch, widgets, live activity and shortcuts. */
export type Snapshot = {
  quest: { id: string; title: string; difficulty: number } | null;
  stampCount: number;
  /** YYYY-MM-DD. A surface compares it with its own date, so "stamped today" ends at midnight. */
  lastStampDate: string | null;
  /** The instant at which the live activity ends, or null when there should be none. */
  liveUntil: string | null;
};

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
