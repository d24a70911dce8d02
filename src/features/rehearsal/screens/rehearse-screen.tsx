import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { DraftNotice, FormText, useDraftForm } from '@/components/form';
import { FormScreen, goBack } from '@/components/screen';
import { Button, Text, Title } from '@/components/ui';
import { rehearsalForm, savedRehearsalForm } from '@/domain/journal/forms';
import { type Quest } from '@/domain/journal/model';
import { lastRehearsal } from '@/domain/quests/rehearsals';
import { QuestGate } from '@/features/quests';
import { useActions, useJournal } from '@/store/hooks';

import { Checklist } from '../components/checklist';

function Rehearse({ quest }: { quest: Quest }): ReactNode {
  const { rehearse } = useActions();
  const last = lastRehearsal(useJournal(), quest.id);
  const draft = useDraftForm(
    `rehearsal/${quest.id}`,
    last ? savedRehearsalForm : rehearsalForm,
    {
      script: last?.script ?? quest.opener ?? '',
      checklist: last?.checklist ?? [],
    }
  );
  const { control } = draft.form;
  const save = (): void =>
    draft.submit((form) => rehearse(quest.id, form), goBack);

  return (
    <FormScreen
      back={quest.title}
      footer={<Button label="Save rehearsal" onPress={save} />}
    >
      <Title>Rehearse</Title>
      <Text tone="muted">
        {
          "Put it your own way, then say it aloud once. It'll be at hand when you go in."
        }
      </Text>
      <DraftNotice draft={draft} />
      <FormText
        control={control}
        name="script"
        label="Your script"
        hint={last && 'To remove it, empty it and save.'}
        size="long"
      />
      <Controller
        control={control}
        name="checklist"
        render={({ field }) => (
          <Checklist ticked={field.value} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}

export function RehearseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuestGate id={id}>{(quest) => <Rehearse quest={quest} />}</QuestGate>;
}
