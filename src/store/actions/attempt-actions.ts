import { daysToMoveTo } from '@/domain/attempts/attempt-days';
import {
  deleteAttempt,
  editAttempt,
  logAttempt,
} from '@/domain/attempts/attempts';
import {
  type Double,
  keepSeparate,
  mergeDouble,
} from '@/domain/attempts/doubles';
import { findAttempt } from '@/domain/evidence/evidence';
import { field } from '@/domain/journal/fields';
import { type Ask, type AttemptForm } from '@/domain/journal/forms';
import { type Journal, type Moment } from '@/domain/journal/journal';
import { type Attempt, type QuestFacts } from '@/domain/journal/model';
import { factsOf } from '@/domain/quests/catalog';
import { saveAsk } from '@/domain/quests/own-asks';
import { rewardFor } from '@/domain/rewards/reward';

import { type Core } from '../core';

export type AttemptActions = {
  /** `sameAs` is a watch or shortcut tap that the form takes the place of. */
  logAttempt(
    about: QuestFacts | Ask,
    form: AttemptForm,
    sameAs?: Attempt
  ): boolean;
  editAttempt(attempt: Attempt, form: AttemptForm): boolean;
  deleteAttempt(attempt: Attempt): boolean;
  mergeDouble(double: Double): boolean;
  keepSeparate(...attempts: Attempt[]): boolean;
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

  /** The texts in a tap's form, but for one too long to be saved anywhere. */
  function draftedFor({ id }: Attempt): string[] {
    const { fearText, actualText, note } =
      drafts.read(`attempt-edit/${id}`) ?? {};
    return [fearText, actualText, note].flatMap(
      (text) => field.text.safeParse(text).data ?? []
    );
  }

  return {
    logAttempt(about, form, sameAs) {
      const id = services.newId();
      const before = state.getState().journal;
      const saved = commit((journal, moment) => {
        const [ready, facts] = withQuest(journal, about, moment);
        const logged = logAttempt(ready, { id, facts, form }, moment);
        if (!sameAs) return logged;
        return mergeDouble(
          logged,
          {
            tap: sameAs,
            other: findAttempt(logged, id)!,
            drafted: draftedFor(sameAs),
          },
          moment
        );
      });
      if (!saved) return false;
      if (sameAs) removeDrafts(sameAs);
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
      const { tap, other } = double;
      const key = `attempt-edit/${other.id}` as const;
      const takesDraft = other.needsCompletion && !drafts.read(key);
      const drafted = takesDraft ? [] : draftedFor(tap);
      if (
        !commit((journal, moment) =>
          mergeDouble(journal, { ...double, drafted }, moment)
        )
      )
        return false;
      if (takesDraft)
        drafts.write(key, drafts.read(`attempt-edit/${tap.id}`) ?? {});
      removeDrafts(tap);
      return true;
    },

    keepSeparate: (...attempts) =>
      commit((journal) => keepSeparate(journal, attempts)),
  };
}
