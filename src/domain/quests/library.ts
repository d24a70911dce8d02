import { type Journal, type JournalState } from '../journal/journal';
import {
  type Category,
  DIFFICULTIES,
  type Difficulty,
  type Quest,
  type Stat,
} from '../journal/model';
import { memoize } from '../journal/summarise';
import { BUNDLED_QUESTS, ownQuests } from './catalog';
import { indexQuests } from './library-index';
import { parseQuery } from './library-query';
import { rankQuests } from './library-rank';

export type LibraryFilter = {
  search: string;
  category: Category | null;
  stat: Stat | null;
  difficulty: Difficulty | null;
};

export const WHOLE_LIBRARY: LibraryFilter = {
  search: '',
  category: null,
  stat: null,
  difficulty: null,
};

type LibraryState = {
  journal: Pick<Journal, 'quests'>;
  packs: JournalState['packs'];
};

const libraryOf = memoize((packs: LibraryState['packs']) =>
  memoize((quests: Journal['quests']) => {
    const all = [...ownQuests({ quests }), ...BUNDLED_QUESTS];
    const easierFirst = DIFFICULTIES.flatMap((difficulty) =>
      all.filter((quest) => quest.difficulty === difficulty)
    );
    const index = indexQuests(easierFirst, packs);
    return [
      ...index.filter((each) => !each.isLocked),
      ...index.filter((each) => each.isLocked),
    ];
  })
);

/** The best match comes first. Otherwise open quests come before locked ones, and easier before harder. */
export function searchLibrary(
  { journal, packs }: LibraryState,
  filter: LibraryFilter
): Quest[] {
  const library = libraryOf(packs)(journal.quests);
  const quests = filter.search.trim()
    ? rankQuests(library, parseQuery(filter.search))
    : library.map(({ quest }) => quest);
  return quests.filter(
    (quest) =>
      (filter.category ?? quest.category) === quest.category &&
      (filter.stat ?? quest.stat) === quest.stat &&
      (filter.difficulty ?? quest.difficulty) === quest.difficulty
  );
}
