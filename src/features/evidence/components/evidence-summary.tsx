import { type ReactNode } from 'react';

import { FindingText } from '@/components/findings';
import { Card } from '@/components/ui';
import { type Tally } from '@/domain/evidence/tally';
import { describeTally, type Finding } from '@/domain/evidence/tally-words';

type Props = {
  /** Undefined while a search is still counting. */
  tally: Tally | undefined;
  isSearch: boolean;
  minHeight: number;
  onHeight: (height: number) => void;
};

function findingFor({ tally, isSearch }: Props): Finding {
  if (!tally) return { headline: 'Counting…' };
  if (tally.attempts > 0) return describeTally(tally);
  return {
    headline: 'No attempts match.',
    detail: isSearch
      ? 'Try fewer words, or different ones.'
      : "Nothing you've logged fits these filters.",
  };
}

export function EvidenceSummary(props: Props): ReactNode {
  const { minHeight, onHeight } = props;
  return (
    <Card
      edge="happened"
      accessible
      className="justify-center"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <FindingText finding={findingFor(props)} />
    </Card>
  );
}
