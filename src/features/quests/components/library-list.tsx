import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ListScreen } from '@/components/screen';
import {
  Button,
  EmptyState,
  Filter,
  optionsOf,
  SearchField,
} from '@/components/ui';
import { CATEGORIES, DIFFICULTIES, STATS } from '@/domain/journal/model';
import { searchLibrary, WHOLE_LIBRARY } from '@/domain/quests/library';
import { CATEGORY_LABELS, STAT_LABELS } from '@/domain/words/labels';
import { useAppState } from '@/store/hooks';

import { QuestRow } from './quest-row';

export function LibraryList({ header }: { header: ReactNode }): ReactNode {
  const own = useAppState((state) => state.journal.quests);
  const packs = useAppState((state) => state.packs);
  const [filter, setFilter] = useState(WHOLE_LIBRARY);
  const quests = useMemo(
    () => searchLibrary({ journal: { quests: own }, packs }, filter),
    [own, packs, filter]
  );
  return (
    <ListScreen
      items={quests}
      Row={QuestRow}
      empty={
        <EmptyState
          icon="search"
          title="No quests match"
          body="Try other words or fewer filters, or write your own quest under Mine."
        >
          <Button
            variant="outline"
            label="Clear search and filters"
            onPress={() => setFilter(WHOLE_LIBRARY)}
          />
        </EmptyState>
      }
    >
      {header}
      <SearchField
        label="Search quests"
        value={filter.search}
        onChange={(search) => setFilter({ ...filter, search })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Filter
          compact
          label="Category"
          all="All categories"
          options={optionsOf(CATEGORIES, CATEGORY_LABELS)}
          value={filter.category}
          onChange={(category) => setFilter({ ...filter, category })}
        />
        <Filter
          compact
          label="Stat"
          all="All stats"
          options={optionsOf(STATS, STAT_LABELS)}
          value={filter.stat}
          onChange={(stat) => setFilter({ ...filter, stat })}
        />
        <Filter
          compact
          label="Difficulty"
          all="Any difficulty"
          options={DIFFICULTIES.map((value) => ({
            value,
            label: `Difficulty ${value}`,
          }))}
          value={filter.difficulty}
          onChange={(difficulty) => setFilter({ ...filter, difficulty })}
        />
      </View>
    </ListScreen>
  );
}
