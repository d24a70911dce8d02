import { type ReactNode } from 'react';

import { Text, type Tone } from '@/components/ui';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** Keeps right-to-left words in their own order inside an English sentence. */
const isolate = (words: string): string =>
  RIGHT_TO_LEFT.test(words) ? `\u2068${words}\u2069` : words;

type Props = { lead?: string; words: string; tone?: Tone; lines?: number };

/** The person's own words in quotation marks, perhaps after a short lead. Nothing shows when there are none. */
export function Quote({
  lead,
  words,
  tone = 'muted',
  lines,
}: Props): ReactNode {
  if (words === '') return null;
  return (
    <Text numberOfLines={lines}>
      {lead !== undefined && <Text tone={tone}>{`${lead} `}</Text>}
      {`“${isolate(words)}”`}
    </Text>
  );
}
