import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { DraftNotice } from '@/components/form';
import { goToToday, Screen } from '@/components/screen';
import { Button, Eyebrow, Title } from '@/components/ui';
import { fearForm } from '@/domain/journal/forms';
import { type Quest } from '@/domain/journal/model';
import { RetryNotice, ScriptCard } from '@/features/quests';
import { useActions } from '@/store/hooks';

import { type AttemptDraft } from '../attempt-form';
import { useFearChips } from '../hooks/use-fear-chips';
import { FearFields } from './fear-fields';

const FIELDS = fearForm.keyof().options;

type Props = { quest: Quest; draft: AttemptDraft; onAlreadyDone: () => void };

export function BeforeHalf({ quest, draft, onAlreadyDone }: Props): ReactNode {
  const { goIn } = useActions();
  const { form } = draft;

  // The form rechecks by itself only after a submit, and this half makes none.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = FIELDS.find((each) => each === name);
          if (field && form.getFieldState(field).invalid)
            void form.trigger(field);
        },
      }),
    [form]
  );

  const ifValid = (then: () => unknown) => async (): Promise<void> => {
    if (await form.trigger(FIELDS, { shouldFocus: true })) then();
  };

  return (
    <Screen
      back={quest.title}
      footer={
        <>
          <Button
            label="I'm going in"
            onPress={ifValid(
              () => goIn(quest, fearForm.parse(form.getValues())) && goToToday()
            )}
          />
          <Button
            variant="outline"
            label="I already did it"
            onPress={ifValid(onAlreadyDone)}
          />
        </>
      }
    >
      <View>
        <Eyebrow tone="feared">Before</Eyebrow>
        <Title>What do you fear will happen?</Title>
      </View>
      <RetryNotice questId={quest.id} />
      <DraftNotice draft={draft} />
      <FearFields form={form} chips={useFearChips(quest.id)} />
      <ScriptCard questId={quest.id} />
    </Screen>
  );
}
