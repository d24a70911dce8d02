import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { DraftNotice, useDraftForm } from '@/components/form';
import {
  FormScreen,
  goBack,
  goToToday,
  NotFoundScreen,
  useLastSeen,
} from '@/components/screen';
import { Title } from '@/components/ui';
import { daysToMoveTo } from '@/domain/attempts/attempt-days';
import { predictionBehind } from '@/domain/attempts/predictions';
import { findAttempt } from '@/domain/evidence/evidence';
import { noteOf } from '@/domain/journal/entries';
import { attemptForm } from '@/domain/journal/forms';
import { type Attempt } from '@/domain/journal/model';
import { DoubleNotice } from '@/features/evidence';
import {
  useActions,
  useJournal,
  useJournalState,
  useWallClock,
} from '@/store/hooks';

import { formFrom } from '../attempt-form';
import { FearFields } from '../components/fear-fields';
import { NoteField } from '../components/note-field';
import { OutcomeFields } from '../components/outcome-fields';
import { SaveBar } from '../components/save-bar';

function EditAttempt({ attempt }: { attempt: Attempt }): ReactNode {
  const { editAttempt } = useActions();
  const { journal, today } = useJournalState();
  const days = daysToMoveTo(
    { journal, today, wallClock: useWallClock() },
    attempt
  );
  const draft = useDraftForm(`attempt-edit/${attempt.id}`, attemptForm, {
    ...formFrom({ ...attempt, ...predictionBehind(journal, attempt) }),
    date: attempt.date,
  });
  const save = (): void =>
    draft.submit((form) => editAttempt(attempt, form), goBack);

  return (
    <FormScreen
      back={attempt.questTitle}
      footer={
        <Controller
          control={draft.form.control}
          name="date"
          render={({ field }) => (
            <SaveBar
              days={days}
              day={field.value}
              onDay={field.onChange}
              onSave={save}
            />
          )}
        />
      }
    >
      <Title>
        {attempt.needsCompletion ? 'Add the details' : 'Edit attempt'}
      </Title>
      <DoubleNotice attempt={attempt} onRemoved={goToToday} />
      <DraftNotice draft={draft} />
      <FearFields form={draft.form} questId={attempt.questId} />
      <OutcomeFields form={draft.form} />
      <NoteField form={draft.form} saved={noteOf(journal, attempt.id)} />
    </FormScreen>
  );
}

export function EditAttemptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const attempt = useLastSeen(findAttempt(useJournal(), id));
  return attempt ? (
    <EditAttempt key={attempt.id} attempt={attempt} />
  ) : (
    <NotFoundScreen />
  );
}
