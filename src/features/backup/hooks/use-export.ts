import {
  type ExportResult,
  type ExportTarget,
} from '@/store/actions/backup-actions';
import { useActions } from '@/store/hooks';

import { useBusy } from './use-busy';

type Export = { run: () => Promise<ExportResult>; isBusy: boolean };

export function useExport(target: ExportTarget): Export {
  const { exportBackup } = useActions();
  const { isBusy, start, stop } = useBusy();
  return {
    async run() {
      await start();
      const result = await exportBackup(target);
      stop();
      return result;
    },
    isBusy,
  };
}
