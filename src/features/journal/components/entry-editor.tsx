import { type ReactNode } from 'react';

import {
  DraftNotice,
  FormChoices,
  FormText,
  useDraftForm,
} from '@/components/form';
import { FormScreen, goBack } from '@/components/screen';
import { Button, optionsOf, Text, Title } from '@/components/ui';
import { nameMoment } from '@/domain/calendar/dates';
import { attemptOf } from '@/domain/journal/entries';
import { entryForm } from '@/domain/journal/forms';
import { type JournalEntry, MOODS } from '@/domain/journal/model';
import { MOOD_LABELS } from '@/domain/words/labels';
import { useActions, useJournalState, useWallClock } from '@/store/hooks';

export function EntryEditor({ entry }: { entry?: JournalEntry }): ReactNode {
  const { saveEntry } = useActions();
  const { journal, today } = useJournalState();
  const clock = useWallClock();
  const attempt = entry && attemptOf(journal.attempts, entry);
  const draft = useDraftForm(`entry/${entry?.id ?? 'new'}`, entryForm, {
    body: entry?.body ?? '',
    mood: entry?.mood ?? null,
  });
  const { control } = draft.form;
  const save = (): void =>
    draft.submit((form) => saveEntry(form, entry), goBack);

  return (
    <FormScreen
      back={entry ? nameMoment(entry.createdAt, today, clock) : 'Journal'}
      footer={<Button label="Save" onPress={save} />}
    >
      <Title>{entry ? 'Edit entry' : 'New entry'}</Title>
      <Text tone="muted">
        {attempt
          ? `On “${attempt.questTitle}”`
          : 'A mood, a few words, or both.'}
      </Text>
      <DraftNotice draft={draft} />
      <FormChoices
        control={control}
        name="mood"
        label="Mood"
        optional
        options={optionsOf(MOODS, MOOD_LABELS)}
      />
      <FormText
        control={control}
        name="body"
        label="Your words"
        placeholder="What did you learn? How did it feel?"
        size="long"
      />
    </FormScreen>
  );
}
