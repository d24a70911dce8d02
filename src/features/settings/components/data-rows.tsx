import { type ReactNode, useState } from 'react';

import { SettingRow } from '@/components/ui';
import { formatDate } from '@/domain/calendar/dates';
import { DeleteAllDialog, useExport, useImport } from '@/features/backup';
import { useAppState } from '@/store/hooks';

export function DataRows(): ReactNode {
  const exporting = useExport();
  const lastExportOn = useAppState(
    (state) => state.journal.device.lastExportOn
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const importing = useImport();
  return (
    <>
      <SettingRow
        icon="upload"
        label="Export backup"
        detail={
          lastExportOn
            ? `Backup file last made on ${formatDate(lastExportOn, 'full')}. It is safe only if you saved it off this phone.`
            : 'Your journal is only on this phone, and in no cloud backup.'
        }
        disabled={exporting.isBusy}
        onPress={exporting.run}
      />
      <SettingRow
        icon="download"
        label="Import backup"
        detail={importing.isBusy ? 'Opening the file…' : undefined}
        disabled={importing.isBusy}
        onPress={importing.choose}
      />
      <SettingRow
        icon="trash-2"
        tone="feared"
        label="Delete all data"
        onPress={() => setIsDeleting(true)}
      />
      {importing.dialog}
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </>
  );
}
