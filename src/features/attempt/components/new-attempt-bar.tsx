import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { daysOnOffer, settleDay } from '@/domain/attempts/attempt-days';
import { localDate } from '@/domain/calendar/dates';
import { type Prediction } from '@/domain/journal/model';
import { useServices, useToday } from '@/store/hooks';

import { type AttemptFormApi } from '../attempt-form';
import { SaveBar } from './save-bar';

type Props = {
  form: AttemptFormApi;
  prediction?: Prediction;
  onSave: () => void;
};

/** Settles the form's day when its outcome is first chosen. */
export function NewAttemptBar({ form, prediction, onSave }: Props): ReactNode {
  const { clock } = useServices();
  const today = useToday();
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
      days={daysOnOffer(today, { date, answeredOn }, prediction)}
      day={outcome === null ? settleDay(today, date, prediction).date : date}
      onDay={(day) => form.setValue('date', day)}
      onSave={onSave}
    />
  );
}
