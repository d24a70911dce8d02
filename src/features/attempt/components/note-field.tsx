import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { FormText } from '@/components/form';
import { Button } from '@/components/ui';
import { type JournalEntry } from '@/domain/journal/model';
import { pathToEditEntry } from '@/features/journal';

import { type AttemptFormApi } from '../attempt-form';

type Props = { form: AttemptFormApi; saved?: JournalEntry };

export function NoteField({ form, saved }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(form.getValues('note') !== '');
  if (isOpen) {
    return (
      <FormText
        control={form.control}
        name="note"
        label="Journal note"
        placeholder="What do you want to remember?"
        optional
      />
    );
  }
  return (
    <Button
      variant="link"
      icon="edit-3"
      label={saved ? 'Edit the journal note' : 'Add a journal note'}
      className="self-start"
      onPress={() =>
        saved ? router.navigate(pathToEditEntry(saved.id)) : setIsOpen(true)
      }
    />
  );
}
