import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo, Screen } from '@/components/screen';
import { LineLink } from '@/components/ui';
import { openPrediction } from '@/domain/attempts/predictions';
import { currentQuest } from '@/domain/quests/current-quest';
import { todaysPrompt } from '@/domain/today/prompt';
import { plural } from '@/domain/words/labels';
import { CheckInBanner } from '@/features/check-in';
import { LockScreenNotice, OwnAskButton } from '@/features/quests';
import { useJournalState } from '@/store/hooks';

import { CurrentQuestCard } from '../components/current-quest-card';
import { DoneToday } from '../components/done-today';
import { PromptCard } from '../components/prompt-card';
import { SkippedYesterday, Suggestions } from '../components/suggestions';
import { TodayHeader } from '../components/today-header';
import { WaitingList } from '../components/waiting-list';
import { useUnfinishedAttempts } from '../hooks/use-unfinished-attempts';

/** Above the suggestions come at most the banner, one card and one prompt. */
export function TodayScreen(): ReactNode {
  const state = useJournalState();
  const { journal, today } = state;
  const unfinished = useUnfinishedAttempts();
  const current = currentQuest(state);
  const prompt = todaysPrompt(state);
  const done = journal.attempts.range(today);
  const latest = done.at(-1);
  const card = current ?? latest;
  return (
    <Screen topKey={`${card?.id} ${journal.settings.currentQuestSetAt}`}>
      <TodayHeader isCrowded={current !== undefined && prompt !== undefined} />
      <CheckInBanner />
      {current ? (
        <CurrentQuestCard
          quest={current}
          prediction={openPrediction(journal, current.id)}
          isHalfWritten={unfinished.some(
            ({ questId }) => questId === current.id
          )}
        />
      ) : (
        latest && <DoneToday latest={latest} others={done.length - 1} />
      )}
      {prompt ? (
        <PromptCard prompt={prompt} />
      ) : (
        current && <LockScreenNotice />
      )}
      <Suggestions />
      <OwnAskButton />
      {current && latest && (
        <LineLink
          icon="check-circle"
          title={`Done today · ${plural(done.length, 'attempt')}`}
          onPress={() => router.navigate(pathTo('day', today))}
        />
      )}
      {prompt && current && <LockScreenNotice />}
      <WaitingList unfinished={unfinished} shownAbove={card?.id} />
      <SkippedYesterday />
    </Screen>
  );
}
