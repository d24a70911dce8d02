import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => unknown;
};

/** A button that asks before doing what cannot be undone. */
export function ConfirmButton({
  question,
  consequence,
  confirmLabel,
  onConfirm,
  ...button
}: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  function confirm(): void {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="danger" {...button} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={question}
          onClose={() => setIsAsking(false)}
          action={<Button label={confirmLabel} onPress={confirm} />}
        >
          <Text tone="muted">{consequence}</Text>
        </Dialog>
      )}
    </>
  );
}
