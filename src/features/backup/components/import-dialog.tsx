import { type ReactNode, useState } from 'react';

import { Button, Dialog, Text } from '@/components/ui';
import { type Backup, type BackupReading } from '@/domain/backup/read-backup';
import { dateOf, formatDate } from '@/domain/calendar/dates';
import {
  useActions,
  useAppState,
  useAppStore,
  useJournal,
  useWallClock,
} from '@/store/hooks';

import { CountTable } from './count-table';
import { ExportButton } from './export-button';

type ConfirmProps = { backup: Backup; onClose: () => void };

function ConfirmImport({ backup, onClose }: ConfirmProps): ReactNode {
  const { importBackup, readable } = useActions();
  const { drafts } = useAppStore();
  const [draftCount] = useState(() => drafts.keys().length);
  const clock = useWallClock();
  const journal = useJournal();
  const isOpen = useAppState((state) => state.status === 'open');
  const hasNothingToLose = !journal.settings.onboarded && isOpen;
  // Reading a damaged journal validates every row of both copies.
  const [rescued] = useState(readable);
  const onPhone = isOpen ? journal : rescued.journal;

  function confirm(): void {
    onClose();
    importBackup(backup);
  }

  return (
    <Dialog
      title="Use this backup?"
      onClose={onClose}
      action={<Button label="Replace my data" onPress={confirm} />}
    >
      <Text tone="muted">
        {`It was made on ${formatDate(dateOf(backup.exportedAt, clock), 'full')}, and takes the place of everything in the app now.`}
        {draftCount === 1 && ' Your unfinished draft goes too.'}
        {draftCount > 1 && ` Your ${draftCount} unfinished drafts go too.`}
      </Text>
      <CountTable columns={{ 'This phone': onPhone, Backup: backup.tables }} />
      {!hasNothingToLose && (
        <ExportButton label="Export first" onFailure={onClose} />
      )}
    </Dialog>
  );
}

type Props = { reading: BackupReading; onClose: () => void };

export function ImportDialog({ reading, onClose }: Props): ReactNode {
  if (reading.status !== 'valid') {
    const [title, cause] =
      reading.status === 'newer'
        ? [
            'Update Daresay to open this backup',
            'It was made by a newer version of the app.',
          ]
        : ["This file isn't a valid backup", reading.cause];
    return (
      <Dialog title={title} closeLabel="Close" onClose={onClose}>
        <Text>{cause}</Text>
        <Text tone="muted">Nothing on this phone has changed.</Text>
      </Dialog>
    );
  }

  return <ConfirmImport backup={reading.backup} onClose={onClose} />;
}
