import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { fearGap, happened, wentWorse } from './evidence';
import { triesAtQuest } from './quest-history';
import { fearEvidence } from './your-evidence';

export type Headline = { title: string; body?: string };

const ANSWERS = { yes: 'A yes', no: 'A no', mixed: 'A mixed answer' };

function whatItShowed(attempt: Attempt): string {
  if (attempt.fearCameTrue === 'no') return "your fear didn't come true";
  if (attempt.fearCameTrue === 'partly')
    return 'only part of your fear came true';
  return fearGap(attempt)
    ? 'it was easier than you feared'
    : 'it was no harder than you feared';
}

/** Honest about how it went: an attempt that hurt is never called a win. */
export function headlineFor(attempt: Attempt): Headline {
  if (attempt.outcome === 'didnt_happen') {
    return {
      title: "Not this time.\nThat's all right.",
      body: 'You looked at the fear and wrote it down. The quest will keep.',
    };
  }
  if (wentWorse(attempt)) {
    return {
      title: 'That was harder than you feared.',
      body: 'Sometimes it is. It counts all the same, so go gently for a while.',
    };
  }
  if (attempt.fearCameTrue === 'yes') {
    return {
      title: 'It happened, and you got through it.',
      body: "That's worth knowing too.",
    };
  }
  if ((attempt.actualDiscomfort ?? 0) >= 8) {
    return {
      title: 'That was hard, and you did it.',
      body: 'Give yourself a little time to settle.',
    };
  }
  return {
    title: `${ANSWERS[attempt.outcome]}, and ${whatItShowed(attempt)}.`,
  };
}

function besideFirstTime(journal: Journal, attempt: Attempt): string | null {
  const [first] = triesAtQuest(journal, attempt.questId);
  if (!first || first.id === attempt.id || first.fearLevel === null)
    return null;
  const then = `The first time you tried this, you feared it at ${first.fearLevel}`;
  return first.fearLevel === attempt.fearLevel ? `${then} too.` : `${then}.`;
}

/** A fear's record is left for the next form where it would only add to a bad moment. */
function besideOtherTests(journal: Journal, attempt: Attempt): string | null {
  const evidence =
    attempt.fearCameTrue && fearEvidence(journal, attempt.fearText);
  if (!evidence || evidence.verdicts.length < 2) return null;
  return evidence.isMostlyTrue || !evidence.verdicts.includes('no')
    ? null
    : evidence.sentence;
}

/** How an attempt just saved sits beside earlier ones. */
export const comparisonsFor = (journal: Journal, attempt: Attempt): string[] =>
  happened(attempt)
    ? [
        besideFirstTime(journal, attempt),
        besideOtherTests(journal, attempt),
      ].filter((line) => line !== null)
    : [];
