import { fakeFileModules } from '@test/native/file-modules';
import { Platform } from 'react-native';

const phone = fakeFileModules();
const { Paths } = jest.requireActual('expo-file-system');
const { deviceBackupFiles: files } = jest.requireActual(
  './device-backup-files'
);

beforeEach(phone.reset);

describe('sharing', () => {
  it('opens the sheet on the written file, also under a name used before', async () => {
    await files.share('daresay.json', 'morning');
    await files.share('daresay.json', 'evening');

    expect(phone.shared).toEqual([
      { name: 'daresay.json', mimeType: 'application/json', text: 'morning' },
      { name: 'daresay.json', mimeType: 'application/json', text: 'evening' },
    ]);
    expect(phone.disk.size).toBe(1);
  });

  it.each([
    [{ freeBytes: 5 }, 'diskFull'],
    [{ isReadOnly: true }, 'fileNotWritten'],
  ])('with %j fails as %s, with no sheet and no file', async (state, fault) => {
    Object.assign(phone, state);

    await expect(files.share('daresay.json', '🙂🙂')).rejects.toMatchObject({
      fault,
    });
    expect([phone.opened, phone.disk.size]).toEqual([[], 0]);
  });

  it('tells a sheet that did not open from a file that was not written', async () => {
    phone.failsToOpen = true;
    await expect(files.share('daresay.json', '{}')).rejects.toMatchObject({
      fault: 'sheetNotOpened',
    });
  });
});

it('picks folders on Android alone', () => {
  expect(files.pickFolder !== undefined).toBe(Platform.OS === 'android');
});

describe('picking a file', () => {
  it('takes an application/octet-stream file, and knows its size before reading it', async () => {
    phone.document = '\uFEFF{}';

    const file = await files.pick();

    expect([file.size, phone.reads]).toEqual([5, 0]);
    expect([...(await file.read())]).toEqual([0xef, 0xbb, 0xbf, 0x7b, 0x7d]);
  });

  it('gives null on cancel', async () => {
    phone.cancels = true;
    expect(await files.pick()).toBeNull();
  });
});

describe('clearing the cache', () => {
  it('removes exported files and picker copies, and nothing else', async () => {
    const others = [
      Paths.join(Paths.cache, 'font.ttf'),
      Paths.join(Paths.document, '../tmp/other/file'),
      Paths.join(Paths.document, 'mmkv/journal'),
    ];
    others.forEach((uri) => phone.disk.set(uri, Buffer.alloc(0)));
    await files.share('monday.json', 'a fear');
    await files.share('tuesday.json', 'a fear');
    phone.document = 'a fear';
    await files.pick();

    files.clearCache();

    expect([...phone.disk.keys()]).toEqual(others);
  });

  it('does not throw when nothing was shared or picked', () => {
    expect(() => files.clearCache()).not.toThrow();
  });
});
