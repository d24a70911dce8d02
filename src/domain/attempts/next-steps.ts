import { happened, HARD_RATING } from '../evidence/evidence';
import { type JournalState } from '../journal/journal';
import { type Attempt, type Quest } from '../journal/model';
import {
  availableQuest,
  findJourney,
  findQuest,
  isLifeEvent,
  listedQuests,
} from '../quests/catalog';
import { smallerThan } from '../quests/custom-quests';
import { isHidden } from '../quests/hidden-quests';
import { journeyProgress } from '../quests/journeys';

export type NextStep = { kind: 'smaller' | 'again' | 'up'; quest: Quest };

const canOffer = (state: JournalState, quest: Quest): boolean =>
  availableQuest(state, quest.id) !== undefined &&
  !isHidden(state.journal, quest.id) &&
  !isLifeEvent(quest);

/** The next unfinished step of its journey, then the quests whose smaller one it is. */
function stepsUp({ journal }: JournalState, quest: Quest): Quest[] {
  const journey = findJourney(quest.journeyId);
  const finishedIds = journey
    ? journeyProgress(journal, journey).finishedIds
    : [];
  const stepId = journey?.questIds
    .slice(journey.questIds.indexOf(quest.id) + 1)
    .find((id) => !finishedIds.includes(id));
  const quests = listedQuests(journal).filter(
    ({ category }) =>
      category === quest.category || journal.settings.areas.includes(category)
  );
  return [
    ...quests.filter((each) => each.id === stepId),
    ...quests.filter(
      (each) =>
        (each.smallerQuestId === quest.id || each.id === quest.copiedFromId) &&
        each.difficulty > quest.difficulty
    ),
  ];
}

/** What a check-in offers. None of it may read as "ask that person again". */
export function nextSteps(
  state: JournalState,
  attempt: Attempt,
  rating: number
): NextStep[] {
  const quest = findQuest(state.journal, attempt.questId);
  if (!quest) return [];
  const offer = (kind: NextStep['kind'], quests: Quest[]): NextStep[] =>
    quests
      .filter((each) => canOffer(state, each))
      .slice(0, 1)
      .map((each) => ({ kind, quest: each }));

  if (!happened(attempt) || rating >= HARD_RATING) {
    const smaller = smallerThan(state, quest);
    return offer('smaller', smaller.kind === 'quest' ? [smaller.quest] : []);
  }
  if (quest.category === 'dating') return [];
  const isForAnyone = quest.source !== 'custom' && quest.difficulty <= 2;
  return [
    ...offer('again', isForAnyone ? [quest] : []),
    ...offer('up', attempt.outcome === 'yes' ? stepsUp(state, quest) : []),
  ];
}
