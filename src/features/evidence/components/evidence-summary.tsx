import { type ReactNode } from 'react';

import { Card, Text } from '@/components/ui';
import {
  evidenceSentence,
  formatMean,
  meansOf,
  type Tally,
} from '@/domain/evidence/tally';

export function EvidenceSummary({ tally }: { tally: Tally }): ReactNode {
  const sentence = evidenceSentence(tally);
  const means = meansOf(tally);
  const [fear, felt] = [means?.fear, means?.felt].map(formatMean);
  return (
    <Card edge="happened">
      {sentence !== null && <Text variant="display">{sentence}</Text>}
      <Text tone="muted">
        {means
          ? `On average you feared ${fear} and felt ${felt}.`
          : `Average fear: ${fear}\nAverage discomfort: ${felt}`}
      </Text>
    </Card>
  );
}
