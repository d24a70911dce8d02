import { Platform } from 'react-native';

import { installModules } from './install-modules';

const IS_IOS = Platform.OS === 'ios';
const HOME = IS_IOS
  ? 'file:///var/mobile/Containers/Data/Application/A1'
  : 'file:///data/user/0/app.daresay.journal';
const CACHE = `${HOME}/${IS_IOS ? 'Library/Caches' : 'cache'}`;
const TREE =
  'content://com.android.externalstorage.documents/tree/primary%3ADocuments';
const IN_TREE = `${TREE}/document/primary%3ADocuments%2F`;

const coded = (code, message) => Object.assign(new Error(message), { code });
const notCreated = (reason) =>
  coded(
    'ERR_UNABLE_TO_CREATE',
    `Unable to create file or directory: ${reason}`
  );
const noSpace = () =>
  coded(
    'ERR_UNEXPECTED',
    IS_IOS
      ? 'You can’t save the file because the volume is out of space.'
      : 'java.io.IOException: write failed: ENOSPC (No space left on device)'
  );

function fileSystemModule(phone) {
  const { disk } = phone;
  const under = (folder) =>
    Array.from(disk.keys()).filter((uri) => uri.startsWith(folder));

  class FileSystemFile {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri)?.length ?? null;
    }
    create({ overwrite = false } = {}) {
      if (this.uri.startsWith('content:')) {
        throw notCreated('File.create does not work with SAF content:// uris');
      }
      if (this.exists && !overwrite) throw notCreated('it already exists');
      if (phone.isReadOnly) throw notCreated('file could not be created');
      disk.set(this.uri, Buffer.alloc(0));
    }
    // Neither platform writes atomically, so a full disk leaves the start of the file.
    write(text) {
      if (!this.exists) this.create();
      const bytes = Buffer.from(text);
      disk.set(this.uri, bytes.subarray(0, phone.freeBytes));
      if (bytes.length > phone.freeBytes) throw noSpace();
    }
    textSync() {
      return disk.get(this.uri).toString();
    }
    async bytes() {
      phone.reads += 1;
      return Uint8Array.from(disk.get(this.uri));
    }
    delete() {
      if (!disk.delete(this.uri)) throw coded('ERR_UNABLE_TO_DELETE', 'Gone');
    }
  }

  /** A folder exists while it holds a file. */
  class FileSystemDirectory {
    constructor(uri) {
      this.uri = uri.replace(/\/?$/, '/');
    }
    validatePath() {}
    get exists() {
      return under(this.uri).length > 0;
    }
    listAsRecords() {
      if (!this.exists) throw coded('ERR_UNEXPECTED', 'No such folder');
      const names = under(this.uri).map(
        (uri) => /[^/]+\/?/.exec(uri.slice(this.uri.length))[0]
      );
      return Array.from(new Set(names), (name) => ({
        uri: this.uri + name,
        isDirectory: name.endsWith('/'),
      }));
    }
    /** As Android's storage provider does it: a name that is taken gets a number. */
    createFile(name) {
      if (phone.isReadOnly) throw notCreated('file could not be created');
      let uri = IN_TREE + name;
      for (let n = 1; disk.has(uri); n++) {
        uri = IN_TREE + name.replace(/\.\w+$/, `%20(${n})$&`);
      }
      disk.set(uri, Buffer.alloc(0));
      return { uri };
    }
    delete() {
      if (!this.exists || this.uri.endsWith('-Inbox/')) {
        throw coded('ERR_UNABLE_TO_DELETE', 'Gone, or owned by the system');
      }
      under(this.uri).forEach((uri) => disk.delete(uri));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    cacheDirectory: `${CACHE}/`,
    documentDirectory: `${HOME}/${IS_IOS ? 'Documents' : 'files'}/`,
    // Android's figure counts space that is reserved for the system.
    get availableDiskSpace() {
      return phone.freeBytes + (IS_IOS ? 0 : 128e6);
    },
    async pickDirectoryAsync() {
      phone.open('folder picker');
      if (!phone.cancels) return { uri: `${TREE}/` };
      throw coded(
        IS_IOS ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED',
        'The file picker was cancelled by the user'
      );
    },
  };
}

const sharingModule = (phone) => ({
  // Both platforms resolve with nothing, whether the person shared or cancelled.
  async shareAsync(uri, { mimeType }) {
    phone.open('share sheet');
    if (!phone.cancels) {
      const text = phone.disk.get(uri).toString();
      phone.shared.push({ name: uri.split('/').pop(), mimeType, text });
    }
    return null;
  },
});

const documentPickerModule = (phone) => ({
  // The file comes as mail and cloud drives give it: of no known type, and with no size.
  async getDocumentAsync({ type, copyToCacheDirectory }) {
    phone.open('document picker');
    if (phone.cancels || !type.includes('*/*')) {
      return { canceled: true, assets: null };
    }
    const bytes = Buffer.from(phone.document);
    let uri = 'content://com.example.drive/document/1';
    if (IS_IOS) {
      uri = `${HOME}/tmp/app.daresay.journal-Inbox/backup`;
      phone.disk.set(uri, bytes);
    }
    if (copyToCacheDirectory) {
      uri = `${CACHE}/DocumentPicker/${phone.opened.length}`;
      phone.disk.set(uri, bytes);
    }
    const mimeType = 'application/octet-stream';
    return { canceled: false, assets: [{ uri, name: 'backup', mimeType }] };
  },
});

const fresh = () => ({
  /** Whether the person backs out of each sheet and picker. */
  cancels: false,
  /** The text of the file that they choose in the document picker. */
  document: '',
  /** Whether the system fails to show a sheet or picker. */
  failsToOpen: false,
  isReadOnly: false,
  freeBytes: 1e9,
  /** Each sheet and picker shown so far. */
  opened: [],
  /** What left by the share sheet, as `{ name, mimeType, text }`. */
  shared: [],
  reads: 0,
});

/**
 * Puts fakes in place of the native side of expo-file-system, expo-sharing and
 * expo-document-picker, whose JavaScript runs as it is. Call it before they load.
 */
export function fakeFileModules() {
  const phone = {
    ...fresh(),
    /** Each file's bytes by its URI. */
    disk: new Map(),
    /** The text of each file in the folder that the person picks, by name. */
    saved: () =>
      Object.fromEntries(
        Array.from(phone.disk)
          .filter(([uri]) => uri.startsWith(IN_TREE))
          .map(([uri, bytes]) => [
            decodeURI(uri.slice(IN_TREE.length)),
            bytes.toString(),
          ])
      ),
    open(view) {
      if (phone.failsToOpen) throw coded('ERR_UNEXPECTED', `No ${view}`);
      phone.opened.push(view);
    },
    reset() {
      Object.assign(phone, fresh()).disk.clear();
    },
  };
  installModules({
    FileSystem: fileSystemModule(phone),
    ExpoSharing: sharingModule(phone),
    ExpoDocumentPicker: documentPickerModule(phone),
  });
  return phone;
}
