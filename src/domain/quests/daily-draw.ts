import { shiftDays } from '../calendar/dates';
import { happened } from '../evidence/evidence';
import { type JournalState } from '../journal/journal';
import { type Quest } from '../journal/model';
import { isLifeEvent } from './catalog';
import { heldBackStepIds } from './next-on-journeys';

const REST_DAYS = 3;
const REST_DAYS_WHEN_HARD = 30;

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

/** The candidates' ids, shuffled by the date. Those just tried come after the rest, and life events last of all. */
export function dailyDraw(state: JournalState, candidates: Quest[]): string[] {
  const { journal, today } = state;
  const [lately, thisMonth] = [
    shiftDays(today, -REST_DAYS),
    shiftDays(today, -REST_DAYS_WHEN_HARD),
  ];
  const lastTriedOn = new Map(
    journal.attempts
      .range(thisMonth, today)
      .filter(happened)
      .map(({ questId, date }) => [questId, date])
  );
  const heldBack = heldBackStepIds(state);

  function turn(quest: Quest): number {
    if (isLifeEvent(quest)) return 3;
    if (heldBack.includes(quest.id)) return 2;
    return Number(
      (lastTriedOn.get(quest.id) ?? '') >=
        (quest.difficulty >= 4 ? thisMonth : lately)
    );
  }

  return candidates
    .map((quest) => ({
      id: quest.id,
      turn: turn(quest),
      rank: hash(`${today} ${quest.id}`),
    }))
    .sort((a, b) => a.turn - b.turn || a.rank - b.rank)
    .map(({ id }) => id);
}
