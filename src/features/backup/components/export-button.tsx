import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui';
import { useActions } from '@/store/hooks';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & {
  /** A dialog closes on this, so that nothing is replaced on the strength of a backup that failed. */
  onFailure?: () => void;
};

export function ExportButton({ onFailure, ...button }: Props): ReactNode {
  const { exportBackup } = useActions();
  const [isBusy, setIsBusy] = useState(false);

  async function run(): Promise<void> {
    setIsBusy(true);
    const made = await exportBackup();
    setIsBusy(false);
    if (!made) onFailure?.();
  }

  return <Button variant="outline" {...button} busy={isBusy} onPress={run} />;
}
