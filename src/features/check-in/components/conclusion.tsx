import { type ReactNode } from 'react';

import { Screen } from '@/components/screen';
import {
  Caption,
  Card,
  Eyebrow,
  Note,
  Text,
  Title,
  useAnnouncement,
} from '@/components/ui';
import { nextSteps } from '@/domain/attempts/next-steps';
import { nameDay } from '@/domain/calendar/dates';
import { isRated } from '@/domain/evidence/evidence';
import { lookingBackLine } from '@/domain/evidence/looking-back';
import { lastWords } from '@/domain/evidence/quest-history';
import { type Attempt, type CheckIn } from '@/domain/journal/model';
import { availableQuest } from '@/domain/quests/catalog';
import { GapBars, Quote } from '@/features/evidence';
import { useJournalState } from '@/store/hooks';

import { NextSteps } from './next-steps';

type Props = {
  attempt: Attempt;
  checkIn: CheckIn;
  mentionsSupport: boolean;
  footer: ReactNode;
};

export function Conclusion({
  attempt,
  checkIn,
  mentionsSupport,
  footer,
}: Props): ReactNode {
  const state = useJournalState();
  const line = lookingBackLine(attempt, checkIn.rating);
  useAnnouncement(line);
  const words =
    availableQuest(state, attempt.questId) &&
    lastWords(state.journal, attempt.questId);
  const willBeQuoted =
    checkIn.text !== '' &&
    isRated(attempt) &&
    words?.attempt === attempt &&
    !words.areHard;
  return (
    <Screen back="Check-in" footer={footer}>
      <Title>{line}</Title>
      {mentionsSupport && (
        <Note icon="heart" tone="cream">
          {
            "The last few have stayed heavy, and you don't have to carry that alone. A doctor or therapist is a good person to talk to."
          }
        </Note>
      )}
      <Card className="gap-1.5 bg-card">
        <Eyebrow tone="happened">{nameDay(attempt.date, state.today)}</Eyebrow>
        <Text variant="display">{attempt.questTitle}</Text>
        <GapBars attempt={attempt} lookingBack={checkIn.rating} />
        <Quote words={checkIn.text} lines={6} />
        {willBeQuoted && (
          <Caption>{"You'll see this before you next try it."}</Caption>
        )}
      </Card>
      <NextSteps
        outcome={attempt.outcome}
        steps={nextSteps(state, attempt, checkIn.rating)}
      />
    </Screen>
  );
}
