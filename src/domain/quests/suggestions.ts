import { type LocalDate, shiftDays } from '../calendar/dates';
import { triesAtQuest } from '../evidence/quest-history';
import {
  type Journal,
  type JournalState,
  type Moment,
  withDevice,
} from '../journal/journal';
import { type Attempt, type Quest } from '../journal/model';
import { availableQuest, isLocked, listedQuests } from './catalog';
import { clearCurrent } from './current-quest';
import { dailyDraw } from './daily-draw';
import { isHidden, isWanted } from './hidden-quests';
import { nextStepIds } from './next-on-journeys';

const SLOTS = 3;
const DAYS_AWAY = 7;

export const skippedOn = (journal: Journal, date: LocalDate): string[] =>
  journal.skips.range(date).map((skip) => skip.questId);

/** Whether a quest is open, within one of the difficulty and not skipped today. */
function withinReach({
  journal,
  today,
  packs,
}: JournalState): (quest: Quest) => boolean {
  const skipped = skippedOn(journal, today);
  return (quest) =>
    Math.abs(quest.difficulty - journal.settings.difficulty) <= 1 &&
    !isLocked(quest, packs) &&
    !skipped.includes(quest.id);
}

const questsWithinReach = (state: JournalState): Quest[] =>
  listedQuests(state.journal).filter(withinReach(state));

function isCandidate(state: JournalState, id: string | undefined): boolean {
  const quest = availableQuest(state, id ?? null);
  return (
    quest !== undefined &&
    withinReach(state)(quest) &&
    isWanted(state.journal, quest)
  );
}

/** Skipped yesterday, but not two days running. */
function returningIds(state: JournalState): string[] {
  const { journal, today } = state;
  const dayBefore = skippedOn(journal, shiftDays(today, -2));
  return skippedOn(journal, shiftDays(today, -1)).filter(
    (id) => isCandidate(state, id) && !dayBefore.includes(id)
  );
}

/**
 * Brings the day's list up to date: anew for another day or difficulty, and
 * otherwise by refilling only the slots whose quest is no longer a candidate.
 * Returns the same journal when nothing changes.
 */
export function planDay(state: JournalState): Journal {
  const { journal, today } = state;
  const { difficulty, onboarded } = journal.settings;
  if (!onboarded) return journal;

  const last = journal.device.dayList;
  const list = last?.date === today ? last : undefined;
  const fixed = list?.difficulty === difficulty ? list.questIds : undefined;
  const slots = Array.from({ length: SLOTS }, (_, slot) =>
    isCandidate(state, fixed?.[slot]) ? fixed?.[slot] : undefined
  );
  if (!slots.includes(undefined)) return journal;

  const steps = nextStepIds(state).filter((id) => isCandidate(state, id));
  const queue = [
    ...returningIds(state),
    ...dailyDraw(
      state,
      questsWithinReach(state).filter((quest) => isWanted(journal, quest))
    ),
  ];
  for (let slot = 0; slot < SLOTS; slot++) {
    slots[slot] ??= [...(slot === 0 ? steps : []), ...queue].find(
      (id) => !slots.includes(id)
    );
  }
  const questIds = slots.filter((id) => id !== undefined);
  if (questIds.join() === fixed?.join()) return journal;
  return withDevice(journal, {
    dayList: {
      date: today,
      difficulty,
      questIds,
      loggedIds: list?.loggedIds ?? [],
    },
    // A list is made on each day that the app is opened, so the last one dates the last visit.
    ...(last &&
      last.date <= shiftDays(today, -DAYS_AWAY) && { welcomeBackOn: today }),
  });
}

export const suggestedIds = (journal: Journal): string[] =>
  journal.device.dayList?.questIds ?? [];

/** Quests skipped yesterday for which today's list had no room. */
export const overflowIds = (state: JournalState): string[] =>
  returningIds(state).filter((id) => !suggestedIds(state.journal).includes(id));

/** Has the day's list tick the attempt's quest, whichever day the attempt counts for. */
export function noteOnDayList(journal: Journal, { id }: Attempt): Journal {
  const list = journal.device.dayList;
  return list
    ? withDevice(journal, {
        dayList: { ...list, loggedIds: [...list.loggedIds, id] },
      })
    : journal;
}

/** The try that ticks a suggestion: one for today, or one logged since the list was made. */
export function tickingTry(
  { journal, today }: JournalState,
  questId: string
): Attempt | undefined {
  const loggedIds = journal.device.dayList?.loggedIds ?? [];
  return triesAtQuest(journal, questId).findLast(
    ({ id, date }) => date === today || loggedIds.includes(id)
  );
}

/** Why there is nothing to suggest, and what would bring something back. */
export function whyNoSuggestions(state: JournalState): string {
  const { journal } = state;
  const leftOut = questsWithinReach(state);
  return [
    leftOut.some((quest) => !journal.settings.areas.includes(quest.category))
      ? "There's nothing left in your areas at this difficulty today. Try another difficulty, or turn on another area."
      : "There's nothing left at this difficulty today. Try another, or call it a day.",
    ...(leftOut.some((quest) => isHidden(journal, quest.id))
      ? [
          'Hidden quests are still in the Library: open one and tap “Suggest this again”.',
        ]
      : []),
  ].join(' ');
}

export function skipQuest(
  journal: Journal,
  questId: string,
  { today, newId }: Moment
): Journal {
  const skips = journal.skips.put({ id: newId(), questId, date: today });
  return clearCurrent({ ...journal, skips }, questId);
}
