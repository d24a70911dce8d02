import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { ListScreen } from '@/components/screen';
import { Button, EmptyState } from '@/components/ui';
import { EntryRow } from '@/features/journal';
import { useAppState } from '@/store/hooks';

import { useNewestRows } from '../hooks/use-newest-rows';

const everyEntry = (): boolean => true;

export function JournalList({ header }: { header: ReactNode }): ReactNode {
  const entries = useAppState((state) => state.journal.journalEntries);
  return (
    <ListScreen
      {...useNewestRows(entries, everyEntry)}
      Row={EntryRow}
      empty={
        <EmptyState
          icon="feather"
          title="Room for your own words"
          body="Write what you learned or how you felt, whenever you like. It stays on this phone."
        />
      }
      footer={
        <Button
          icon="edit-3"
          label="Write an entry"
          onPress={() => router.navigate('/journal/new')}
        />
      }
    >
      {header}
    </ListScreen>
  );
}
