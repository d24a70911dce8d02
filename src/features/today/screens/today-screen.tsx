import { type ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { recentlyIncomplete } from '@/domain/attempts/incomplete';
import { openPredictions } from '@/domain/attempts/predictions';
import { currentQuest } from '@/domain/quests/current-quest';
import { CheckInBanner } from '@/features/check-in';
import { IncompleteRow } from '@/features/evidence';
import { LockScreenNotice } from '@/features/quests';
import { useJournalState } from '@/store/hooks';

import { CurrentQuestCard } from '../components/current-quest-card';
import { PredictionRow } from '../components/prediction-row';
import { Suggestions } from '../components/suggestions';
import { TodayHeader } from '../components/today-header';

export function TodayScreen(): ReactNode {
  const state = useJournalState();
  const current = currentQuest(state);
  const predictions = openPredictions(state.journal);
  const ofCurrent = predictions.find((each) => each.questId === current?.id);
  return (
    <Screen>
      <TodayHeader />
      <CheckInBanner />
      {current && <CurrentQuestCard quest={current} prediction={ofCurrent} />}
      {current && <LockScreenNotice />}
      {predictions
        .filter((prediction) => prediction !== ofCurrent)
        .map((prediction) => (
          <PredictionRow key={prediction.questId} prediction={prediction} />
        ))}
      {recentlyIncomplete(state).map((attempt) => (
        <IncompleteRow key={attempt.id} attempt={attempt} />
      ))}
      <Suggestions />
    </Screen>
  );
}
