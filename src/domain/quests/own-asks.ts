import { type Ask } from '../journal/forms';
import { type Journal, type Moment, withDevice } from '../journal/journal';
import { type CustomQuest, type QuestKind } from '../journal/model';
import { memoize } from '../journal/summarise';
import { fold } from '../words/fold';
import { ownQuests } from './catalog';
import { saveQuest } from './custom-quests';
import { setHidden } from './hidden-quests';

const titleKey = (title: string): string => fold(title) || title.trim();
const keyOf = memoize((quest: CustomQuest) => titleKey(quest.title));

export function ownQuestTitled(
  journal: Journal,
  title: string
): CustomQuest | undefined {
  const key = titleKey(title);
  return ownQuests(journal).find((quest) => keyOf(quest) === key);
}

/** What the person chose, else what the quest of that title has, else what the last ask had. */
export function kindOfAsk(journal: Journal, ask: Ask): QuestKind {
  const { areas, difficulty } = journal.settings;
  const known =
    ask.kind ??
    ownQuestTitled(journal, ask.title) ??
    journal.quests.get(journal.device.lastAskId ?? '');
  return known
    ? {
        category: known.category,
        stat: known.stat,
        difficulty: known.difficulty,
      }
    : { category: areas[0]!, stat: 'boldness', difficulty };
}

/** The ask as a custom quest: the one with its title, or a new one that is hidden from suggestions. */
export function saveAsk(
  journal: Journal,
  ask: Ask,
  { at, newId }: Moment
): { journal: Journal; quest: CustomQuest } {
  const known = ownQuestTitled(journal, ask.title);
  const id = known?.id ?? newId();
  const form = {
    title: known?.title ?? ask.title,
    instructions: known?.instructions ?? '',
    ...kindOfAsk(journal, ask),
  };
  const saved = withDevice(
    saveQuest(known ? journal : setHidden(journal, id, true), { id, form }, at),
    { lastAskId: id }
  );
  return { journal: saved, quest: saved.quests.get(id)! };
}
