import { groupRows } from '../journal/group-rows';
import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { memoize } from '../journal/summarise';
import { times } from '../words/labels';
import { happened, HARD_RATING, isRated } from './evidence';

const byQuest = groupRows((attempt: Attempt) => attempt.questId);
const thoseThatHappened = memoize((attempts: readonly Attempt[]) =>
  attempts.filter(happened)
);

/** Oldest first, back-outs included. */
export const attemptsAtQuest = (
  journal: Journal,
  questId: string
): readonly Attempt[] => byQuest(journal.attempts, questId);

/** The times that the ask was really made, oldest first. */
export const triesAtQuest = (
  journal: Journal,
  questId: string
): readonly Attempt[] => thoseThatHappened(attemptsAtQuest(journal, questId));

/** Whether the quest's last two attempts didn't happen. */
export const keepsBackingOut = (journal: Journal, questId: string): boolean =>
  attemptsAtQuest(journal, questId)
    .slice(-2)
    .filter((attempt) => !happened(attempt)).length === 2;

/** Null until a try has both ratings. */
export function questSentence(
  journal: Journal,
  questId: string
): string | null {
  const tries = triesAtQuest(journal, questId);
  const rated = tries.findLast(isRated);
  if (!rated) return null;
  const when =
    rated === attemptsAtQuest(journal, questId).at(-1)
      ? 'Last time'
      : rated === tries.at(-1)
        ? 'When you last went through with it,'
        : 'When you last noted how it felt,';
  return `You've tried this ${times(tries.length)}. ${when} you feared ${rated.fearLevel} and felt ${rated.actualDiscomfort}.`;
}

export type LastWords = {
  attempt: Attempt;
  lookingBack: string;
  /** Words from a hard time are not put in front of someone about to try again. */
  areHard: boolean;
};

/** What was written of the quest's latest attempt, never of its best. Null if that was nothing. */
export function lastWords(journal: Journal, questId: string): LastWords | null {
  const attempt = attemptsAtQuest(journal, questId).at(-1);
  const checkIn = attempt && journal.checkIns.get(attempt.id);
  if (!attempt || !(attempt.actualText || checkIn?.text)) return null;
  return {
    attempt,
    lookingBack: checkIn?.text ?? '',
    areHard:
      attempt.fearCameTrue === 'yes' || (checkIn?.rating ?? 0) >= HARD_RATING,
  };
}
