import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, type IconName, SettingRow } from '@/components/ui';
import { formatDate } from '@/domain/calendar/dates';
import { DeleteAllDialog, useExport, useImport } from '@/features/backup';
import { useActions, useAppState } from '@/store/hooks';

type FileRowProps = {
  icon: IconName;
  label: string;
  detail: string | undefined;
  isBusy: boolean;
  onPress: () => void;
};

function FileRow({ isBusy, ...row }: FileRowProps): ReactNode {
  return (
    <SettingRow
      {...row}
      disabled={isBusy}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.cream} />
        ) : undefined
      }
    />
  );
}

function ShareRow(): ReactNode {
  const { run, isBusy } = useExport('sheet');
  const openedOn = useAppState((state) => state.journal.device.lastExportOn);
  return (
    <FileRow
      icon="upload"
      label="Export backup"
      detail={
        openedOn
          ? `Share sheet last opened on ${formatDate(openedOn, 'full')}. You have a backup only if you saved or sent the file.`
          : 'Daresay keeps your journal only on this phone, and in no cloud backup.'
      }
      isBusy={isBusy}
      onPress={run}
    />
  );
}

function FolderRow(): ReactNode {
  const { run, isBusy } = useExport('folder');
  const savedOn = useAppState((state) => state.journal.device.lastSavedOn);
  return (
    <FileRow
      icon="folder"
      label="Save to a folder"
      detail={
        savedOn
          ? `Last saved on ${formatDate(savedOn, 'full')}. Keep a copy off this phone too.`
          : 'Puts a backup file in a folder that you choose.'
      }
      isBusy={isBusy}
      onPress={run}
    />
  );
}

export function DataRows(): ReactNode {
  const { canSaveToFolder } = useActions();
  const [isDeleting, setIsDeleting] = useState(false);
  const importing = useImport();
  return (
    <>
      <ShareRow />
      {canSaveToFolder && <FolderRow />}
      <FileRow
        icon="download"
        label="Import backup"
        detail={importing.progress}
        isBusy={importing.isBusy}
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
