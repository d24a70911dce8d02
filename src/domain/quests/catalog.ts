import career from '@/content/career.json';
import dating from '@/content/dating.json';
import everyday from '@/content/everyday.json';
import free from '@/content/free.json';
import journeys from '@/content/journeys.json';

import { type Journal, type JournalState } from '../journal/journal';
import {
  type BundledQuest,
  type CustomQuest,
  type Journey,
  type Quest,
  type QuestFacts,
} from '../journal/model';

/** The shape that the content test holds every bundled quest to. */
type Written = Pick<
  Quest,
  | 'id'
  | 'title'
  | 'instructions'
  | 'opener'
  | 'commonFears'
  | 'category'
  | 'stat'
  | 'difficulty'
> &
  Partial<Pick<BundledQuest, 'smallerQuestId' | 'lifeEvent' | 'keywords'>>;

const WRITTEN_AT = '2027-01-08T00:00:00.000Z';

export const JOURNEYS: readonly Journey[] = journeys;

function bundle(
  source: BundledQuest['source'],
  written: unknown
): BundledQuest[] {
  return (written as Written[]).map((quest) => {
    const journey = JOURNEYS.find((each) => each.questIds.includes(quest.id));
    return {
      ...quest,
      source,
      smallerQuestId: quest.smallerQuestId ?? null,
      lifeEvent: quest.lifeEvent ?? false,
      keywords: quest.keywords ?? [],
      copiedFromId: null,
      journeyId: journey?.id ?? null,
      journeyOrder: journey ? journey.questIds.indexOf(quest.id) + 1 : null,
      createdAt: WRITTEN_AT,
      deletedAt: null,
    };
  });
}

export const BUNDLED_QUESTS: readonly BundledQuest[] = [
  ...bundle('free', free),
  ...bundle('dating', dating),
  ...bundle('career', career),
  ...bundle('everyday', everyday),
];

const BUNDLED_BY_ID = new Map(BUNDLED_QUESTS.map((each) => [each.id, each]));

export const isBundled = (questId: string): boolean =>
  BUNDLED_BY_ID.has(questId);

export const findBundled = (questId: string): BundledQuest | undefined =>
  BUNDLED_BY_ID.get(questId);

export const isLifeEvent = (quest: Quest): boolean =>
  quest.source !== 'custom' && quest.lifeEvent;

export const questsFrom = (source: Quest['source']): Quest[] =>
  BUNDLED_QUESTS.filter((quest) => quest.source === source).sort(
    (a, b) => a.difficulty - b.difficulty
  );

export const findJourney = (id: string | null): Journey | undefined =>
  JOURNEYS.find((journey) => journey.id === id);

/** Finds locked and deleted quests too. */
export const findQuest = (journal: Journal, id: string): Quest | undefined =>
  findBundled(id) ?? journal.quests.get(id);

export const isLocked = (
  { source }: Quest,
  packs: JournalState['packs']
): boolean =>
  source !== 'free' && source !== 'custom' && !packs.includes(source);

type QuestAccess =
  { status: 'open' | 'locked'; quest: Quest } | { status: 'gone' };

/** Whether a quest can be opened. Every way into a quest asks this. */
export function questAccess(
  { journal, packs }: Omit<JournalState, 'today'>,
  id: string | null
): QuestAccess {
  const quest = id === null ? undefined : findQuest(journal, id);
  if (!quest || quest.deletedAt) return { status: 'gone' };
  return { status: isLocked(quest, packs) ? 'locked' : 'open', quest };
}

/** The quest, unless it is unknown, deleted or locked. */
export function availableQuest(
  state: Omit<JournalState, 'today'>,
  id: string | null
): Quest | undefined {
  const access = questAccess(state, id);
  return access.status === 'open' ? access.quest : undefined;
}

/** Newest first. */
export const ownQuests = (journal: Pick<Journal, 'quests'>): CustomQuest[] =>
  journal.quests
    .latest((quest) => !quest.deletedAt)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** Locked quests included. */
export const listedQuests = (journal: Journal): Quest[] => [
  ...ownQuests(journal),
  ...BUNDLED_QUESTS,
];

export const factsOf = (quest: Quest): QuestFacts => ({
  questId: quest.id,
  questTitle: quest.title,
  stat: quest.stat,
  difficulty: quest.difficulty,
});

export const needsBoundaryReminder = (quest: Quest): boolean =>
  quest.category !== 'work';
