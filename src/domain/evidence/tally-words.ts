import { formatNumber, plural } from '../words/labels';
import { formatMean, type Means, meansOf, type Tally } from './tally';

/** What a card says: a sentence in large type, and perhaps a quieter one. */
export type Finding = { headline: string; detail?: string };

export const describeMeans = ({ fear, felt }: Means): string =>
  `On average you feared ${formatMean(fear)} and felt ${formatMean(felt)}.`;

function describeVerdicts({ answered, cameTrue, partly }: Tally): string {
  const untrue = answered - cameTrue - partly;
  const all = ['It', 'Both'][answered - 1] ?? 'They all';
  if (cameTrue === answered)
    return `${all} came true, and you got through ${answered === 1 ? 'it' : 'them'}.`;
  if (partly === answered) return `${all} partly came true.`;
  if (untrue === answered) {
    if (answered === 1) return "It didn't come true.";
    return `${answered === 2 ? 'Neither' : 'None'} came true.`;
  }
  const [not, inPart, fully] = [untrue, partly, cameTrue].map(formatNumber);
  if (untrue === 0) return `${inPart} partly came true and ${fully} fully did.`;
  if (partly === 0) return `${not} didn't come true and ${fully} did.`;
  return `${not} didn't come true, ${inPart} partly did and ${cameTrue === 0 ? 'none fully' : fully} did.`;
}

/** For a tally of one attempt or more. */
export function describeTally(tally: Tally): Finding {
  const means = meansOf(tally);
  const averages = means ? describeMeans(means) : undefined;
  if (tally.answered > 0) {
    return {
      headline: `You've tested ${plural(tally.answered, 'prediction')}. ${describeVerdicts(tally)}`,
      detail: averages,
    };
  }
  return averages ? { headline: averages } : describeUnrated(tally);
}

export function describeUnrated({ attempts, backOuts }: Tally): Finding {
  if (backOuts === attempts) {
    return {
      headline: `You lined up ${plural(attempts, 'ask')}. That's a step too.`,
      detail: `${attempts === 1 ? 'It' : 'They'} didn't happen, and that's all right. You can always start smaller.`,
    };
  }
  return {
    headline: `You went through with ${plural(attempts - backOuts, 'ask')}.`,
    detail: 'Add what you feared and how it felt, to see the two side by side.',
  };
}
