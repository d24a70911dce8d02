import { shiftDays } from '../calendar/dates';
import { type Journal, type JournalState } from '../journal/journal';
import { type Journey, type Quest } from '../journal/model';
import { findBundled, findJourney } from './catalog';
import { isWanted } from './hidden-quests';
import {
  allJourneyProgress,
  type JourneyProgress,
  journeyProgress,
} from './journeys';

const STEPS_BEFORE_A_STEP_UP = 2;
const PUT_OFF_DAYS = 7;

export const isAboveRange = (journal: Journal, quest: Quest): boolean =>
  quest.difficulty > journal.settings.difficulty + 1;

/** Of the journeys that do not go on outside the person's areas, the one most recently advanced. */
function followedJourney(journal: Journal): JourneyProgress | undefined {
  return allJourneyProgress(journal)
    .filter(
      ({ nextId }) =>
        nextId === undefined || isWanted(journal, findBundled(nextId)!)
    )
    .reduce<JourneyProgress | undefined>(
      (best, each) =>
        (each.advancedAt ?? '') > (best?.advancedAt ?? '') ? each : best,
      undefined
    );
}

/** The followed journey's next step, when it is too hard to be suggested and has not been put off. */
export function waitingStepUp({
  journal,
  today,
}: JournalState): Quest | undefined {
  const putOffOn = journal.device.stepUpPutOffOn;
  if (
    putOffOn &&
    putOffOn <= shiftDays(today, 1) &&
    today < shiftDays(putOffOn, PUT_OFF_DAYS)
  )
    return undefined;
  const followed = followedJourney(journal);
  if (!followed?.nextId || followed.finishedIds.length < STEPS_BEFORE_A_STEP_UP)
    return undefined;
  const step = findBundled(followed.nextId)!;
  return isAboveRange(journal, step) ? step : undefined;
}

/** The steps of every journey not yet begun, while a step up waits: trying one would displace it. */
export const heldBackStepIds = (state: JournalState): string[] =>
  waitingStepUp(state)
    ? allJourneyProgress(state.journal).flatMap((each) =>
        each.advancedAt ? [] : each.journey.questIds
      )
    : [];

const shareInAreas = ({ settings }: Journal, { questIds }: Journey): number =>
  questIds.filter((id) => settings.areas.includes(findBundled(id)!.category))
    .length / questIds.length;

/** The journeys' next steps, in the order in which the first suggestion takes them. */
export function nextStepIds(state: JournalState): string[] {
  const { journal } = state;
  const all = allJourneyProgress(journal);
  const followed = followedJourney(journal);
  const heldBack = heldBackStepIds(state);
  return (
    followed
      ? [followed, ...all]
      : all.sort(
          (a, b) =>
            shareInAreas(journal, b.journey) - shareInAreas(journal, a.journey)
        )
  ).flatMap(({ nextId }) =>
    nextId === undefined || heldBack.includes(nextId) ? [] : nextId
  );
}

/** Only a journey's next step has one. */
export function journeyLabel(
  journal: Journal,
  quest: Quest
): string | undefined {
  const journey = findJourney(quest.journeyId);
  return journey && journeyProgress(journal, journey).nextId === quest.id
    ? `${journey.title} · Step ${quest.journeyOrder} of ${journey.questIds.length}`
    : undefined;
}
