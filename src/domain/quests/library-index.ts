import { type JournalState } from '../journal/journal';
import { type Quest } from '../journal/model';
import { fold } from '../words/fold';
import { isLocked } from './catalog';

/**
 * A quest's folded words, each after a space. Every text is the one before it
 * and more, so a position tells which part was hit.
 */
export type IndexedQuest = {
  quest: Quest;
  isLocked: boolean;
  title: string;
  withKeywords: string;
  /** Adds the category, the stat and, if the quest is open, its instructions. */
  withAll: string;
};

export type Part =
  'title' | 'firstKeyword' | 'keyword' | 'label' | 'instructions';

/** Bundled text is plain ASCII, for which this gives the words of `fold` in a fraction of the time. */
const foldPlain = (text: string): string =>
  text.toUpperCase().replaceAll("'", '').replaceAll('-', ' ');

function lineOf(quest: Quest, locked: boolean): string {
  const labels = `${quest.category} ${quest.stat}`;
  if (quest.source === 'custom') {
    return ` ${fold(quest.title)}|| ${labels}| ${fold(quest.instructions)}`;
  }
  const instructions = locked ? '' : quest.instructions;
  return ` ${quest.title}| ${quest.keywords.join(', ')}| ${labels}| ${instructions}`;
}

export function indexQuests(
  quests: Quest[],
  packs: JournalState['packs']
): IndexedQuest[] {
  const locked = quests.map((quest) => isLocked(quest, packs));
  const lines = quests.map((quest, i) => lineOf(quest, locked[i]!));
  const folded = foldPlain(lines.join('\n')).split('\n');
  return quests.map((quest, i) => {
    const withAll = folded[i]!;
    const titleEnd = withAll.indexOf('|');
    return {
      quest,
      isLocked: locked[i]!,
      title: withAll.slice(0, titleEnd),
      withKeywords: withAll.slice(0, withAll.indexOf('|', titleEnd + 1)),
      withAll,
    };
  });
}

export function partAt(
  { title, withKeywords, withAll }: IndexedQuest,
  position: number
): Part {
  if (position < title.length) return 'title';
  if (position < withKeywords.indexOf(',', title.length)) return 'firstKeyword';
  if (position < withKeywords.length) return 'keyword';
  return position < withAll.lastIndexOf('|') ? 'label' : 'instructions';
}
