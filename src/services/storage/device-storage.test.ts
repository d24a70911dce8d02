import { createMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './device-storage';

const mockDisk = new Map();

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({
    byteSize: 9,
    getAllKeys: () => ['root', '~0'],
  })),
}));

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: function File(...parts) {
    const path = parts.join('/');
    return {
      get exists() {
        return mockDisk.has(path);
      },
      textSync: () => mockDisk.get(path),
      write: (text) => mockDisk.set(path, text),
      delete: () => mockDisk.delete(path),
      open() {
        if (mockDisk.get(path) === 'locked') throw new Error('Not permitted');
        return { close() {} };
      },
    };
  },
}));

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

it('keeps MMKV away from a file until its checksum can be opened', () => {
  mockDisk.set('documents/mmkv/journal.crc', 'locked');
  const file = createDeviceStorage().open('journal');
  expect(() => file.keys()).toThrow('Storage is unreadable.');
  expect(createMMKV).not.toHaveBeenCalled();

  mockDisk.set('documents/mmkv/journal.crc', '');
  expect(file.keys()).toEqual(['root']);
});

it('keeps the sequence note in the folder that system backups leave out', () => {
  const { sequenceNote } = createDeviceStorage();
  sequenceNote.write('12');
  expect([...mockDisk.keys()]).toEqual(['documents/mmkv/journal-sequence']);
  expect(sequenceNote.read()).toBe('12');

  sequenceNote.remove();
  expect(sequenceNote.read()).toBeUndefined();
});
