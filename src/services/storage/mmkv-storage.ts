import type { Configuration } from 'react-native-mmkv';

import { type Mmkv, MmkvFile } from './mmkv-file';
import { type KeyValues, type Note, type Storage } from './storage';

export function createMmkvStorage(
  createMmkv: (configuration: Configuration) => Mmkv,
  sequenceNote: Note
): Storage {
  const files = new Map<string, KeyValues>();
  return {
    open(id, options) {
      const recoveryStrategy = options?.emptyIfDamaged
        ? 'discard-on-error'
        : 'recover-on-error';
      const file = new MmkvFile(() => createMmkv({ id, recoveryStrategy }));
      files.set(id, file);
      return file;
    },
    openFiles: () => [...files.values()],
    sequenceNote,
  };
}
