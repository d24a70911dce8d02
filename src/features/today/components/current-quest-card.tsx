import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import {
  Button,
  Caption,
  Card,
  Eyebrow,
  Tappable,
  Text,
} from '@/components/ui';
import { formatTime, nameDay } from '@/domain/calendar/dates';
import { keepsBackingOut } from '@/domain/evidence/quest-history';
import { yourEvidence } from '@/domain/evidence/your-evidence';
import { type Prediction, type Quest } from '@/domain/journal/model';
import { lastRehearsal } from '@/domain/quests/rehearsals';
import { FEAR_FIRST_HINT } from '@/domain/words/labels';
import { Quote } from '@/features/evidence';
import { SmallerOffer } from '@/features/quests';
import { useJournalState, useWallClock } from '@/store/hooks';

type Props = {
  quest: Quest;
  prediction?: Prediction;
  /** Its form was left with an outcome chosen. */
  isHalfWritten: boolean;
};

export function CurrentQuestCard({
  quest,
  prediction,
  isHalfWritten,
}: Props): ReactNode {
  const { journal, today } = useJournalState();
  const clock = useWallClock();
  const script = lastRehearsal(journal, quest.id)?.script;
  const evidence = prediction && yourEvidence(journal, prediction);
  const isUnderWay = prediction !== undefined || isHalfWritten;
  const leadsSmaller = !isUnderWay && keepsBackingOut(journal, quest.id);
  const wentIn =
    prediction &&
    (prediction.date === today
      ? `at ${formatTime(prediction.createdAt, clock)}`
      : nameDay(prediction.date, today));
  return (
    <Card edge={prediction ? 'feared' : 'earned'} className="gap-2">
      <Tappable
        role="button"
        onPress={() => router.navigate(pathTo('quest', quest.id))}
        className="gap-1 active:opacity-70"
      >
        <Eyebrow>
          {wentIn ? `Current quest · You went in ${wentIn}` : 'Current quest'}
        </Eyebrow>
        <Text variant="display" numberOfLines={3}>
          {quest.title}
        </Text>
        {prediction && (
          <Quote lead="You feared:" words={prediction.fearText} lines={2} />
        )}
        {evidence && <Text tone="happened">{evidence.sentence}</Text>}
        {!leadsSmaller && (
          <Quote
            lead={script ? 'Your script:' : 'You could say:'}
            words={script ?? quest.opener ?? ''}
            lines={3}
          />
        )}
      </Tappable>
      {leadsSmaller && <SmallerOffer quest={quest} />}
      <Button
        variant={leadsSmaller ? 'outline' : 'primary'}
        label={
          prediction
            ? 'How did it go?'
            : isHalfWritten
              ? 'Finish and save'
              : 'Log attempt'
        }
        onPress={() => router.navigate(pathTo('attempt', quest.id))}
      />
      {!isUnderWay && (
        <Caption className="text-center">{FEAR_FIRST_HINT}</Caption>
      )}
    </Card>
  );
}
