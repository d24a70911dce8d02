import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui';
import { useActions } from '@/store/hooks';

import { useExport } from '../hooks/use-export';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & {
  /** A dialog closes on this, so that nothing is replaced on the strength of a backup that failed. */
  onFailure?: () => void;
};

/** It says for itself that it saved, since a dialog covers the toast. */
function FolderButton({ onFailure }: Pick<Props, 'onFailure'>): ReactNode {
  const { run, isBusy } = useExport('folder');
  const [isSaved, setIsSaved] = useState(false);

  async function save(): Promise<void> {
    const result = await run();
    if (result === 'failed') onFailure?.();
    if (result !== 'cancelled') setIsSaved(result === 'saved');
  }

  return (
    <Button
      variant="link"
      icon={isSaved ? 'check' : 'folder'}
      label={isSaved ? 'Saved to your folder' : 'Save to a folder'}
      busy={isBusy}
      onPress={save}
    />
  );
}

/** Opens the share sheet. Where that cannot save a file, "Save to a folder" comes with it. */
export function ExportButton({ onFailure, ...button }: Props): ReactNode {
  const { canSaveToFolder } = useActions();
  const { run, isBusy } = useExport('sheet');

  async function share(): Promise<void> {
    if ((await run()) === 'failed') onFailure?.();
  }

  return (
    <>
      <Button variant="outline" {...button} busy={isBusy} onPress={share} />
      {canSaveToFolder && <FolderButton onFailure={onFailure} />}
    </>
  );
}
