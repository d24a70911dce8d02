import { type Journal } from '../journal/journal';
import { type Attempt, type Prediction, type Verdict } from '../journal/model';
import { summarise } from '../journal/summarise';
import { formatNumber, plural, times } from '../words/labels';
import { isRated } from './evidence';
import { verdictsOn } from './fears';
import { questSentence } from './quest-history';

export type Evidence = {
  sentence: string;
  /** The verdicts that the sentence counts, oldest first. Empty when it is about something else. */
  verdicts: readonly Verdict[];
  /** The fear came true in most of three or more tests. */
  isMostlyTrue: boolean;
};

const ENOUGH = 3;

const count = (verdicts: readonly Verdict[], verdict: Verdict): number =>
  verdicts.filter((each) => each === verdict).length;

const isMost = (part: number, all: number): boolean =>
  all >= ENOUGH && part > all / 2;

function howOften(tested: number, fully: number, partly: number): string {
  const always =
    tested === 1 ? '' : tested === 2 ? ' both times' : ' every time';
  if (fully + partly === 0)
    return tested === 1 ? "It didn't come true." : 'It never came true.';
  if (fully === tested) return `It came true${always}.`;
  if (tested === 1) return 'It partly came true.';
  if (fully === 0) {
    return `It partly came true${partly === tested ? always : ` ${times(partly)}`}, and never fully.`;
  }
  const andPartly = partly > 0 ? `, and partly came true ${times(partly)}` : '';
  return isMost(fully, tested)
    ? `It came true most times (${formatNumber(fully)} of them)${andPartly}.`
    : `It came true ${times(fully)}${andPartly}.`;
}

/** What has come of this fear on any quest. Null until it has a verdict. */
export function fearEvidence(
  journal: Journal,
  fearText: string
): Evidence | null {
  const verdicts = verdictsOn(journal, fearText);
  const tested = verdicts.length;
  if (tested === 0) return null;
  const fully = count(verdicts, 'yes');
  return {
    sentence: `You've tested this fear ${times(tested)}. ${howOften(tested, fully, count(verdicts, 'partly'))}`,
    verdicts,
    isMostlyTrue: isMost(fully, tested),
  };
}

type Felt = { fearLevel: number; attempts: number; sum: number };

function byFearLevel(parts: Felt[]): Felt[] {
  const levels = Array.from({ length: 11 }, (_, fearLevel) => ({
    fearLevel,
    attempts: 0,
    sum: 0,
  }));
  for (const { fearLevel, attempts, sum } of parts) {
    const level = levels[fearLevel]!;
    level.attempts += attempts;
    level.sum += sum;
  }
  return levels;
}

const feltByFearLevel = summarise(
  (page: readonly Attempt[]) =>
    byFearLevel(
      page.filter(isRated).map(({ fearLevel, actualDiscomfort }) => ({
        fearLevel,
        attempts: 1,
        sum: actualDiscomfort,
      }))
    ),
  (parts) => byFearLevel(parts.flat())
);

function levelSentence(journal: Journal, fearLevel: number): string | null {
  const near = feltByFearLevel(journal.attempts).filter(
    (each) => Math.abs(each.fearLevel - fearLevel) <= 1
  );
  const attempts = near.reduce((total, each) => total + each.attempts, 0);
  if (attempts < ENOUGH) return null;
  const sum = near.reduce((total, each) => total + each.sum, 0);
  const mean = (Math.round((sum * 10) / attempts) / 10).toFixed(1);
  return `When you've feared this much, you felt ${mean} on average (${plural(attempts, 'attempt')}).`;
}

/** The closest that the journal has: this fear, else this quest, else this much fear. */
export function yourEvidence(
  journal: Journal,
  {
    questId,
    fearText,
    fearLevel,
  }: Pick<Prediction, 'questId' | 'fearText' | 'fearLevel'>
): Evidence | null {
  const ofFear = fearEvidence(journal, fearText);
  if (ofFear) return ofFear;
  const sentence =
    questSentence(journal, questId) ?? levelSentence(journal, fearLevel);
  return sentence === null
    ? null
    : { sentence, verdicts: [], isMostlyTrue: false };
}
