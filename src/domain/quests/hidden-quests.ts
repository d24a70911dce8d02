import { type Journal } from '../journal/journal';
import { type Quest } from '../journal/model';

export const isHidden = (journal: Journal, questId: string): boolean =>
  journal.hiddenQuests.get(questId) !== undefined;

export function setHidden(
  journal: Journal,
  questId: string,
  hidden: boolean
): Journal {
  const { hiddenQuests } = journal;
  return {
    ...journal,
    hiddenQuests: hidden
      ? hiddenQuests.put({ questId })
      : hiddenQuests.remove({ questId }),
  };
}

/** Whether the person's areas and hidden quests let Today bring it up. */
export const isWanted = (journal: Journal, quest: Quest): boolean =>
  journal.settings.areas.includes(quest.category) &&
  !isHidden(journal, quest.id);
