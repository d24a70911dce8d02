import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import { Heading, LineLink } from '@/components/ui';
import { recentlyIncomplete } from '@/domain/attempts/incomplete';
import { openPredictions } from '@/domain/attempts/predictions';
import { nameDay } from '@/domain/calendar/dates';
import { IncompleteRow } from '@/features/evidence';
import { useJournalState } from '@/store/hooks';
import { type UnfinishedAttempt } from '@/store/unfinished-attempts';

const TITLE = 'When you have a moment';

type Props = {
  unfinished: UnfinishedAttempt[];
  /** The id of the quest or attempt that has the card above the suggestions. */
  shownAbove: string | undefined;
};

export function WaitingList({ unfinished, shownAbove }: Props): ReactNode {
  const state = useJournalState();
  const predictions = openPredictions(state.journal).filter(
    ({ questId }) => questId !== shownAbove
  );
  const drafts = unfinished.filter(
    ({ questId }) =>
      questId !== shownAbove &&
      !predictions.some((each) => each.questId === questId)
  );
  const taps = recentlyIncomplete(state).filter(({ id }) => id !== shownAbove);
  if (predictions.length + drafts.length + taps.length === 0) return null;
  return (
    <View role="group" aria-label={TITLE} className="gap-2">
      <Heading>{TITLE}</Heading>
      {predictions.map(({ questId, questTitle, date }) => (
        <LineLink
          key={questId}
          icon="clock"
          title={questTitle}
          detail={nameDay(date, state.today)}
          call="How did it go?"
          onPress={() => router.navigate(pathTo('attempt', questId))}
        />
      ))}
      {drafts.map(({ questId, title, date }) => (
        <LineLink
          key={questId ?? ''}
          icon="edit-3"
          title={title}
          detail={date ? nameDay(date, state.today) : undefined}
          call="Finish and save"
          onPress={() =>
            router.navigate(
              questId === null ? '/ask' : pathTo('attempt', questId)
            )
          }
        />
      ))}
      {taps.map((attempt) => (
        <IncompleteRow key={attempt.id} attempt={attempt} />
      ))}
    </View>
  );
}
