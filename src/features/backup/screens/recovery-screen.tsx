import { type ReactNode, useState } from 'react';

import { Screen, TabTitle } from '@/components/screen';
import { Button, EmptyState, Spread, Text } from '@/components/ui';
import { useActions, useAppState } from '@/store/hooks';

import { CountTable } from '../components/count-table';
import { DeleteAllDialog } from '../components/delete-all-dialog';
import { ExportButton } from '../components/export-button';
import { useImport } from '../hooks/use-import';

function Damaged(): ReactNode {
  const { readableJournal, reopen } = useActions();
  const [readable] = useState(readableJournal);
  const [isStartingAgain, setIsStartingAgain] = useState(false);
  const importing = useImport();
  return (
    <Screen
      footer={
        <ExportButton variant="primary" label="Export what can be read" />
      }
    >
      <TabTitle>{"Your journal didn't open"}</TabTitle>
      <Text>
        Part of it is damaged in both of the copies that Daresay keeps. Nothing
        will be changed until you choose.
      </Text>
      <CountTable columns={{ Readable: readable }} />
      <Text tone="muted">
        Export what can be read first. You can then import that file, or an
        earlier backup, and carry on.
      </Text>
      <Button
        variant="outline"
        label="Import a backup"
        busy={importing.isBusy}
        onPress={importing.choose}
      />
      <Spread>
        <Button variant="link" label="Try opening again" onPress={reopen} />
        <Button
          variant="danger"
          label="Start again"
          onPress={() => setIsStartingAgain(true)}
        />
      </Spread>
      {importing.dialog}
      {isStartingAgain && (
        <DeleteAllDialog onClose={() => setIsStartingAgain(false)} />
      )}
    </Screen>
  );
}

export function RecoveryScreen(): ReactNode {
  if (useAppState((state) => state.status) !== 'newer') return <Damaged />;
  return (
    <Screen>
      <EmptyState
        icon="download"
        title="Please update Daresay"
        body="Your journal was last saved by a newer version. It's safe and untouched, and will open once you update the app."
      />
    </Screen>
  );
}
