import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import {
  DraftNotice,
  FormChoices,
  FormText,
  useDraftForm,
} from '@/components/form';
import {
  goBack,
  NotFoundScreen,
  Screen,
  useLastSeen,
} from '@/components/screen';
import { Button, ConfirmButton, optionsOf, Text, Title } from '@/components/ui';
import { nameMoment } from '@/domain/calendar/dates';
import { findAttempt } from '@/domain/evidence/evidence';
import { findEntry } from '@/domain/journal/entries';
import { entryForm } from '@/domain/journal/forms';
import { type JournalEntry, MOODS } from '@/domain/journal/model';
import { MOOD_LABELS } from '@/domain/words/labels';
import {
  useActions,
  useJournal,
  useJournalState,
  useWallClock,
} from '@/store/hooks';

const NEW = 'new';

function Editor({ entry }: { entry?: JournalEntry }): ReactNode {
  const { saveEntry, deleteEntry } = useActions();
  const { journal, today } = useJournalState();
  const clock = useWallClock();
  const attempt = findAttempt(journal, entry?.attemptId ?? null);
  const draft = useDraftForm(`entry/${entry?.id ?? NEW}`, entryForm, {
    body: entry?.body ?? '',
    mood: entry?.mood ?? null,
  });
  const { control } = draft.form;
  const save = (): void =>
    draft.submit((form) => saveEntry(form, entry), goBack);

  return (
    <Screen
      back={entry ? nameMoment(entry.createdAt, today, clock) : 'Journal'}
      footer={<Button label="Save" onPress={save} />}
    >
      <Title>{entry ? 'Journal entry' : 'New entry'}</Title>
      {attempt && <Text tone="muted">{`On “${attempt.questTitle}”`}</Text>}
      <DraftNotice draft={draft} />
      <FormText
        control={control}
        name="body"
        label="Your words"
        placeholder="What did you learn? How did it feel?"
        size="long"
      />
      <FormChoices
        control={control}
        name="mood"
        label="Mood"
        optional
        options={optionsOf(MOODS, MOOD_LABELS)}
      />
      {entry && (
        <ConfirmButton
          icon="trash-2"
          label="Delete entry"
          question="Delete this entry?"
          consequence="Its words will be gone for good."
          confirmLabel="Delete"
          onConfirm={() => deleteEntry(entry) && goBack()}
        />
      )}
    </Screen>
  );
}

export function JournalEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useLastSeen(findEntry(useJournal(), id));
  return entry || id === NEW ? <Editor entry={entry} /> : <NotFoundScreen />;
}
