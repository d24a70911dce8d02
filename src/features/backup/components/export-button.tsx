import { type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/ui';

import { useExport } from '../hooks/use-export';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & {
  /** A dialog closes on this, so that nothing is replaced on the strength of a backup that failed. */
  onFailure?: () => void;
};

export function ExportButton({ onFailure, ...button }: Props): ReactNode {
  const { run, isBusy } = useExport(onFailure);
  return <Button variant="outline" {...button} busy={isBusy} onPress={run} />;
}
