import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DraftNotice } from '@/components/form';
import { goBack, Screen } from '@/components/screen';
import {
  Button,
  Card,
  ConfirmButton,
  Eyebrow,
  Select,
  Title,
} from '@/components/ui';
import { attemptDays } from '@/domain/attempts/attempts';
import { nameDay } from '@/domain/calendar/dates';
import { type Prediction, type QuestFacts } from '@/domain/journal/model';
import { Quote } from '@/features/evidence';
import { useActions, useToday } from '@/store/hooks';

import { type AttemptDraft } from '../attempt-form';
import { NoteField } from './note-field';
import { OutcomeFields } from './outcome-fields';

type Props = {
  facts: QuestFacts;
  draft: AttemptDraft;
  prediction?: Prediction;
  onBack?: () => void;
};

function DayChoice({
  draft,
  prediction,
}: Pick<Props, 'draft' | 'prediction'>): ReactNode {
  const today = useToday();
  const { field } = useController({
    control: draft.form.control,
    name: 'date',
  });
  const { days, day } = attemptDays(today, prediction, field.value);
  return (
    <Select
      label="Count it for"
      options={days.map((value) => ({ value, label: nameDay(value, today) }))}
      value={day}
      onChange={field.onChange}
      className="shrink rounded-xl"
    />
  );
}

export function AfterHalf({
  facts,
  draft,
  prediction,
  onBack,
}: Props): ReactNode {
  const { logAttempt, discardPrediction } = useActions();
  const { fearText, fearLevel } = draft.form.getValues();
  const save = (): void =>
    draft.submit(
      (form) => logAttempt(facts, form),
      () => router.replace('/celebration')
    );

  return (
    <Screen
      back={facts.questTitle}
      onBack={onBack}
      action={
        prediction && (
          <ConfirmButton
            variant="link"
            label="Discard"
            className="px-3"
            question="Discard this prediction?"
            consequence="What you wrote here will be gone. If the moment never came, you can save it as “Didn't happen” instead."
            confirmLabel="Discard it"
            onConfirm={() => discardPrediction(facts.questId) && goBack()}
          />
        )
      }
      footer={
        <View className="flex-row gap-3">
          <DayChoice draft={draft} prediction={prediction} />
          <Button label="Save" className="grow" onPress={save} />
        </View>
      }
    >
      <View>
        <Eyebrow tone="happened">After</Eyebrow>
        <Title>How did it go?</Title>
      </View>
      <Card edge="feared" className="bg-quiet py-2.5">
        <Quote
          lead={`You feared, at ${fearLevel}:`}
          words={fearText.trim()}
          lines={4}
        />
      </Card>
      <DraftNotice draft={draft} />
      <OutcomeFields form={draft.form} />
      <NoteField form={draft.form} />
    </Screen>
  );
}
