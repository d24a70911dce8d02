import { type ReactNode, useState } from 'react';

import { Screen, TabTitle } from '@/components/screen';
import { Button, EmptyState, Spread, Text } from '@/components/ui';
import { describeMissing } from '@/domain/backup/missing-rows';
import { useActions, useAppState } from '@/store/hooks';

import { CountTable } from '../components/count-table';
import { DeleteAllDialog } from '../components/delete-all-dialog';
import { ExportButton } from '../components/export-button';
import { useImport } from '../hooks/use-import';

function StartAgain(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label="Start again"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteAllDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}

function Damaged(): ReactNode {
  const { readable, reopen } = useActions();
  const [{ journal, missing = {} }, setRescued] = useState(readable);
  const importing = useImport();

  function tryAgain(): void {
    reopen();
    setRescued(readable());
  }

  return (
    <Screen
      footer={
        <ExportButton variant="primary" label="Export what can be read" />
      }
    >
      <TabTitle>{"Your journal didn't open"}</TabTitle>
      <Text>
        Neither of the two copies that Daresay keeps has all of it. Nothing will
        be changed until you choose.
      </Text>
      <CountTable columns={{ Readable: journal }} />
      <Text variant="label">{describeMissing(missing)}</Text>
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
        <Button variant="link" label="Try again" onPress={tryAgain} />
        <StartAgain />
      </Spread>
      {importing.dialog}
    </Screen>
  );
}

function Unreadable(): ReactNode {
  const { reopen } = useActions();
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={reopen} />
          <StartAgain />
        </>
      }
    >
      <EmptyState
        icon="life-buoy"
        title="Daresay can't read its files"
        body="Nothing has been changed. If trying again doesn't help, check that your phone has some free space, or restart it."
      />
    </Screen>
  );
}

function Newer(): ReactNode {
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

export function RecoveryScreen(): ReactNode {
  const status = useAppState((state) => state.status);
  if (status === 'open') return null;
  if (status === 'newer') return <Newer />;
  return status === 'unreadable' ? <Unreadable /> : <Damaged />;
}
