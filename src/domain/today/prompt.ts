import { fearGap, HARD_RATING, LIGHT_RATING } from '../evidence/evidence';
import {
  type Journal,
  type JournalState,
  type Moment,
  withDevice,
  withSettings,
} from '../journal/journal';
import {
  type Attempt,
  DIFFICULTIES,
  type Difficulty,
  type Quest,
} from '../journal/model';
import { currentQuest } from '../quests/current-quest';
import { waitingStepUp } from '../quests/next-on-journeys';
import { skippedOn } from '../quests/suggestions';
import { formatNumber } from '../words/labels';

export type Prompt =
  | { kind: 'first-hint' }
  | { kind: 'welcome-back'; wentWell: Attempt | undefined }
  | { kind: 'step-up'; quest: Quest }
  | { kind: 'harder'; difficulty: Difficulty };

const EASY_RUN = 3;

function firstHint(state: JournalState): Prompt | undefined {
  const { attempts, predictions, device } = state.journal;
  const hasBegun = attempts.first ?? predictions.first ?? currentQuest(state);
  return hasBegun || device.firstHintDismissed
    ? undefined
    : { kind: 'first-hint' };
}

function wentBetter(journal: Journal, attempt: Attempt): boolean {
  if ((fearGap(attempt) ?? 0) <= 0 || attempt.fearCameTrue === 'yes')
    return false;
  const worst = Math.max(
    attempt.actualDiscomfort!,
    journal.checkIns.get(attempt.id)?.rating ?? 0
  );
  return worst < Math.min(HARD_RATING, attempt.fearLevel!);
}

export function welcomeTitle(stamps: number): string {
  if (stamps === 0) return 'Good to see you';
  return stamps === 1
    ? 'Your stamp is still here'
    : `Your ${formatNumber(stamps)} stamps are still here`;
}

function welcomeBack({ journal, today }: JournalState): Prompt | undefined {
  if (journal.device.welcomeBackOn !== today) return undefined;
  return {
    kind: 'welcome-back',
    wentWell: journal.attempts.findLast((each) => wentBetter(journal, each)),
  };
}

/** Not while the step is on the current quest's card, or skipped for today. */
function stepUp(state: JournalState): Prompt | undefined {
  const { journal, today } = state;
  const quest = waitingStepUp(state);
  const answeredIds = [
    journal.settings.currentQuestId,
    ...skippedOn(journal, today),
  ];
  return quest && !answeredIds.includes(quest.id)
    ? { kind: 'step-up', quest }
    : undefined;
}

function harder({ journal }: JournalState): Prompt | undefined {
  const { difficulty: chosen, difficultySince } = journal.settings;
  const difficulty = DIFFICULTIES.find((each) => each > chosen);
  if (!difficulty) return undefined;
  const easy = journal.attempts
    .latest((attempt) => attempt.difficulty >= chosen, EASY_RUN)
    .filter(
      ({ id, actualDiscomfort, createdAt }) =>
        (journal.checkIns.get(id)?.rating ?? 0) < HARD_RATING &&
        actualDiscomfort !== null &&
        actualDiscomfort <= LIGHT_RATING &&
        createdAt > (difficultySince ?? '')
    );
  return easy.length === EASY_RUN ? { kind: 'harder', difficulty } : undefined;
}

/** Today shows the first that applies, and no other. */
export const todaysPrompt = (state: JournalState): Prompt | undefined =>
  firstHint(state) ?? welcomeBack(state) ?? stepUp(state) ?? harder(state);

export function dismissPrompt(
  journal: Journal,
  kind: Prompt['kind'],
  { at, today }: Moment
): Journal {
  switch (kind) {
    case 'first-hint':
      return withDevice(journal, { firstHintDismissed: true });
    case 'welcome-back':
      return withDevice(journal, { welcomeBackOn: null });
    case 'step-up':
      return withDevice(journal, { stepUpPutOffOn: today });
    case 'harder':
      return withSettings(journal, { difficultySince: at });
  }
}
