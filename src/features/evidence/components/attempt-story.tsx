import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathToCheckIn } from '@/components/screen';
import {
  Button,
  Caption,
  Card,
  Eyebrow,
  Text,
  type Tone,
} from '@/components/ui';
import { canCheckIn } from '@/domain/attempts/check-ins';
import { lookingBackLine } from '@/domain/evidence/looking-back';
import { noteOf } from '@/domain/journal/entries';
import { type Attempt } from '@/domain/journal/model';
import { VERDICT_LABELS } from '@/domain/words/labels';
import { useJournalState } from '@/store/hooks';

import { GapBars } from './gap-bars';

type PartProps = { label: string; tone: Tone; words?: string; aside?: string };

function Part({ label, tone, words, aside }: PartProps): ReactNode {
  if (!words && !aside) return null;
  return (
    <Card>
      <Eyebrow tone={tone}>{label}</Eyebrow>
      {words ? <Text selectable>{words}</Text> : null}
      {aside ? <Caption>{aside}</Caption> : null}
    </Card>
  );
}

/** What was feared, what happened and how it looks since. */
export function AttemptStory({ attempt }: { attempt: Attempt }): ReactNode {
  const { journal, today } = useJournalState();
  const checkIn = journal.checkIns.get(attempt.id);
  const verdict = attempt.fearCameTrue
    ? `Did what you feared happen? ${VERDICT_LABELS[attempt.fearCameTrue]}.`
    : undefined;
  return (
    <>
      {(!attempt.needsCompletion || checkIn) && (
        <Card>
          {checkIn && (
            <Text variant="display">
              {lookingBackLine(attempt, checkIn.rating)}
            </Text>
          )}
          <GapBars attempt={attempt} lookingBack={checkIn?.rating} />
        </Card>
      )}
      <Part label="You feared" tone="feared" words={attempt.fearText} />
      <Part
        label="What happened"
        tone="happened"
        words={attempt.actualText}
        aside={verdict}
      />
      <Part label="Looking back" tone="cream" words={checkIn?.text} />
      {canCheckIn(journal, attempt, today) && (
        <Button
          variant={checkIn ? 'link' : 'outline'}
          icon="coffee"
          label={checkIn ? 'Edit check-in' : 'Check in'}
          className={checkIn && 'self-start'}
          onPress={() => router.navigate(pathToCheckIn(attempt.id))}
        />
      )}
      <Part
        label="Journal note"
        tone="muted"
        words={noteOf(journal, attempt.id)?.body}
      />
    </>
  );
}
