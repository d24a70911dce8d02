import { clearCurrent, setCurrent } from '@/domain/current-quest';
import { deleteQuest, saveQuest, stepDown } from '@/domain/custom-quests';
import { type QuestForm, type RehearsalForm } from '@/domain/forms';
import { type Quest } from '@/domain/model';
import { openPrediction } from '@/domain/predictions';
import { rehearse } from '@/domain/rehearsals';
import { skipQuest } from '@/domain/suggestions';

import { type Core } from '../core';

export type QuestActions = {
  setCurrent(questId: string): boolean;
  clearCurrent(questId: string): boolean;
  skipQuest(questId: string): boolean;
  stepDown(largerId: string, smallerId: string): boolean;
  rehearse(questId: string, form: RehearsalForm): boolean;
  saveQuest(id: string, form: QuestForm, larger?: Quest): boolean;
  deleteQuest(quest: Quest): boolean;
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
      drafts.drop(`quest/${id}`, `quest-copy/${id}`, `rehearsal/${id}`);
      // An open prediction can still be finished, and keeps what was typed for it.
      if (!openPrediction(state.getState().journal, id)) {
        drafts.drop(`attempt/${id}`);
      }
      return true;
    },
  };
}
