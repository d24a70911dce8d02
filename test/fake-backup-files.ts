/** Keeps what is shared, and picks what a test has put there. */
export function fakeBackupFiles() {
  const files = { shared: [], picked: null };
  const backupFiles = {
    share: async (_, text) => void files.shared.push(text),
    pick: async () => files.picked,
    clearCache: () => void files.shared.splice(0),
  };
  return { files, backupFiles };
}
