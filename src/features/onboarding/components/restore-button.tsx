import { type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useImport } from '@/features/backup';

export function RestoreButton(): ReactNode {
  const { choose, isBusy, dialog } = useImport();
  return (
    <>
      <Button
        variant="link"
        label="Restore from a backup"
        className="-mb-2"
        busy={isBusy}
        onPress={choose}
      />
      {dialog}
    </>
  );
}
