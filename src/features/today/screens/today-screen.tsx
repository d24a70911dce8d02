import { type ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { currentQuest } from '@/domain/current-quest';
import { recentlyIncomplete } from '@/domain/incomplete';
import { openPredictions } from '@/domain/predictions';
import { CheckInBanner } from '@/features/check-in';
import { IncompleteRow } from '@/features/evidence';
import { LockScreenNotice } from '@/features/quests';
import { usePresent } from '@/store/hooks';

import { CurrentQuestCard } from '../components/current-quest-card';
import { PredictionRow } from '../components/prediction-row';
import { Suggestions } from '../components/suggestions';
import { TodayHeader } from '../components/today-header';

export function TodayScreen(): ReactNode {
  const present = usePresent();
  const current = currentQuest(present);
  const predictions = openPredictions(present.journal);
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
      {recentlyIncomplete(present).map((attempt) => (
        <IncompleteRow key={attempt.id} attempt={attempt} />
      ))}
      <Suggestions />
    </Screen>
  );
}
