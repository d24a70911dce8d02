import { type LocalDate, shiftDays } from '../calendar/dates';
import { addNote, freeNote } from '../journal/entries';
import { type AttemptForm } from '../journal/forms';
import { type Journal, type Moment } from '../journal/journal';
import {
  type Attempt,
  type Prediction,
  type QuestFacts,
} from '../journal/model';
import { unlockAchievements } from '../rewards/achievements';
import {
  closePrediction,
  openPrediction,
  releasePrediction,
} from './predictions';
import { makeAttempt, recordAttempt } from './record-attempt';

/** The days that an attempt can count for, and the one it will, given the person's choice. */
export function attemptDays(
  today: LocalDate,
  prediction: Prediction | undefined,
  choice: LocalDate | null
): { days: LocalDate[]; day: LocalDate } {
  const usual = prediction?.date ?? today;
  const days = [...new Set([today, shiftDays(today, -1), usual])];
  return { days, day: days.find((day) => day === choice) ?? usual };
}

export function logAttempt(
  journal: Journal,
  { id, facts, form }: { id: string; facts: QuestFacts; form: AttemptForm },
  moment: Moment
): Journal {
  const prediction = openPrediction(journal, facts.questId);
  const attempt = makeAttempt({
    ...facts,
    ...form,
    id,
    date: attemptDays(moment.today, prediction, form.date).day,
    createdAt: moment.at,
    source: 'phone',
    needsCompletion: false,
    isSeparate: false,
  });
  const closed = closePrediction(journal, facts.questId);
  const recorded = recordAttempt(closed, attempt);
  return addNote(recorded, { attemptId: id, body: form.note }, moment);
}

/** Changes anything but the quest and the date. Completing a watch attempt is an edit. */
export function editAttempt(
  journal: Journal,
  { attempt, form }: { attempt: Attempt; form: AttemptForm },
  moment: Moment
): Journal {
  const attempts = journal.attempts.put(
    makeAttempt({
      ...attempt,
      ...form,
      date: attempt.date,
      needsCompletion: false,
    })
  );
  const edited = releasePrediction({ ...journal, attempts }, attempt);
  const note = { attemptId: attempt.id, body: form.note };
  return unlockAchievements(addNote(edited, note, moment), moment.at);
}

/** Its stamp and achievements stay, and so does its note, as a free entry. */
export function deleteAttempt(journal: Journal, attempt: Attempt): Journal {
  return {
    ...freeNote(journal, attempt.id),
    attempts: journal.attempts.remove(attempt),
    checkIns: journal.checkIns.remove(journal.checkIns.get(attempt.id)),
  };
}

/** The phone's attempt is the answer, so the prediction does not go back to waiting. */
export const removeDoubleAttempt = (
  journal: Journal,
  attempt: Attempt
): Journal => releasePrediction(deleteAttempt(journal, attempt), attempt);
