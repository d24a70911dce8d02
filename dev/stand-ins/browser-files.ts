import {
  type BackupFiles,
  ExportError,
  type PickedFolder,
} from '@/services/backup-files/backup-files';

declare const showDirectoryPicker: (options: {
  mode: 'readwrite';
}) => Promise<FileSystemDirectoryHandle>;

const urls: string[] = [];

async function pickFolder(): Promise<PickedFolder | null> {
  const folder = await showDirectoryPicker({ mode: 'readwrite' }).catch(
    (error: Error) => {
      if (error.name === 'AbortError') return null;
      throw new ExportError('pickerNotOpened', error);
    }
  );
  if (!folder) return null;
  return {
    async write(name, text) {
      try {
        const file = await folder.getFileHandle(name, { create: true });
        await new Blob([text]).stream().pipeTo(await file.createWritable());
      } catch (error) {
        throw new ExportError('folderNotWritten', error);
      }
    },
  };
}

/** The browser's download stands in for the share sheet, and its file input for the picker. */
export const browserFiles: BackupFiles = {
  async share(name, text) {
    const href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' })
    );
    urls.push(href);
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
  },

  // A browser that can pick a folder plays Android, and any other iOS.
  pickFolder: 'showDirectoryPicker' in globalThis ? pickFolder : undefined,

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? {
                size: file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null
        );
      };
      document.body.append(input);
      input.click();
    }),

  clearCache: () => urls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
