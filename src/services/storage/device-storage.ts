import { createMMKV, type MMKV } from 'react-native-mmkv';

import { type Storage } from './storage';

// The largest memory page that iOS or Android uses.
const PAGE_BYTES = 16 * 1024;
const BLANK_KEY = '~blank';

/**
 * `deleteMMKV` is not safe on a file that has been opened. It frees the native
 * instance, while the listeners that `createMMKV` adds, which cannot be removed,
 * call that instance on the next foreground or memory warning.
 *
 * `clearAll` keeps the instance and cuts the file down to one memory page, but
 * leaves the old text in that page. The next value is written from the top of
 * the file, so a page of zeros covers it. That write also throws where the file
 * cannot be changed, which `clearAll` passes over in silence.
 */
function wipe(file: MMKV): void {
  file.clearAll();
  file.set(BLANK_KEY, '\0'.repeat(PAGE_BYTES));
  file.clearAll();
  if (file.getAllKeys().length > 0) {
    throw new Error(`Could not empty "${file.id}".`);
  }
}

export function createDeviceStorage(): Storage {
  return {
    open(id, options) {
      const recoveryStrategy = options?.emptyIfDamaged
        ? 'discard-on-error'
        : 'recover-on-error';
      let instance: MMKV | undefined;
      const file = (): MMKV =>
        (instance ??= createMMKV({ id, recoveryStrategy }));
      return {
        get: (key) => file().getString(key),
        set: (key, value) => file().set(key, value),
        remove: (key) => void file().remove(key),
        // A kill in the middle of a wipe leaves the blank behind.
        keys: () =>
          file()
            .getAllKeys()
            .filter((key) => key !== BLANK_KEY),
        destroy: () => wipe(file()),
      };
    },
  };
}
