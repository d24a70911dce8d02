import { availableQuest, ownQuests } from './catalog';
import { clearCurrent, setCurrent } from './current-quest';
import { type Instant } from './dates';
import { type QuestForm } from './forms';
import { type Journal, type Present } from './journal';
import { DIFFICULTIES, type Difficulty, type Quest } from './model';

export type Smaller =
  | { kind: 'quest'; quest: Quest }
  | { kind: 'copy'; difficulty: Difficulty }
  | { kind: 'rehearse' };

/** Where "Make smaller" leads. Never to a locked quest. */
export function smallerThan(present: Present, larger: Quest): Smaller {
  const quest =
    availableQuest(present, larger.smallerQuestId) ??
    ownQuests(present.journal).find((own) => own.copiedFromId === larger.id);
  if (quest) return { kind: 'quest', quest };
  const difficulty = DIFFICULTIES.find((d) => d === larger.difficulty - 1);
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
  const quests = journal.quests.put({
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
  });
  const saved = { ...journal, quests };
  return larger
    ? stepDown(saved, { largerId: larger.id, smallerId: id }, at)
    : saved;
}

export function deleteQuest(
  journal: Journal,
  quest: Quest,
  at: Instant
): Journal {
  const quests = journal.quests.put({ ...quest, deletedAt: at });
  return clearCurrent({ ...journal, quests }, quest.id);
}
