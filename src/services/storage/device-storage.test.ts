import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './device-storage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
}));

/** A file as MMKV keeps it: a log whose first page outlives `clearAll`. */
class FakeFile {
  bytes = '';
  private end = 0;
  private values = new Map<string, string>();

  getString = (key: string) => this.values.get(key);
  getAllKeys = () => [...this.values.keys()];
  remove = (key: string) => this.values.delete(key);

  set(key: string, value: string) {
    const entry = key + value;
    this.bytes =
      this.bytes.slice(0, this.end) +
      entry +
      this.bytes.slice(this.end + entry.length);
    this.end += entry.length;
    this.values.set(key, value);
  }

  clearAll() {
    this.bytes = this.bytes.slice(0, 16_384);
    this.end = 0;
    this.values.clear();
  }
}

function setUp() {
  const files = { journal: new FakeFile(), purchases: new FakeFile() };
  jest.resetAllMocks();
  jest
    .mocked(createMMKV)
    .mockImplementation(({ id }: { id: keyof typeof files }) => files[id]);
  const storage = createDeviceStorage();
  return { file: files.journal, journal: storage.open('journal'), storage };
}

it('stores, lists and removes values', () => {
  const { journal } = setUp();
  journal.set('root', 'one');
  journal.set('page', 'two');
  journal.remove('root');

  expect(journal.keys()).toEqual(['page']);
  expect(journal.get('page')).toBe('two');
  expect(journal.get('root')).toBeUndefined();
});

it('asks MMKV to salvage a damaged file', () => {
  setUp().journal.keys();
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'journal',
    recoveryStrategy: 'recover-on-error',
  });
});

it('asks MMKV to empty a damaged file that must be right or nothing', () => {
  setUp().storage.open('journal', { emptyIfDamaged: true }).keys();
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'journal',
    recoveryStrategy: 'discard-on-error',
  });
});

describe('destroy', () => {
  it.each([1, 10_000])(
    'leaves none of %i fears from an earlier launch in the file',
    (count) => {
      const { file, journal } = setUp();
      file.set('page', 'fear'.repeat(count));

      journal.destroy();

      expect(file.bytes).not.toContain('fear');
      expect(file.getAllKeys()).toEqual([]);
    }
  );

  it("keeps the instance that MMKV's listeners hold, and goes on using it", () => {
    const { journal } = setUp();
    journal.set('old', 'fear');

    journal.destroy();
    journal.set('new', 'start');

    expect(deleteMMKV).not.toHaveBeenCalled();
    expect(createMMKV).toHaveBeenCalledTimes(1);
    expect(journal.keys()).toEqual(['new']);
  });

  it('leaves other files alone', () => {
    const { journal, storage } = setUp();
    storage.open('purchases').set('bundle', 'owned');

    journal.destroy();

    expect(storage.open('purchases').get('bundle')).toBe('owned');
  });

  it('throws when the keys stay', () => {
    const { file, journal } = setUp();
    journal.set('page', 'fear');
    file.clearAll = () => {};

    expect(() => journal.destroy()).toThrow('Could not empty');
  });

  it('throws when the text cannot be covered, and covers it on the next try', () => {
    const { file, journal } = setUp();
    journal.set('page', 'fear');
    jest.spyOn(file, 'set').mockImplementationOnce(() => {
      throw new Error('No space left');
    });

    expect(() => journal.destroy()).toThrow('No space left');

    journal.destroy();
    expect(file.bytes).not.toContain('fear');
  });

  it('leaves a file that reads as empty when killed before its last step', () => {
    const { file, journal } = setUp();
    journal.set('page', 'fear');
    const clearAll = file.clearAll.bind(file);
    jest
      .spyOn(file, 'clearAll')
      .mockImplementationOnce(clearAll)
      .mockImplementationOnce(() => {
        throw new Error('Killed');
      });

    expect(() => journal.destroy()).toThrow('Killed');
    expect(createDeviceStorage().open('journal').keys()).toEqual([]);
  });
});
