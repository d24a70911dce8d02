import { type ReactNode } from 'react';

import {
  DraftNotice,
  FormScale,
  FormText,
  useDraftForm,
} from '@/components/form';
import { FormScreen, goBack } from '@/components/screen';
import {
  Button,
  Card,
  Eyebrow,
  Pill,
  Spread,
  Text,
  Title,
} from '@/components/ui';
import { predictionBehind } from '@/domain/attempts/predictions';
import { nameDay } from '@/domain/calendar/dates';
import { happened } from '@/domain/evidence/evidence';
import { checkInForm } from '@/domain/journal/forms';
import { type Attempt, type CheckIn } from '@/domain/journal/model';
import { OUTCOME_LABELS } from '@/domain/words/labels';
import { GapBars, Quote } from '@/features/evidence';
import { useActions, useJournalState } from '@/store/hooks';

type Props = {
  attempt: Attempt;
  /** The check-in being corrected. */
  earlier?: CheckIn;
  onPassOver: () => void;
};

export function CheckInForm({
  attempt,
  earlier,
  onPassOver,
}: Props): ReactNode {
  const { checkIn, putOffCheckIn } = useActions();
  const { journal, today } = useJournalState();
  const { fearText } = predictionBehind(journal, attempt) ?? attempt;
  const draft = useDraftForm(`check-in/${attempt.id}`, checkInForm, {
    rating: earlier?.rating ?? null,
    text: earlier?.text ?? '',
  });
  const { control } = draft.form;
  const save = (): void => draft.submit((form) => checkIn(attempt.id, form));

  return (
    <FormScreen
      back="Check-in"
      action={
        !earlier && (
          <Button
            variant="link"
            label="Not now"
            className="px-3"
            onPress={() => putOffCheckIn() && goBack()}
          />
        )
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Title>Looking back, how do you see it now?</Title>
      <Card>
        <Spread>
          <Eyebrow>{nameDay(attempt.date, today)}</Eyebrow>
          <Pill label={OUTCOME_LABELS[attempt.outcome]} />
        </Spread>
        <Text variant="display">{attempt.questTitle}</Text>
        <Quote lead="You feared" tone="feared" words={fearText} lines={6} />
        <Quote
          lead="What happened"
          tone="happened"
          words={attempt.actualText}
          lines={6}
        />
        <GapBars attempt={attempt} />
      </Card>
      <DraftNotice draft={draft} />
      {happened(attempt) ? (
        <FormScale
          control={control}
          name="rating"
          label="Discomfort now"
          ends={['none', 'unbearable']}
        />
      ) : (
        <FormScale
          control={control}
          name="rating"
          label="How daunting is it now?"
          ends={['not at all', 'overwhelming']}
        />
      )}
      <FormText
        control={control}
        name="text"
        label="How you see it now"
        placeholder="What would you tell yourself before the next one?"
        optional
      />
      {!earlier && (
        <Button
          variant="link"
          icon="skip-forward"
          label="Pass this one over"
          className="self-start"
          onPress={onPassOver}
        />
      )}
    </FormScreen>
  );
}
