import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { pathTo } from '@/components/screen';
import { Button, Card, Eyebrow, Text } from '@/components/ui';
import { formatTime, type LocalDate, nameDay } from '@/domain/dates';
import { type Prediction, type Quest } from '@/domain/model';
import { lastRehearsal } from '@/domain/rehearsals';
import { Quote } from '@/features/evidence';
import { usePresent } from '@/store/hooks';

const wentIn = ({ date, createdAt }: Prediction, today: LocalDate): string =>
  date === today ? `at ${formatTime(createdAt)}` : nameDay(date, today);

type Props = { quest: Quest; prediction?: Prediction };

export function CurrentQuestCard({ quest, prediction }: Props): ReactNode {
  const { journal, today } = usePresent();
  const script = lastRehearsal(journal, quest.id)?.script;
  return (
    <Card edge={prediction ? 'feared' : 'earned'} className="gap-3">
      <Pressable
        role="button"
        onPress={() => router.navigate(pathTo('quest', quest.id))}
        className="gap-1 active:opacity-70"
      >
        <Eyebrow>
          {prediction
            ? `Current quest · You went in ${wentIn(prediction, today)}`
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
      </Pressable>
      <Button
        label={prediction ? 'How did it go?' : 'Log attempt'}
        onPress={() => router.navigate(pathTo('attempt', quest.id))}
      />
    </Card>
  );
}
