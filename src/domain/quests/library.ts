import { type JournalState } from '../journal/journal';
import {
  type Category,
  type Difficulty,
  type Quest,
  type Stat,
} from '../journal/model';
import { memoize } from '../journal/summarise';
import { isLocked, listedQuests } from './catalog';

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

/** Drops letter case, accents and quotation marks of every shape. */
const fold = (text: string): string =>
  text
    .replace(/['"`´ʼ‘’‚“”„]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();

const searchText = memoize((quest: Quest) => ({
  title: fold(quest.title),
  whole: fold(`${quest.title} ${quest.instructions}`),
}));

/** Open quests come before locked ones, and easier before harder. */
export function searchLibrary(
  { journal, packs }: JournalState,
  filter: LibraryFilter
): Quest[] {
  const words = fold(filter.search).split(/\s+/).filter(Boolean);
  const locked = (quest: Quest): boolean => isLocked(quest, packs);
  return listedQuests(journal)
    .filter(
      (quest) =>
        (filter.category ?? quest.category) === quest.category &&
        (filter.stat ?? quest.stat) === quest.stat &&
        (filter.difficulty ?? quest.difficulty) === quest.difficulty &&
        words.every((word) =>
          searchText(quest)[locked(quest) ? 'title' : 'whole'].includes(word)
        )
    )
    .sort(
      (a, b) =>
        Number(locked(a)) - Number(locked(b)) || a.difficulty - b.difficulty
    );
}
