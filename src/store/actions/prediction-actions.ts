import {
  closePrediction,
  correctPrediction,
  goIn,
} from '@/domain/attempts/predictions';
import { type Ask, type FearForm } from '@/domain/journal/forms';
import { type Prediction, type Quest } from '@/domain/journal/model';
import { saveAsk } from '@/domain/quests/own-asks';

import { type Core } from '../core';
import { ASK_DRAFT } from '../unfinished-attempts';

export type PredictionActions = {
  goIn(about: Quest | Ask, fear: FearForm): boolean;
  correctPrediction(prediction: Prediction, fear: FearForm): boolean;
  discardPrediction(questId: string): boolean;
};

export function predictionActions({
  commit,
  drafts,
  state,
}: Core): PredictionActions {
  return {
    goIn(about, fear) {
      const isQuest = 'id' in about;
      const saved = commit((before, moment) => {
        const { journal, quest } = isQuest
          ? { journal: before, quest: about }
          : saveAsk(before, about, moment);
        return goIn(journal, { quest, fear }, moment);
      });
      if (!saved) return false;
      // The fear is stored, and the outcome and its day are yet to come. Words typed for afterwards stay a draft.
      const key =
        `attempt/${state.getState().journal.settings.currentQuestId}` as const;
      const { actualText, note } = {
        ...drafts.read(key),
        ...(!isQuest && drafts.read(ASK_DRAFT)),
      };
      drafts.write(key, {
        ...(actualText && { actualText }),
        ...(note && { note }),
      });
      if (!isQuest) drafts.remove(ASK_DRAFT);
      return true;
    },

    correctPrediction(prediction, fear) {
      if (!commit((journal) => correctPrediction(journal, prediction, fear)))
        return false;
      const key = `attempt/${prediction.questId}` as const;
      const { fearText, fearLevel, ...afterwards } = drafts.read(key) ?? {};
      drafts.write(key, afterwards);
      return true;
    },

    discardPrediction(questId) {
      if (!commit((journal) => closePrediction(journal, questId))) return false;
      drafts.remove(`attempt/${questId}`);
      return true;
    },
  };
}
