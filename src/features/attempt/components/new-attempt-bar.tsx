import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import {
  daysOnOffer,
  daysToMoveTo,
  settleDay,
} from '@/domain/attempts/attempt-days';
import { localDate } from '@/domain/calendar/dates';
import { type Attempt, type Prediction } from '@/domain/journal/model';
import { useJournalState, useServices, useWallClock } from '@/store/hooks';

import { type AttemptFormApi } from '../attempt-form';
import { SaveBar } from './save-bar';

type Props = {
  form: AttemptFormApi;
  prediction?: Prediction;
  /** The tap that the form takes the place of. */
  sameAs?: Attempt;
  onSave: () => void;
};

/** Settles the form's day when its outcome is first chosen. */
export function NewAttemptBar({
  form,
  prediction,
  sameAs,
  onSave,
}: Props): ReactNode {
  const { clock } = useServices();
  const { journal, today } = useJournalState();
  const wallClock = useWallClock();
  const [outcome, date, answeredOn] = useWatch({
    control: form.control,
    name: ['outcome', 'date', 'answeredOn'],
  });

  const hadOutcome = useRef(outcome !== null);
  useLayoutEffect(() => {
    const isFirstChoice = !hadOutcome.current && outcome !== null;
    hadOutcome.current = outcome !== null;
    if (!isFirstChoice) return;
    const settled = settleDay(localDate(clock.now()), date, prediction);
    form.setValue('answeredOn', settled.answeredOn);
    form.setValue('date', settled.date);
  }, [clock, date, form, outcome, prediction]);

  return (
    <SaveBar
      days={
        sameAs
          ? daysToMoveTo({ journal, today, wallClock }, sameAs)
          : daysOnOffer(today, { date, answeredOn }, prediction)
      }
      day={outcome === null ? settleDay(today, date, prediction).date : date}
      onDay={(day) => form.setValue('date', day)}
      onSave={onSave}
    />
  );
}
