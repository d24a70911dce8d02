import { type Instant } from '../calendar/dates';
import { happened } from '../evidence/evidence';
import { type Journal } from '../journal/journal';
import { type Attempt, type Journey } from '../journal/model';
import { summarise } from '../journal/summarise';
import { JOURNEYS } from './catalog';

export type JourneyProgress = {
  journey: Journey;
  finishedIds: string[];
  /** Undefined once every step is finished. */
  nextId: string | undefined;
  /** When a step was last finished for the first time. A repeat advances nothing. */
  advancedAt: Instant | undefined;
};

const STEP_IDS = new Set(JOURNEYS.flatMap((journey) => journey.questIds));

type Finishes = Map<string, Instant>;

function keepEarliest(finishes: Finishes, questId: string, at: Instant): void {
  const known = finishes.get(questId);
  if (known === undefined || at < known) finishes.set(questId, at);
}

/** When each step was first finished. */
const finishes = summarise(
  (page: readonly Attempt[]) => {
    const part: Finishes = new Map();
    for (const attempt of page) {
      if (STEP_IDS.has(attempt.questId) && happened(attempt))
        keepEarliest(part, attempt.questId, attempt.createdAt);
    }
    return part;
  },
  (parts) => {
    const whole: Finishes = new Map();
    for (const part of parts)
      part.forEach((at, questId) => keepEarliest(whole, questId, at));
    return whole;
  }
);

export function journeyProgress(
  journal: Journal,
  journey: Journey
): JourneyProgress {
  const finished = finishes(journal.attempts);
  const finishedIds = journey.questIds.filter((id) => finished.has(id));
  return {
    journey,
    finishedIds,
    nextId: journey.questIds.find((id) => !finished.has(id)),
    advancedAt: finishedIds
      .map((id) => finished.get(id))
      .sort()
      .at(-1),
  };
}

export const allJourneyProgress = (journal: Journal): JourneyProgress[] =>
  JOURNEYS.map((journey) => journeyProgress(journal, journey));
