import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { ListScreen } from '@/components/screen';
import { Button, EmptyState, SearchField } from '@/components/ui';
import { searchJournal } from '@/domain/evidence/search';
import { wordsOf } from '@/domain/words/fold';
import { EntryRow } from '@/features/journal';
import { useJournal } from '@/store/hooks';

import { useNewestRows } from '../hooks/use-newest-rows';
import { useSearch } from '../hooks/use-search';
import { SearchCount } from './search-count';

const everyEntry = (): boolean => true;

export function JournalList({ header }: { header: ReactNode }): ReactNode {
  const journal = useJournal();
  const [query, setQuery] = useState('');
  const found = useSearch(
    useMemo(() => {
      const words = wordsOf(query);
      return words.length > 0 ? () => searchJournal(journal, words) : null;
    }, [journal, query])
  );
  const rows = useNewestRows({
    table: journal.journalEntries,
    test: everyEntry,
    found: found?.rows,
  });

  const empty = found ? (
    found.total === 0 && (
      <EmptyState
        icon="search"
        title="No entries match"
        body="Try fewer words, or different ones."
      >
        <Button
          variant="outline"
          label="Clear search"
          onPress={() => setQuery('')}
        />
      </EmptyState>
    )
  ) : (
    <EmptyState
      icon="feather"
      title="Room for your own words"
      body="Write what you learned or how you felt, whenever you like. It stays on this phone."
    />
  );

  return (
    <ListScreen
      {...rows}
      Row={EntryRow}
      rowsInView={5}
      empty={empty}
      footer={
        <Button
          icon="edit-3"
          label="Write an entry"
          onPress={() => {
            // A search would hide the new entry.
            setQuery('');
            router.navigate('/journal/new');
          }}
        />
      }
    >
      {header}
      {(rows.items.length > 0 || found) && (
        <SearchField
          label="Search your journal"
          value={query}
          onChange={setQuery}
        />
      )}
      {found && <SearchCount count={found.total} one="entry" many="entries" />}
    </ListScreen>
  );
}
