import { openPrediction } from '@/domain/attempts/predictions';
import { type QuestForm, type RehearsalForm } from '@/domain/journal/forms';
import { type CustomQuest, type Quest } from '@/domain/journal/model';
import { clearCurrent, setCurrent } from '@/domain/quests/current-quest';
import {
  deleteQuest,
  saveQuest,
  stepDown,
} from '@/domain/quests/custom-quests';
import { setHidden } from '@/domain/quests/hidden-quests';
import { rehearse } from '@/domain/quests/rehearsals';
import { skipQuest } from '@/domain/quests/suggestions';

import { type Core } from '../core';

export type QuestActions = {
  setCurrent(questId: string): boolean;
  clearCurrent(questId: string): boolean;
  skipQuest(questId: string): boolean;
  setHidden(questId: string, hidden: boolean): boolean;
  stepDown(largerId: string, smallerId: string): boolean;
  rehearse(questId: string, form: RehearsalForm): boolean;
  saveQuest(id: string, form: QuestForm, larger?: Quest): boolean;
  deleteQuest(quest: CustomQuest): boolean;
};

export function questActions(core: Core): QuestActions {
  const { commit, drafts, state } = core;
  return {
    setCurrent: (questId) =>
      commit((journal, { at }) => setCurrent(journal, questId, at)),

    clearCurrent: (questId) =>
      commit((journal) => clearCurrent(journal, questId)),

    skipQuest: (questId) =>
      commit((journal, moment) => skipQuest(journal, questId, moment)),

    setHidden: (questId, hidden) =>
      commit((journal) => setHidden(journal, questId, hidden)),

    stepDown: (largerId, smallerId) =>
      commit((journal, { at }) =>
        stepDown(journal, { largerId, smallerId }, at)
      ),

    rehearse: (questId, form) =>
      commit((journal, moment) => rehearse(journal, { questId, form }, moment)),

    saveQuest: (id, form, larger) =>
      commit((journal, { at }) => saveQuest(journal, { id, form, larger }, at)),

    deleteQuest(quest) {
      if (!commit((journal, { at }) => deleteQuest(journal, quest, at))) {
        return false;
      }
      const { id } = quest;
      drafts.remove(`quest/${id}`, `quest-copy/${id}`, `rehearsal/${id}`);
      // A prediction or half-written attempt can still be finished, and keeps what was typed for it.
      if (
        !openPrediction(state.getState().journal, id) &&
        !drafts.read(`attempt/${id}`)?.outcome
      ) {
        drafts.remove(`attempt/${id}`);
      }
      return true;
    },
  };
}
