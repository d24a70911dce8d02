import { type ReactNode } from 'react';

import { Text, type Tone } from '@/components/ui';

type Props = { lead: string; words: string; tone?: Tone; lines?: number };

/** The person's own words after a short lead. Nothing shows when there are none. */
export function Quote({
  lead,
  words,
  tone = 'muted',
  lines,
}: Props): ReactNode {
  if (words === '') return null;
  return (
    <Text numberOfLines={lines}>
      <Text tone={tone}>{lead}</Text>
      {` “${words}”`}
    </Text>
  );
}
