import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DraftNotice, useDraftForm } from '@/components/form';
import { goBack, goToToday, NotFoundScreen, Screen } from '@/components/screen';
import { Button, Title } from '@/components/ui';
import { predictionBehind } from '@/domain/attempts/predictions';
import { findAttempt } from '@/domain/evidence/evidence';
import { noteOf } from '@/domain/journal/entries';
import { attemptForm } from '@/domain/journal/forms';
import { type Attempt } from '@/domain/journal/model';
import { DoubleNotice } from '@/features/evidence';
import { useActions, useJournal } from '@/store/hooks';

import { formFrom } from '../attempt-form';
import { FearFields } from '../components/fear-fields';
import { NoteField } from '../components/note-field';
import { OutcomeFields } from '../components/outcome-fields';
import { useFearChips } from '../hooks/use-fear-chips';

function EditAttempt({ attempt }: { attempt: Attempt }): ReactNode {
  const { editAttempt } = useActions();
  const journal = useJournal();
  const draft = useDraftForm(
    `attempt-edit/${attempt.id}`,
    attemptForm,
    formFrom({ ...attempt, ...predictionBehind(journal, attempt) })
  );
  const save = (): void =>
    draft.submit((form) => editAttempt(attempt, form), goBack);

  return (
    <Screen
      back={attempt.questTitle}
      footer={<Button label="Save" onPress={save} />}
    >
      <Title>
        {attempt.needsCompletion ? 'Add the details' : 'Edit attempt'}
      </Title>
      <DoubleNotice attempt={attempt} onRemoved={goToToday} />
      <DraftNotice draft={draft} />
      <FearFields form={draft.form} chips={useFearChips(attempt.questId)} />
      <OutcomeFields form={draft.form} />
      <NoteField form={draft.form} saved={noteOf(journal, attempt.id)} />
    </Screen>
  );
}

export function EditAttemptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [attempt] = useState(findAttempt(useJournal(), id));
  return attempt ? <EditAttempt attempt={attempt} /> : <NotFoundScreen />;
}
