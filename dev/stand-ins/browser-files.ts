import { type BackupFiles } from '@/services/backup-files/backup-files';

const urls: string[] = [];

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
