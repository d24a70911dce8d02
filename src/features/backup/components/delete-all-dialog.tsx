import { type ReactNode, useState } from 'react';

import { Button, Dialog, Field, Input, Text } from '@/components/ui';
import { useActions, useAppState } from '@/store/hooks';

import { ExportButton } from './export-button';

const PROMPT = 'Type DELETE to confirm';

export function DeleteAllDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { deleteAllData } = useActions();
  const canExport = useAppState((state) => state.status !== 'unreadable');
  const [typed, setTyped] = useState('');

  function confirm(): void {
    onClose();
    deleteAllData();
  }

  return (
    <Dialog
      title="Delete all data?"
      onClose={onClose}
      action={
        <Button
          label="Delete everything"
          disabled={typed.trim().toUpperCase() !== 'DELETE'}
          onPress={confirm}
        />
      }
    >
      <Text tone="muted">
        Every attempt, entry, stamp and quest of your own will be gone from this
        phone for good. Unfinished drafts go too, and so do watch taps still on
        their way. Your purchases stay.
      </Text>
      {canExport && <ExportButton label="Export first" onFailure={onClose} />}
      <Field label={PROMPT}>
        <Input
          label={PROMPT}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </Field>
    </Dialog>
  );
}
