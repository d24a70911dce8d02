import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DraftNotice } from '@/components/form';
import { FormScreen, goBack } from '@/components/screen';
import { Card, ConfirmButton, IconButton, Title } from '@/components/ui';
import { recentlyIncomplete } from '@/domain/attempts/incomplete';
import { type Prediction, type QuestFacts } from '@/domain/journal/model';
import { Quote } from '@/features/evidence';
import { useActions, useAppState } from '@/store/hooks';

import { type AttemptDraft } from '../attempt-form';
import { useQuestId } from '../hooks/use-quest-id';
import { NewAttemptBar } from './new-attempt-bar';
import { NoteField } from './note-field';
import { OutcomeFields } from './outcome-fields';
import { TapQuestion } from './tap-question';

type Props = {
  /** None for an ask of the person's own. */
  facts?: QuestFacts;
  draft: AttemptDraft;
  prediction?: Prediction;
  onEditFear: () => void;
};

export function AfterHalf({
  facts,
  draft,
  prediction,
  onEditFear,
}: Props): ReactNode {
  const { logAttempt, discardPrediction } = useActions();
  const { form } = draft;
  const [{ ask, fearText, fearLevel }] = useState(() => form.getValues());
  const questId = useQuestId(form, facts?.questId);
  const tap = useAppState((state) =>
    recentlyIncomplete(state).find(
      (each) =>
        each.questId === questId &&
        !each.isSeparate &&
        each.createdAt >= (prediction?.createdAt ?? '')
    )
  );
  const [sameId, setSameId] = useState<string>();
  const sameAs = tap?.id === sameId ? tap : undefined;
  const save = (): void =>
    draft.submit(
      (values) => logAttempt(facts ?? values.ask!, values, sameAs),
      () => router.replace('/celebration')
    );

  return (
    <FormScreen
      back={facts?.questTitle ?? ask?.title}
      onBack={prediction ? undefined : onEditFear}
      action={
        prediction && (
          <ConfirmButton
            variant="link"
            label="Discard"
            className="px-3"
            question="Discard this prediction?"
            consequence="What you wrote here will be gone. If the moment never came, you can save it as “Didn't happen” instead."
            confirmLabel="Discard it"
            onConfirm={() => discardPrediction(questId) && goBack()}
          />
        )
      }
      footer={
        <NewAttemptBar
          form={form}
          prediction={prediction}
          sameAs={sameAs}
          onSave={save}
        />
      }
    >
      <Title>How did it go?</Title>
      <Card
        edge="feared"
        className="flex-row items-start gap-0 bg-quiet py-0 pr-0"
      >
        <View className="flex-1 py-2.5">
          <Quote
            lead={`You feared, at ${fearLevel}:`}
            words={fearText.trim()}
          />
        </View>
        <IconButton name="edit-2" label="Edit the fear" onPress={onEditFear} />
      </Card>
      {tap && (
        <TapQuestion
          tap={tap}
          isSame={sameAs !== undefined}
          onSame={() => {
            setSameId(tap.id);
            form.setValue('date', tap.date);
            form.setValue('outcome', form.getValues('outcome') ?? tap.outcome);
          }}
        />
      )}
      <DraftNotice draft={draft} />
      <OutcomeFields form={form} />
      <NoteField form={form} />
    </FormScreen>
  );
}
