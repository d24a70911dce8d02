import { formatNumber, plural } from '../words/labels';
import { HARD_RATING } from './evidence';
import { describeMeans, describeUnrated, type Finding } from './tally-words';
import { type Week } from './week';

/** The week in one line, with no zeros. */
export function weekLine({ tally, yeses, noes }: Week): string {
  if (tally.attempts === 0) return 'A quiet week so far';
  if (tally.backOuts === tally.attempts) return describeUnrated(tally).headline;
  return [
    plural(tally.attempts, 'attempt'),
    yeses > 0 && plural(yeses, 'yes', 'yeses'),
    noes > 0 && plural(noes, 'no', 'noes'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** For a week with one attempt or more. A week that hurt is never called easy, whatever its fear-gap. */
export function describeWeek({ tally, means, wasHard }: Week): Finding {
  if (!means) return describeUnrated(tally);
  const detail = describeMeans(means);
  const asks = plural(tally.attempts - tally.backOuts, 'ask');
  if (wasHard) {
    return {
      headline: `A hard week, and you still went through with ${asks}.`,
      detail: `${detail} ${means.felt < HARD_RATING ? 'It looked harder afterwards. ' : ''}Go gently.`,
    };
  }
  if (means.felt > means.fear) {
    return {
      headline: `It felt harder than you feared, and you still went through with ${asks}.`,
      detail,
    };
  }
  if (2 * tally.cameTrue > tally.rated) {
    return {
      headline: `What you feared ${tally.cameTrue < tally.rated ? 'mostly ' : ''}came true, and you got through it.`,
      detail,
    };
  }
  return {
    headline:
      means.felt < means.fear
        ? 'It felt easier than you feared.'
        : 'It felt much as you thought it would.',
    detail,
  };
}

/** The attempts that were neither a yes nor a no, so that the week's figures add up. */
export function describeOtherOutcomes({ mixed, tally }: Week): string | null {
  const parts = [
    mixed > 0 && `${formatNumber(mixed)} got a mixed answer`,
    tally.backOuts > 0 && `${formatNumber(tally.backOuts)} didn't happen`,
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')}.` : null;
}
