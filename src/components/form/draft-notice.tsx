import { type ReactNode } from 'react';

import { Caption, ConfirmButton, Spread } from '@/components/ui';

type Props = { draft: { isResumed: boolean; startOver: () => void } };

export function DraftNotice({ draft }: Props): ReactNode {
  if (!draft.isResumed) return null;
  return (
    <Spread className="rounded-xl bg-quiet px-4">
      <Caption>Your draft was kept.</Caption>
      <ConfirmButton
        variant="link"
        label="Start over"
        question="Start over?"
        consequence="What you've put in this form and not saved will be cleared."
        confirmLabel="Clear the draft"
        onConfirm={draft.startOver}
      />
    </Spread>
  );
}
