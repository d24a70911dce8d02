import { createMmkvStorage } from '@/services/storage/mmkv-storage';
import { type Note, type Storage } from '@/services/storage/storage';

import { type Disk, StandInMmkv, type Values } from './mmkv';
import { type World } from './world';

export type { Values };

export type StandInStorage = Storage & {
  disk: Disk;
  /** The file beneath the adapter, with its faults. */
  mmkv(name: string): StandInMmkv;
  everyMmkv(): StandInMmkv[];
};

const NOTE_KEY = 'journal-sequence';

/** The app's own MMKV adapter, over a stand-in for MMKV itself. */
export function standInStorage(values: Values, world: World): StandInStorage {
  const disk: Disk = {
    values,
    freeBytes: Infinity,
    isFull: () => world.getState().isDiskFull,
    onStep() {},
  };
  const files = new Map<string, StandInMmkv>();

  function mmkv(name: string): StandInMmkv {
    if (!files.has(name)) files.set(name, new StandInMmkv(name, disk));
    return files.get(name)!;
  }

  const note: Note = {
    read: () => values.get(NOTE_KEY),
    write(text) {
      disk.onStep();
      if (disk.isFull()) throw new Error('No space left on device');
      values.set(NOTE_KEY, text);
    },
    remove() {
      disk.onStep();
      values.delete(NOTE_KEY);
    },
  };

  return {
    ...createMmkvStorage((options) => mmkv(options.id).open(options), note),
    disk,
    mmkv,
    everyMmkv: () => [...files.values()],
  };
}
