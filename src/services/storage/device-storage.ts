import { File, Paths } from 'expo-file-system';
import { type Configuration, createMMKV, type MMKV } from 'react-native-mmkv';

import { createMmkvStorage } from './mmkv-storage';
import { type Note, type Storage, StorageError } from './storage';

/** MMKV's own folder is the one that is kept out of system backups. */
const inMmkvFolder = (name: string): File =>
  new File(Paths.document, 'mmkv', name);

/** MMKV would take a file whose checksum it cannot open for empty, and write over it. */
function createIfReadable(configuration: Configuration): MMKV {
  const checksum = inMmkvFolder(`${configuration.id}.crc`);
  try {
    if (checksum.exists) checksum.open().close();
  } catch {
    throw new StorageError('unreadable');
  }
  return createMMKV(configuration);
}

const noteIn = (file: File): Note => ({
  read: () => (file.exists ? file.textSync() : undefined),
  write: (text) => file.write(text),
  remove() {
    if (file.exists) file.delete();
  },
});

export const createDeviceStorage = (): Storage =>
  createMmkvStorage(createIfReadable, noteIn(inMmkvFolder('journal-sequence')));
