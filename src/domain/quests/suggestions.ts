import { type LocalDate, shiftDays } from '../calendar/dates';
import {
  type Journal,
  type JournalState,
  type Moment,
  withDevice,
} from '../journal/journal';
import { isLocked, listedQuests } from './catalog';
import { clearCurrent } from './current-quest';
import { nextSteps } from './journeys';

const SLOTS = 3;

/** FNV-1a, then MurmurHash3's finaliser, so that neighbouring dates rank quests unalike. */
function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) {
    value = Math.imul(value ^ text.charCodeAt(i), 0x01000193);
  }
  value = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
  return (value ^ (value >>> 16)) >>> 0;
}

const skippedOn = (journal: Journal, date: LocalDate): string[] =>
  journal.skips.range(date).map((skip) => skip.questId);

function candidateIds({ journal, today, packs }: JournalState): string[] {
  const skipped = skippedOn(journal, today);
  return listedQuests(journal)
    .filter(
      (quest) =>
        Math.abs(quest.difficulty - journal.settings.difficulty) <= 1 &&
        !isLocked(quest, packs) &&
        !skipped.includes(quest.id)
    )
    .map((quest) => quest.id);
}

/** Skipped yesterday, but not two days running. */
function returningIds(
  { journal, today }: JournalState,
  candidates: string[]
): string[] {
  const dayBefore = skippedOn(journal, shiftDays(today, -2));
  return skippedOn(journal, shiftDays(today, -1)).filter(
    (id) => candidates.includes(id) && !dayBefore.includes(id)
  );
}

const ranked = (ids: string[], date: LocalDate): string[] =>
  ids
    .map((id) => ({ id, rank: hash(`${date} ${id}`) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ id }) => id);

/**
 * Brings the day's list up to date: anew for another day or difficulty, and
 * otherwise by refilling only the slots whose quest is no longer a candidate.
 * Returns the same journal when nothing changes.
 */
export function planDay(state: JournalState): Journal {
  const { journal, today } = state;
  const { difficulty, onboarded } = journal.settings;
  if (!onboarded) return journal;

  const list = journal.device.dayList;
  const fixed =
    list?.date === today && list.difficulty === difficulty
      ? list.questIds
      : undefined;
  const candidates = candidateIds(state);
  const slots = Array.from({ length: SLOTS }, (_, slot) =>
    candidates.find((id) => id === fixed?.[slot])
  );
  if (!slots.includes(undefined)) return journal;

  const queue = [
    ...returningIds(state, candidates),
    ...ranked(candidates, today),
  ];
  for (let slot = 0; slot < SLOTS; slot++) {
    slots[slot] ??= [...(slot === 0 ? nextSteps(journal) : []), ...queue].find(
      (id) => candidates.includes(id) && !slots.includes(id)
    );
  }
  const questIds = slots.filter((id) => id !== undefined);
  if (questIds.join() === fixed?.join()) return journal;
  return withDevice(journal, {
    dayList: { date: today, difficulty, questIds, madeAt: null },
  });
}

export const suggestedIds = (journal: Journal): string[] =>
  journal.device.dayList?.questIds ?? [];

/** Quests skipped yesterday for which today's list had no room. */
export const overflowIds = (state: JournalState): string[] =>
  returningIds(state, candidateIds(state)).filter(
    (id) => !suggestedIds(state.journal).includes(id)
  );

export function skipQuest(
  journal: Journal,
  questId: string,
  { today, newId }: Moment
): Journal {
  const skips = journal.skips.put({ id: newId(), questId, date: today });
  return clearCurrent({ ...journal, skips }, questId);
}
