import { type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { type Finding } from '@/domain/evidence/tally-words';

export function FindingText({ finding }: { finding: Finding }): ReactNode {
  return (
    <>
      <Text variant="display">{finding.headline}</Text>
      {finding.detail !== undefined && (
        <Text variant="caption" tone="muted" className="roomy:text-base">
          {finding.detail}
        </Text>
      )}
    </>
  );
}
