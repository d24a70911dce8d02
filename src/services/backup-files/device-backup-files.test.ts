import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFiles } from './device-backup-files';

/** Each file's text by its path. A folder exists while it holds a file. */
const mockDisk = new Map<string, string>();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts
        .map((part) => (typeof part === 'string' ? part : part.uri))
        .join('/');
    }
    get name() {
      return this.uri.split('/').pop();
    }
  }

  class Directory extends Entry {
    get paths() {
      return Array.from(mockDisk.keys()).filter((path) =>
        path.startsWith(`${this.uri}/`)
      );
    }
    get exists() {
      return this.paths.length > 0;
    }
    get parentDirectory() {
      return new Directory(this.uri.replace(/\/[^/]+$/, ''));
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      return this.paths.map((path) => {
        const [, name, inner] = path.slice(this.uri.length).split('/');
        return inner ? new Directory(this, name!) : new MockFile(path);
      });
    }
    delete() {
      if (!this.exists) throw new Error('No such folder');
      if (this.uri.endsWith('-Inbox')) throw new Error('Owned by the system');
      this.paths.forEach((path) => mockDisk.delete(path));
    }
  }

  class MockFile extends Entry {
    get exists() {
      return mockDisk.has(this.uri);
    }
    delete() {
      mockDisk.delete(this.uri);
    }
    get size() {
      return Buffer.byteLength(mockDisk.get(this.uri)!);
    }
    create({ overwrite = false } = {}) {
      if (mockDisk.has(this.uri) && !overwrite) throw new Error('File exists');
      mockDisk.set(this.uri, '');
    }
    write(text: string) {
      mockDisk.set(this.uri, text);
    }
    async bytes() {
      return Uint8Array.from(Buffer.from(mockDisk.get(this.uri)!));
    }
  }

  return {
    Directory,
    File: MockFile,
    Paths: {
      cache: new Directory('app/Caches'),
      document: new Directory('app/Documents'),
    },
  };
});

/** The person picks a file that has no known type and no reported size. */
function offerFile(text: string) {
  jest
    .mocked(getDocumentAsync)
    .mockImplementation(async ({ type, copyToCacheDirectory }) => {
      if (type !== '*/*') return { canceled: true, assets: null };
      const uri = 'app/Caches/DocumentPicker/copy';
      mockDisk.set('app/tmp/app.daresay.journal-Inbox/backup', text);
      if (copyToCacheDirectory) mockDisk.set(uri, text);
      return {
        canceled: false,
        assets: [{ uri, mimeType: 'application/octet-stream' }],
      };
    });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  mockDisk.clear();
});

describe('sharing', () => {
  it('opens the sheet on the written file, also under a name used before', async () => {
    const shared: unknown[] = [];
    jest
      .mocked(shareAsync)
      .mockImplementation(
        async (uri: string) => void shared.push(mockDisk.get(uri))
      );

    await deviceBackupFiles.share('daresay.json', 'morning');
    await deviceBackupFiles.share('daresay.json', 'evening');

    expect(shared).toEqual(['morning', 'evening']);
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^app\/Caches\/.*daresay\.json$/),
      expect.objectContaining({ mimeType: 'application/json' })
    );
    expect([...mockDisk.values()]).toEqual(['evening']);
  });

  it('rejects, and opens no sheet, when the disk is full', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });

    await expect(deviceBackupFiles.share('daresay.json', '{}')).rejects.toThrow(
      'No space left'
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  it('takes an application/octet-stream file, and knows its size before reading it', async () => {
    const bytes = jest.spyOn(File.prototype, 'bytes');
    offerFile('\uFEFF{}');

    const file = await deviceBackupFiles.pick();

    expect(file?.size).toBe(5);
    expect(bytes).not.toHaveBeenCalled();
    expect([...(await file!.read())]).toEqual([0xef, 0xbb, 0xbf, 0x7b, 0x7d]);
  });

  it('gives null on cancel', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceBackupFiles.pick()).toBeNull();
  });
});

describe('clearing the cache', () => {
  it('removes exported files and picker copies, and nothing else', async () => {
    const others = [
      'app/Caches/font.ttf',
      'app/tmp/other/file',
      'app/Documents/mmkv/journal',
    ];
    others.forEach((path) => mockDisk.set(path, ''));
    await deviceBackupFiles.share('monday.json', 'a fear');
    await deviceBackupFiles.share('tuesday.json', 'a fear');
    offerFile('a fear');
    await deviceBackupFiles.pick();

    deviceBackupFiles.clearCache();

    expect([...mockDisk.keys()]).toEqual(others);
  });

  it('does not throw when nothing was shared or picked', () => {
    expect(() => deviceBackupFiles.clearCache()).not.toThrow();
  });
});
