import {
  deleteAttempt,
  editAttempt,
  logAttempt,
  removeDoubleAttempt,
} from '@/domain/attempts/attempts';
import { checkIn } from '@/domain/attempts/check-ins';
import { closePrediction, goIn } from '@/domain/attempts/predictions';
import { findAttempt } from '@/domain/evidence/evidence';
import {
  type AttemptForm,
  type CheckInForm,
  type FearForm,
} from '@/domain/journal/forms';
import { withDevice } from '@/domain/journal/journal';
import {
  type Attempt,
  type Quest,
  type QuestFacts,
} from '@/domain/journal/model';
import { rewardFor } from '@/domain/rewards/reward';

import { type Core } from '../core';

export type AttemptActions = {
  goIn(quest: Quest, fear: FearForm): boolean;
  discardPrediction(questId: string): boolean;
  logAttempt(facts: QuestFacts, form: AttemptForm): boolean;
  editAttempt(attempt: Attempt, form: AttemptForm): boolean;
  deleteAttempt(attempt: Attempt): boolean;
  removeDoubleAttempt(attempt: Attempt): boolean;
  checkIn(attemptId: string, form: CheckInForm): boolean;
  putOffCheckIn(): boolean;
};

export function attemptActions(core: Core): AttemptActions {
  const { commit, drafts, services, state } = core;

  const removeBy =
    (remove: typeof deleteAttempt) =>
    (attempt: Attempt): boolean => {
      if (!commit((journal) => remove(journal, attempt))) return false;
      drafts.remove(`attempt-edit/${attempt.id}`, `check-in/${attempt.id}`);
      return true;
    };

  return {
    goIn(quest, fear) {
      if (!commit((journal, moment) => goIn(journal, { quest, fear }, moment)))
        return false;
      // The fear is stored now. Whatever was typed for afterwards stays a draft.
      const key = `attempt/${quest.id}` as const;
      const { fearText, fearLevel, ...afterwards } = drafts.read(key) ?? {};
      drafts.write(key, afterwards);
      return true;
    },

    discardPrediction(questId) {
      if (!commit((journal) => closePrediction(journal, questId))) return false;
      drafts.remove(`attempt/${questId}`);
      return true;
    },

    logAttempt(facts, form) {
      const id = services.newId();
      const before = state.getState().journal;
      const saved = commit((journal, moment) =>
        logAttempt(journal, { id, facts, form }, moment)
      );
      if (!saved) return false;
      state.setState(({ journal, justLoggedIds }) => ({
        reward: rewardFor(findAttempt(journal, id)!, before, journal),
        justLoggedIds: [...justLoggedIds, id],
      }));
      return true;
    },

    editAttempt: (attempt, form) =>
      commit((journal, moment) =>
        editAttempt(journal, { attempt, form }, moment)
      ),

    deleteAttempt: removeBy(deleteAttempt),
    removeDoubleAttempt: removeBy(removeDoubleAttempt),

    checkIn: (attemptId, form) =>
      commit((journal, moment) =>
        checkIn(journal, { attemptId, form }, moment)
      ),

    putOffCheckIn: () =>
      commit((journal, { today }) =>
        withDevice(journal, { checkInPutOffOn: today })
      ),
  };
}
