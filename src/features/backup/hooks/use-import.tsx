import { type ReactNode, useState } from 'react';

import { type BackupReading } from '@/domain/backup/read-backup';
import { useActions } from '@/store/hooks';

import { ImportDialog } from '../components/import-dialog';

type Import = {
  choose: () => Promise<void>;
  isBusy: boolean;
  dialog: ReactNode;
};

/** Choosing a backup file, and the dialog that follows. */
export function useImport(): Import {
  const { chooseBackup } = useActions();
  const [reading, setReading] = useState<BackupReading | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  return {
    async choose() {
      setIsBusy(true);
      setReading(await chooseBackup());
      setIsBusy(false);
    },
    isBusy,
    dialog: reading && (
      <ImportDialog reading={reading} onClose={() => setReading(null)} />
    ),
  };
}
