import { type ReactNode, useState } from 'react';

import { useAnnouncement } from '@/components/ui';
import { type BackupReading } from '@/domain/backup/read-backup';
import { useActions } from '@/store/hooks';

import { ImportDialog } from '../components/import-dialog';
import { useBusy } from './use-busy';

type Import = {
  choose: () => Promise<void>;
  /** From the tap until the dialog. */
  isBusy: boolean;
  /** Words for the wait, once a file is chosen. */
  progress: string | undefined;
  dialog: ReactNode;
};

/** Choosing a backup file, and the dialog that follows. */
export function useImport(): Import {
  const { chooseBackup } = useActions();
  const [reading, setReading] = useState<BackupReading | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const checking = useBusy();
  const progress = checking.isBusy ? 'Checking the file…' : undefined;
  useAnnouncement(progress);
  return {
    async choose() {
      setIsBusy(true);
      setReading(await chooseBackup(checking.start));
      checking.stop();
      setIsBusy(false);
    },
    isBusy,
    progress,
    dialog: reading && (
      <ImportDialog reading={reading} onClose={() => setReading(null)} />
    ),
  };
}
