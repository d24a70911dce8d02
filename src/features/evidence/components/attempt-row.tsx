import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Caption, LinkCard, Note, Pill, Spread, Text } from '@/components/ui';
import { nameDay } from '@/domain/calendar/dates';
import { happened, HARD_RATING, isRated } from '@/domain/evidence/evidence';
import { type Attempt, type Verdict } from '@/domain/journal/model';
import { excerpt } from '@/domain/words/excerpt';
import {
  INCOMPLETE_LABEL,
  OUTCOME_LABELS,
  STAT_LABELS,
} from '@/domain/words/labels';
import { useAppState, useToday } from '@/store/hooks';

import { GapBars } from './gap-bars';
import { Quote } from './quote';

const A_LINE = 120;

/** Said when the person wrote nothing of what happened. */
const VERDICT_LINES: Record<Verdict, string> = {
  no: "Your fear didn't come true",
  partly: 'Your fear partly came true',
  yes: 'Your fear came true',
};

export function AttemptRow({ item: attempt }: { item: Attempt }): ReactNode {
  const day = nameDay(attempt.date, useToday());
  const { fearLevel, fearCameTrue } = attempt;
  const fear = excerpt(attempt.fearText, A_LINE);
  const story = excerpt(attempt.actualText, A_LINE);
  const hasBars = isRated(attempt);
  const later = useAppState(
    (state) => state.journal.checkIns.get(attempt.id)?.rating ?? 0
  );
  return (
    <LinkCard
      trailing={null}
      onPress={() => router.navigate(pathTo('logged', attempt.id))}
    >
      <Spread>
        <Caption>{`${day} · ${STAT_LABELS[attempt.stat]}`}</Caption>
        <Pill label={OUTCOME_LABELS[attempt.outcome]} />
      </Spread>
      <Text variant="strong">{attempt.questTitle}</Text>
      <Quote
        lead={
          hasBars || fearLevel === null ? 'Feared' : `Feared at ${fearLevel}`
        }
        tone="feared"
        words={fear}
        lines={1}
      />
      <Quote
        lead={happened(attempt) ? 'Happened' : 'You wrote'}
        tone="happened"
        words={story}
        lines={1}
      />
      {story === '' && fearCameTrue !== null && (
        <Text tone="happened">{VERDICT_LINES[fearCameTrue]}</Text>
      )}
      {hasBars && (
        <GapBars
          attempt={attempt}
          // A hard check-in is shown, or the row would call the attempt easier than it now looks.
          lookingBack={later >= HARD_RATING ? later : undefined}
        />
      )}
      {attempt.needsCompletion && (
        <Note icon="edit-3" tone="earned">
          {INCOMPLETE_LABEL}
        </Note>
      )}
    </LinkCard>
  );
}
