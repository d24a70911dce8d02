import { groupRows } from '../journal/group-rows';
import { type Journal, type JournalState } from '../journal/journal';
import { type Attempt, type Quest, type Verdict } from '../journal/model';
import { memoize, summarise } from '../journal/summarise';
import { availableQuest, findBundled } from '../quests/catalog';
import { fold } from '../words/fold';
import { attemptsAtQuest } from './quest-history';

const MOST_CHIPS = 4;

const GENERAL_FEARS = [
  "They'll be annoyed",
  "They'll think less of me",
  "I'll freeze",
];

/** The same for two fears that differ only in case, accents, punctuation and spacing. */
const fearKey = (text: string): string => fold(text, '');

export const isSameFear = (a: string, b: string): boolean =>
  a === b || (fearKey(a) !== '' && fearKey(a) === fearKey(b));

const keyOf = memoize((attempt: Attempt) => fearKey(attempt.fearText));
const byFear = groupRows(keyOf);
const verdictsOf = memoize((attempts: readonly Attempt[]) =>
  attempts.map((each) => each.fearCameTrue).filter((each) => each !== null)
);

/** Each answer to "Did what you feared happen?" for this fear, on any quest, oldest first. */
export function verdictsOn(
  journal: Journal,
  fearText: string
): readonly Verdict[] {
  const key = fearKey(fearText);
  return key === '' ? [] : verdictsOf(byFear(journal.attempts, key));
}

const suggestedFears = (quest: Quest | undefined): readonly string[] =>
  quest?.commonFears.length ? quest.commonFears : GENERAL_FEARS;

const isOwnFear = (attempt: Attempt): boolean =>
  !suggestedFears(findBundled(attempt.questId)).includes(attempt.fearText) &&
  keyOf(attempt) !== '';

type Use = { count: number; latest: Attempt };

const isLater = (a: Use, b: Use): boolean =>
  a.latest.createdAt >= b.latest.createdAt;

function mergeUses(uses: Use[]): Use[] {
  const merged = new Map<string, Use>();
  for (const use of uses) {
    const key = keyOf(use.latest);
    const known = merged.get(key);
    if (!known) merged.set(key, { ...use });
    else {
      known.count += use.count;
      if (isLater(use, known)) known.latest = use.latest;
    }
  }
  return [...merged.values()];
}

const mostTyped = summarise(
  (page: readonly Attempt[]) =>
    mergeUses(page.filter(isOwnFear).map((latest) => ({ count: 1, latest }))),
  (parts) =>
    mergeUses(parts.flat()).reduce<Use | undefined>(
      (best, use) =>
        !best ||
        use.count > best.count ||
        (use.count === best.count && isLater(use, best))
          ? use
          : best,
      undefined
    )?.latest.fearText
);

/** The quest's last fear, the one typed most often on any quest, then the quest's own. */
export function fearChips(
  state: Omit<JournalState, 'today'>,
  questId: string
): string[] {
  const { journal } = state;
  return [
    attemptsAtQuest(journal, questId).findLast((each) => each.fearText !== '')
      ?.fearText,
    mostTyped(journal.attempts),
    ...suggestedFears(availableQuest(state, questId)),
  ]
    .filter((fear) => fear !== undefined)
    .filter(
      (fear, i, all) => all.findIndex((each) => isSameFear(each, fear)) === i
    )
    .slice(0, MOST_CHIPS);
}
