import { daysToMoveTo } from '@/domain/attempts/attempt-days';
import {
  deleteAttempt,
  editAttempt,
  logAttempt,
} from '@/domain/attempts/attempts';
import { type Double, keepBoth, mergeDouble } from '@/domain/attempts/doubles';
import { findAttempt } from '@/domain/evidence/evidence';
import { type Ask, type AttemptForm } from '@/domain/journal/forms';
import { type Journal, type Moment } from '@/domain/journal/journal';
import { type Attempt, type QuestFacts } from '@/domain/journal/model';
import { factsOf } from '@/domain/quests/catalog';
import { saveAsk } from '@/domain/quests/own-asks';
import { rewardFor } from '@/domain/rewards/reward';

import { type Core } from '../core';

/** What the person has said of a watch or shortcut tap that the form may repeat. */
export type TapAnswer = { tap: Attempt; isSame: boolean };

export type AttemptActions = {
  logAttempt(
    about: QuestFacts | Ask,
    form: AttemptForm,
    answer?: TapAnswer
  ): boolean;
  editAttempt(attempt: Attempt, form: AttemptForm): boolean;
  deleteAttempt(attempt: Attempt): boolean;
  mergeDouble(double: Double): boolean;
  keepBoth(double: Double): boolean;
};

function withQuest(
  journal: Journal,
  about: QuestFacts | Ask,
  moment: Moment
): [Journal, QuestFacts] {
  if ('questId' in about) return [journal, about];
  const saved = saveAsk(journal, about, moment);
  return [saved.journal, factsOf(saved.quest)];
}

export function attemptActions(core: Core): AttemptActions {
  const { commit, drafts, services, state } = core;

  const removeDrafts = ({ id }: Attempt): void =>
    drafts.remove(`attempt-edit/${id}`, `check-in/${id}`);

  return {
    logAttempt(about, form, answer) {
      const id = services.newId();
      const before = state.getState().journal;
      const saved = commit((journal, moment) => {
        const [ready, facts] = withQuest(journal, about, moment);
        const logged = logAttempt(ready, { id, facts, form }, moment);
        if (!answer) return logged;
        const double = { tap: answer.tap, other: findAttempt(logged, id)! };
        return (answer.isSame ? mergeDouble : keepBoth)(logged, double);
      });
      if (!saved) return false;
      if (answer?.isSame) removeDrafts(answer.tap);
      state.setState(({ journal, justLoggedIds }) => ({
        reward: rewardFor(findAttempt(journal, id)!, before, journal),
        justLoggedIds: [...justLoggedIds, id],
      }));
      return true;
    },

    editAttempt(attempt, form) {
      const canMove = daysToMoveTo(state.getState(), attempt).includes(
        form.date
      );
      const date = canMove ? form.date : attempt.date;
      return commit((journal, moment) =>
        editAttempt(journal, { attempt, form: { ...form, date } }, moment)
      );
    },

    deleteAttempt(attempt) {
      if (!commit((journal) => deleteAttempt(journal, attempt))) return false;
      removeDrafts(attempt);
      return true;
    },

    mergeDouble(double) {
      if (!commit((journal) => mergeDouble(journal, double))) return false;
      const { tap, other } = double;
      if (other.needsCompletion) {
        const key = `attempt-edit/${other.id}` as const;
        drafts.write(key, {
          ...drafts.read(`attempt-edit/${tap.id}`),
          ...drafts.read(key),
        });
      }
      removeDrafts(tap);
      return true;
    },

    keepBoth: (double) => commit((journal) => keepBoth(journal, double)),
  };
}
