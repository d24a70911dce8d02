import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  type BackupFiles,
  ExportError,
  type PickedFolder,
} from './backup-files';

const MIME_TYPE = 'application/json';
const EXPORT_FOLDER = 'backups';
// Where expo-document-picker puts its copy, on both platforms.
const PICKER_FOLDER = 'DocumentPicker';

/**
 * The picker of iOS makes a copy of its own first, in tmp/<bundle id>-Inbox.
 * That folder is the system's, so only what it holds is ours to delete.
 */
function systemPickerCopies(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporary.exists) return [];
  return temporary
    .list()
    .filter((entry) => entry instanceof Directory)
    .filter(({ name }) => name.endsWith('-Inbox'))
    .flatMap((inbox) => inbox.list());
}

/** Half a backup would pass for one until the day it was needed. */
function writeWhole(file: File, text: string): void {
  try {
    file.write(text);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

function writeToCache(name: string, text: string): File {
  const file = new File(Paths.cache, EXPORT_FOLDER, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    writeWhole(file, text);
    return file;
  } catch (error) {
    // Android names the error, but counts reserved space as free. iOS does neither.
    const isFull =
      String(error).includes('ENOSPC') ||
      Paths.availableDiskSpace < new TextEncoder().encode(text).length;
    throw new ExportError(isFull ? 'diskFull' : 'fileNotWritten', error);
  }
}

async function pickFolder(): Promise<PickedFolder | null> {
  const folder = await Directory.pickDirectoryAsync().catch(
    (error: { code?: string }) => {
      if (error.code === 'ERR_PICKER_CANCELLED') return null;
      throw new ExportError('pickerNotOpened', error);
    }
  );
  if (!folder) return null;
  return {
    async write(name, text) {
      try {
        // The system numbers a name that is taken, so no earlier backup is written over.
        writeWhole(folder.createFile(name, MIME_TYPE), text);
      } catch (error) {
        throw new ExportError('folderNotWritten', error);
      }
    },
  };
}

export const deviceBackupFiles: BackupFiles = {
  // The file stays afterwards: on Android the chosen app may read it once the sheet has closed.
  async share(name, text) {
    const { uri } = writeToCache(name, text);
    await shareAsync(uri, { mimeType: MIME_TYPE, UTI: 'public.json' }).catch(
      (error: unknown) => {
        throw new ExportError('sheetNotOpened', error);
      }
    );
  },

  // The sheet of iOS has "Save to Files". Android's only lists other apps.
  pickFolder: Platform.OS === 'android' ? pickFolder : undefined,

  async pick() {
    // Mail and cloud drives often report a JSON file as application/octet-stream.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    // The copy is measured, since an Android provider need not report a size.
    const copy = new File(asset.uri);
    return { size: copy.size, read: () => copy.bytes() };
  },

  clearCache() {
    const copies = [
      new Directory(Paths.cache, EXPORT_FOLDER),
      new Directory(Paths.cache, PICKER_FOLDER),
      ...systemPickerCopies(),
    ];
    for (const copy of copies) {
      if (copy.exists) copy.delete();
    }
  },
};
