import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Button, Card, Eyebrow, Tappable, Text } from '@/components/ui';
import {
  formatTime,
  type LocalDate,
  nameDay,
  type WallClock,
} from '@/domain/calendar/dates';
import { type Prediction, type Quest } from '@/domain/journal/model';
import { lastRehearsal } from '@/domain/quests/rehearsals';
import { Quote } from '@/features/evidence';
import { useJournalState, useWallClock } from '@/store/hooks';

const wentIn = (
  { date, createdAt }: Prediction,
  today: LocalDate,
  clock: WallClock
): string =>
  date === today ? `at ${formatTime(createdAt, clock)}` : nameDay(date, today);

type Props = { quest: Quest; prediction?: Prediction };

export function CurrentQuestCard({ quest, prediction }: Props): ReactNode {
  const { journal, today } = useJournalState();
  const clock = useWallClock();
  const script = lastRehearsal(journal, quest.id)?.script;
  return (
    <Card edge={prediction ? 'feared' : 'earned'} className="gap-3">
      <Tappable
        role="button"
        onPress={() => router.navigate(pathTo('quest', quest.id))}
        className="gap-1 active:opacity-70"
      >
        <Eyebrow>
          {prediction
            ? `Current quest · You went in ${wentIn(prediction, today, clock)}`
            : 'Current quest'}
        </Eyebrow>
        <Text variant="display">{quest.title}</Text>
        {prediction && (
          <Quote lead="You feared:" words={prediction.fearText} lines={3} />
        )}
        {script ? (
          <Quote lead="Your script:" words={script} lines={4} />
        ) : (
          <Quote lead="You could say:" words={quest.opener ?? ''} />
        )}
      </Tappable>
      <Button
        label={prediction ? 'How did it go?' : 'Log attempt'}
        onPress={() => router.navigate(pathTo('attempt', quest.id))}
      />
    </Card>
  );
}
