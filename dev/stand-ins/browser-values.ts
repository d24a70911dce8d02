import { del, entries, set } from 'idb-keyval';

import { type Values } from './storage';

// localStorage holds about five million characters. A sample or an import may
// take only a part, so that the ordinary saves after it still find room.
const LOCAL_BUDGET = 4_500_000;
const BURST_BUDGET = 1_000_000;

type BrowserValues = Values & {
  /** Takes no more changes, and waits until those made are on disk. */
  close(): Promise<void>;
};

/**
 * Values go to localStorage, which like MMKV has them by the time `set` returns.
 * What a large journal cannot fit there is held in memory and follows to IndexedDB.
 */
export async function openBrowserValues(): Promise<BrowserValues> {
  const overflow = new Map(await entries<string, string>());
  const localLength = (key: string): number =>
    localStorage.getItem(key)?.length ?? 0;
  let used = Object.keys(localStorage).reduce(
    (sum, key) => sum + localLength(key),
    0
  );
  let written: Promise<void> = Promise.resolve();
  let burst = 0;
  let isClosed = false;

  function remove(key: string): void {
    if (isClosed) return;
    used -= localLength(key);
    localStorage.removeItem(key);
    if (overflow.delete(key)) written = del(key);
  }

  return {
    get: (key) => localStorage.getItem(key) ?? overflow.get(key),
    set(key, value) {
      if (isClosed) return;
      burst += value.length;
      queueMicrotask(() => (burst = 0));
      if (burst <= BURST_BUDGET && used + value.length <= LOCAL_BUDGET) {
        const growth = value.length - localLength(key);
        localStorage.setItem(key, value);
        used += growth;
        if (overflow.delete(key)) written = del(key);
      } else {
        remove(key);
        overflow.set(key, value);
        written = set(key, value);
      }
    },
    delete: remove,
    keys: () => [...Object.keys(localStorage), ...overflow.keys()],
    close() {
      isClosed = true;
      return written;
    },
  };
}
