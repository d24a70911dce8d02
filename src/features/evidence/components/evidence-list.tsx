import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { goToToday, ListScreen } from '@/components/screen';
import { Button, EmptyState, Filter, optionsOf } from '@/components/ui';
import { ALL_EVIDENCE, evidenceTally, matches } from '@/domain/evidence/tally';
import { OUTCOMES, STATS } from '@/domain/journal/model';
import { OUTCOME_LABELS, STAT_LABELS } from '@/domain/words/labels';
import { useJournal } from '@/store/hooks';

import { useNewestRows } from '../hooks/use-newest-rows';
import { AttemptRow } from './attempt-row';
import { EvidenceSummary } from './evidence-summary';

export function EvidenceList({ header }: { header: ReactNode }): ReactNode {
  const journal = useJournal();
  const [filter, setFilter] = useState(ALL_EVIDENCE);
  const test = useMemo(() => matches(filter), [filter]);
  const rows = useNewestRows(journal.attempts, test);
  const hasAttempts = journal.attempts.size > 0;

  const empty = hasAttempts ? (
    <EmptyState
      icon="filter"
      title="No attempts match"
      body="Nothing you've logged fits these filters."
    >
      <Button
        variant="outline"
        label="Clear filters"
        onPress={() => setFilter(ALL_EVIDENCE)}
      />
    </EmptyState>
  ) : (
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
  );

  return (
    <ListScreen {...rows} Row={AttemptRow} empty={empty}>
      {header}
      {rows.items.length > 0 && (
        <EvidenceSummary tally={evidenceTally(journal, filter)} />
      )}
      {hasAttempts && (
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
      )}
    </ListScreen>
  );
}
