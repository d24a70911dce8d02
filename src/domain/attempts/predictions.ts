import { hoursAfter } from '../calendar/dates';
import { type FearForm } from '../journal/forms';
import { type Journal, type Moment } from '../journal/journal';
import { type Attempt, type Prediction, type Quest } from '../journal/model';
import { factsOf } from '../quests/catalog';
import { setCurrent } from '../quests/current-quest';
import { incompleteAttempts } from './incomplete';

// A tap further ahead than this comes from a wrong clock, and would answer every new prediction.
const A_YEAR_IN_HOURS = 365 * 24;

const answers = (attempt: Attempt, prediction: Prediction): boolean =>
  attempt.needsCompletion &&
  attempt.questId === prediction.questId &&
  attempt.createdAt >= prediction.createdAt &&
  attempt.createdAt < hoursAfter(prediction.createdAt, A_YEAR_IN_HOURS);

/** The prediction made before a watch or shortcut tap, kept to fill that attempt's form. */
export const predictionBehind = (
  journal: Journal,
  attempt: Attempt
): Prediction | undefined =>
  journal.predictions.findLast((prediction) => answers(attempt, prediction));

/** Predictions still waiting for an outcome: one a quest, newest first. */
export function openPredictions(journal: Journal): Prediction[] {
  const taps = incompleteAttempts(journal);
  const byQuest = new Map<string, Prediction>();
  for (const prediction of journal.predictions.latest(
    (each) => !taps.some((tap) => answers(tap, each))
  )) {
    if (!byQuest.has(prediction.questId)) {
      byQuest.set(prediction.questId, prediction);
    }
  }
  return [...byQuest.values()];
}

export const openPrediction = (
  journal: Journal,
  questId: string
): Prediction | undefined =>
  openPredictions(journal).find((each) => each.questId === questId);

const dropPrediction = (
  journal: Journal,
  prediction: Prediction | undefined
): Journal => ({
  ...journal,
  predictions: journal.predictions.remove(prediction),
});

export const closePrediction = (journal: Journal, questId: string): Journal =>
  dropPrediction(journal, openPrediction(journal, questId));

/** Drops the prediction behind a tap just completed or removed, unless another tap still needs it. */
export function releasePrediction(journal: Journal, tap: Attempt): Journal {
  const prediction = predictionBehind(journal, tap);
  const isNeeded = incompleteAttempts(journal).some(
    (other) => predictionBehind(journal, other) === prediction
  );
  return isNeeded ? journal : dropPrediction(journal, prediction);
}

export function goIn(
  journal: Journal,
  { quest, fear }: { quest: Quest; fear: FearForm },
  { at, today }: Moment
): Journal {
  const predictions = closePrediction(journal, quest.id).predictions.put({
    ...factsOf(quest),
    fearText: fear.fearText,
    fearLevel: fear.fearLevel,
    date: today,
    createdAt: at,
  });
  return setCurrent({ ...journal, predictions }, quest.id, at);
}

/** The day and time of going in stay as they were. */
export const correctPrediction = (
  journal: Journal,
  prediction: Prediction,
  { fearText, fearLevel }: FearForm
): Journal => ({
  ...journal,
  predictions: journal.predictions.put({ ...prediction, fearText, fearLevel }),
});

/** An open prediction follows an edit of its quest. A saved attempt does not. */
export function followQuest(journal: Journal, quest: Quest): Journal {
  const open = openPrediction(journal, quest.id);
  if (!open) return journal;
  return {
    ...journal,
    predictions: journal.predictions.put({ ...open, ...factsOf(quest) }),
  };
}
