import { addNote, freeNote } from '../journal/entries';
import { type AttemptForm } from '../journal/forms';
import { type Journal, type Moment } from '../journal/journal';
import { type Attempt, type QuestFacts } from '../journal/model';
import { unlockAchievements } from '../rewards/achievements';
import { stampDay } from '../rewards/stamps';
import { closePrediction, releasePrediction } from './predictions';
import { makeAttempt, recordAttempt } from './record-attempt';

export function logAttempt(
  journal: Journal,
  { id, facts, form }: { id: string; facts: QuestFacts; form: AttemptForm },
  moment: Moment
): Journal {
  const attempt = makeAttempt({
    ...facts,
    ...form,
    id,
    createdAt: moment.at,
    source: 'phone',
    needsCompletion: false,
    isSeparate: false,
  });
  // An ask's form never held the quest's prediction, so it cannot answer it.
  const closed = form.ask ? journal : closePrediction(journal, facts.questId);
  const recorded = recordAttempt(closed, attempt);
  return addNote(recorded, { attemptId: id, body: form.note }, moment);
}

/** Changes anything but the quest. A new day is stamped, and the old stamp stays. Completing a watch attempt is an edit. */
export function editAttempt(
  journal: Journal,
  { attempt, form }: { attempt: Attempt; form: AttemptForm },
  moment: Moment
): Journal {
  const changed = makeAttempt({ ...attempt, ...form, needsCompletion: false });
  const attempts = journal.attempts.remove(attempt).put(changed);
  const edited = releasePrediction(
    stampDay({ ...journal, attempts }, changed),
    attempt
  );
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
