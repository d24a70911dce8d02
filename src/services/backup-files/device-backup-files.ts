import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { type BackupFiles } from './backup-files';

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

export const deviceBackupFiles: BackupFiles = {
  // The file stays afterwards: on Android the chosen app may read it once the sheet has closed.
  async share(name, text) {
    const file = new File(Paths.cache, EXPORT_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },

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
