import { gapWord } from '@/domain/evidence/evidence';
import { formatMean } from '@/domain/evidence/tally';

export const describeGap = (gap: number): string =>
  gap === 0
    ? 'about as hard as feared'
    : `${formatMean(Math.abs(gap))} ${gapWord(gap)} than feared`;
