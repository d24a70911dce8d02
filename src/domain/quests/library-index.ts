import { type JournalState } from '../journal/journal';
import { type Quest } from '../journal/model';
import { fold, foldLetters } from '../words/fold';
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

function foldedLine(quest: Quest, locked: boolean): string {
  const labels = `${quest.category} ${quest.stat}`.toUpperCase();
  if (quest.source === 'custom') {
    return ` ${fold(quest.title)}|| ${labels}| ${fold(quest.instructions)}`;
  }
  const instructions = locked ? '' : quest.instructions;
  // In bundled text only a space or a hyphen comes before a word, which spares the cost of `fold`.
  return foldLetters(
    ` ${quest.title}| ${quest.keywords.join(', ')}| ${labels}| ${instructions}`.replaceAll(
      '-',
      ' '
    )
  );
}

export const indexQuests = (
  quests: Quest[],
  packs: JournalState['packs']
): IndexedQuest[] =>
  quests.map((quest) => {
    const locked = isLocked(quest, packs);
    const withAll = foldedLine(quest, locked);
    const titleEnd = withAll.indexOf('|');
    return {
      quest,
      isLocked: locked,
      title: withAll.slice(0, titleEnd),
      withKeywords: withAll.slice(0, withAll.indexOf('|', titleEnd + 1)),
      withAll,
    };
  });

export function partAt(
  { title, withKeywords, withAll }: IndexedQuest,
  position: number
): Part {
  if (position < title.length) return 'title';
  if (position < withKeywords.indexOf(',', title.length)) return 'firstKeyword';
  if (position < withKeywords.length) return 'keyword';
  return position < withAll.lastIndexOf('|') ? 'label' : 'instructions';
}
