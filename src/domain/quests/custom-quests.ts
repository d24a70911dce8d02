import { followQuest } from '../attempts/predictions';
import { type Instant } from '../calendar/dates';
import { type QuestForm } from '../journal/forms';
import { type Journal, type JournalState } from '../journal/journal';
import {
  type CustomQuest,
  DIFFICULTIES,
  type Difficulty,
  type Quest,
} from '../journal/model';
import { availableQuest, ownQuests } from './catalog';
import { clearCurrent, setCurrent } from './current-quest';
import { setHidden } from './hidden-quests';
import { copyRehearsal, removeRehearsals } from './rehearsals';

export type Smaller =
  | { kind: 'quest'; quest: Quest }
  | { kind: 'copy'; difficulty: Difficulty }
  | { kind: 'rehearse' };

/** The difficulties that a smaller copy of the quest can have. */
export const easierThan = (larger: Quest): Difficulty[] =>
  DIFFICULTIES.filter((difficulty) => difficulty < larger.difficulty);

/** Where "Make smaller" leads. Never to a locked quest, or to a copy that is no longer easier. */
export function smallerThan(state: JournalState, larger: Quest): Smaller {
  const easier = easierThan(larger);
  const quest =
    availableQuest(state, larger.smallerQuestId) ??
    ownQuests(state.journal).find(
      (own) => own.copiedFromId === larger.id && easier.includes(own.difficulty)
    );
  if (quest) return { kind: 'quest', quest };
  const difficulty = easier.at(-1);
  return difficulty ? { kind: 'copy', difficulty } : { kind: 'rehearse' };
}

/** The smaller quest becomes current if the larger was. */
export const stepDown = (
  journal: Journal,
  { largerId, smallerId }: { largerId: string; smallerId: string },
  at: Instant
): Journal =>
  journal.settings.currentQuestId === largerId
    ? setCurrent(journal, smallerId, at)
    : journal;

/** Edits the quest with this id, or makes it: as a smaller copy, if `larger` is given. */
export function saveQuest(
  journal: Journal,
  { id, form, larger }: { id: string; form: QuestForm; larger?: Quest },
  at: Instant
): Journal {
  const quest: CustomQuest = {
    id,
    source: 'custom',
    opener: larger?.opener ?? null,
    commonFears: larger?.commonFears ?? [],
    smallerQuestId: null,
    copiedFromId: larger?.id ?? null,
    journeyId: null,
    journeyOrder: null,
    createdAt: at,
    deletedAt: null,
    ...journal.quests.get(id),
    ...form,
  };
  const saved = { ...journal, quests: journal.quests.put(quest) };
  return larger
    ? stepDown(
        copyRehearsal(saved, quest),
        { largerId: larger.id, smallerId: id },
        at
      )
    : followQuest(saved, quest);
}

/** Of its words only the title stays, for the attempts that name it. */
export function deleteQuest(
  journal: Journal,
  quest: CustomQuest,
  at: Instant
): Journal {
  const quests = journal.quests.put({
    ...quest,
    instructions: '',
    opener: null,
    commonFears: [],
    deletedAt: at,
  });
  const emptied = removeRehearsals({ ...journal, quests }, quest.id);
  return clearCurrent(setHidden(emptied, quest.id, false), quest.id);
}
