import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { goToToday, ListScreen } from '@/components/screen';
import {
  Button,
  EmptyState,
  Filter,
  optionsOf,
  SearchField,
} from '@/components/ui';
import { searchLog } from '@/domain/evidence/search';
import { ALL_EVIDENCE, evidenceTally, matches } from '@/domain/evidence/tally';
import { OUTCOMES, STATS } from '@/domain/journal/model';
import { wordsOf } from '@/domain/words/fold';
import { OUTCOME_LABELS, STAT_LABELS } from '@/domain/words/labels';
import { useJournal } from '@/store/hooks';

import { useNewestRows } from '../hooks/use-newest-rows';
import { useSearch } from '../hooks/use-search';
import { AttemptRow } from './attempt-row';
import { EvidenceSummary } from './evidence-summary';
import { SearchCount } from './search-count';

type Props = { header: ReactNode };

function Attempts({ header }: Props): ReactNode {
  const journal = useJournal();
  const [filter, setFilter] = useState(ALL_EVIDENCE);
  const [query, setQuery] = useState('');
  const found = useSearch(
    useMemo(() => {
      const words = wordsOf(query);
      return words.length > 0 ? () => searchLog(journal, words, filter) : null;
    }, [journal, query, filter])
  );
  const rows = useNewestRows({
    table: journal.attempts,
    test: useMemo(() => matches(filter), [filter]),
    found: found?.rows,
  });
  const tally = found ? found.total : evidenceTally(journal, filter);
  const isFiltered = filter.stat !== null || filter.outcome !== null;
  const narrowedBy = [found && 'search', isFiltered && 'filters'];

  // The summary does not shrink during a search, or the field below it would jump with each key.
  const summaryHeight = useRef(0);
  const [heldHeight, setHeldHeight] = useState(0);
  function search(text: string): void {
    setQuery(text);
    setHeldHeight(text === '' ? 0 : summaryHeight.current);
  }

  return (
    <ListScreen {...rows} Row={AttemptRow} rowsInView={3}>
      {header}
      <EvidenceSummary
        tally={tally}
        isSearch={found !== null}
        minHeight={heldHeight}
        onHeight={(height) => {
          summaryHeight.current = height;
        }}
      />
      <SearchField label="Search your log" value={query} onChange={search} />
      <View className="flex-row flex-wrap gap-2">
        <Filter
          label="Stat"
          all="All stats"
          options={optionsOf(STATS, STAT_LABELS)}
          value={filter.stat}
          onChange={(stat) => setFilter({ ...filter, stat })}
        />
        <Filter
          label="Outcome"
          all="All outcomes"
          options={optionsOf(OUTCOMES, OUTCOME_LABELS)}
          value={filter.outcome}
          onChange={(outcome) => setFilter({ ...filter, outcome })}
        />
      </View>
      {found && (
        <SearchCount count={tally?.attempts} one="attempt" many="attempts" />
      )}
      {tally?.attempts === 0 && (
        <Button
          variant="outline"
          label={`Clear ${narrowedBy.filter(Boolean).join(' and ')}`}
          onPress={() => {
            search('');
            setFilter(ALL_EVIDENCE);
          }}
        />
      )}
    </ListScreen>
  );
}

export function EvidenceList({ header }: Props): ReactNode {
  if (useJournal().attempts.last) return <Attempts header={header} />;
  return (
    <ListScreen items={[]} Row={AttemptRow}>
      {header}
      <EmptyState
        icon="book-open"
        title="Your evidence starts with your first attempt."
        body="What you feared will sit here, beside what really happened."
      >
        <Button
          variant="outline"
          label="See today's quests"
          onPress={goToToday}
        />
      </EmptyState>
    </ListScreen>
  );
}
