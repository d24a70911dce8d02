import { type Quest } from '../journal/model';
import { type IndexedQuest, type Part, partAt } from './library-index';
import { type Query, type Term } from './library-query';

/** `weights` has one number for each word of the search: 0 if the quest lacks it. */
type Match = { entry: IndexedQuest; weights: number[]; missed: number };

const WEIGHTS: Record<Part, number> = {
  title: 10,
  firstKeyword: 9,
  keyword: 7,
  label: 4,
  instructions: 2,
};
const START_OF_WORD_SHARE = 0.6;
/** For each point of weight, so a phrase in the title adds a half. */
const PHRASE_BOOST = 0.05;
/** A locked quest must match clearly better than an open one to come before it. */
const LOCKED_SHARE = 0.75;
/** A free quest wins a tie with a pack's, being the more general. */
const PACK_SHARE = 0.99;

const weightAt = (entry: IndexedQuest, position: number): number =>
  position === -1 ? 0 : WEIGHTS[partAt(entry, position)];

function weigh(entry: IndexedQuest, term: Term): number {
  const text = entry[term.reach];
  if (!text.includes(term.stem)) return 0;
  const whole = weightAt(entry, text.search(term.whole));
  if (whole >= WEIGHTS.title * START_OF_WORD_SHARE) return whole;
  const start = weightAt(entry, text.indexOf(term.start));
  return Math.max(whole, start * START_OF_WORD_SHARE);
}

function shareOf({ quest: { source }, isLocked }: IndexedQuest): number {
  if (isLocked) return LOCKED_SHARE;
  return source === 'free' || source === 'custom' ? 1 : PACK_SHARE;
}

/** The quests that have at least half of the words. */
function findMatches(index: IndexedQuest[], terms: Term[]): Match[] {
  const matches: Match[] = [];
  index.forEach((entry) => {
    const weights: number[] = [];
    let missed = 0;
    for (let i = 0; i < terms.length; i++) {
      const weight = weigh(entry, terms[i]!);
      if (weight === 0 && ++missed > terms.length / 2) return;
      weights.push(weight);
    }
    matches.push({ entry, weights, missed });
  });
  return matches;
}

const isOnlyInInstructions = (weight: number): boolean =>
  weight > 0 && weight <= WEIGHTS.instructions;

const isPlain = ({ weights }: Match): boolean =>
  !weights.some(isOnlyInInstructions);

/** When no quest has both words of "mum no", one with "mum" is the likelier answer. */
const rarity = (matches: Match[], term: number): number =>
  1 / Math.sqrt(1 + matches.filter(({ weights }) => weights[term]! > 0).length);

function scoreOf(
  { entry, weights }: Match,
  worths: number[],
  phrases: RegExp[]
): number {
  let score = 0;
  for (let i = 0; i < weights.length; i++) score += weights[i]! * worths[i]!;
  for (let i = 0; i < phrases.length; i++) {
    score *=
      1 +
      weightAt(entry, entry.withKeywords.search(phrases[i]!)) * PHRASE_BOOST;
  }
  return score * shareOf(entry);
}

/** Best first. Quests that lack some of the words are offered when none plainly has them all. */
export function rankQuests(
  index: IndexedQuest[],
  { terms, phrases }: Query
): Quest[] {
  if (terms.length === 0) return [];
  const matches = findMatches(index, terms);
  const offersNear = !matches.some(
    (each) => each.missed === 0 && isPlain(each)
  );
  const offered = matches.filter(
    (each) => each.missed === 0 || (offersNear && isPlain(each))
  );
  const worths = terms.map((_, i) => (offersNear ? rarity(offered, i) : 1));
  return offered
    .map((each) => ({
      quest: each.entry.quest,
      score: scoreOf(each, worths, phrases),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ quest }) => quest);
}
