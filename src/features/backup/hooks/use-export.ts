import { useState } from 'react';

import { useActions } from '@/store/hooks';

type Export = { run: () => Promise<void>; isBusy: boolean };

export function useExport(onFailure?: () => void): Export {
  const { exportBackup } = useActions();
  const [isBusy, setIsBusy] = useState(false);
  return {
    async run() {
      setIsBusy(true);
      const made = await exportBackup();
      setIsBusy(false);
      if (!made) onFailure?.();
    },
    isBusy,
  };
}
