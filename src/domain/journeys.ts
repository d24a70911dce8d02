import { JOURNEYS } from './catalog';
import { type Instant } from './dates';
import { happened } from './evidence';
import { type Journal } from './journal';
import { type Attempt, type Journey } from './model';
import { summarise } from './summarise';

export type JourneyProgress = {
  journey: Journey;
  finishedIds: string[];
  /** Undefined once every step is finished. */
  nextId: string | undefined;
  /** When a step was last finished for the first time. A repeat advances nothing. */
  advancedAt: Instant | undefined;
};

const STEP_IDS = new Set(JOURNEYS.flatMap((journey) => journey.questIds));

function firstFinishes(attempts: readonly Attempt[]): Map<string, Attempt> {
  const firsts = new Map<string, Attempt>();
  for (const attempt of attempts) {
    if (!STEP_IDS.has(attempt.questId) || !happened(attempt)) continue;
    const known = firsts.get(attempt.questId);
    if (!known || attempt.createdAt < known.createdAt) {
      firsts.set(attempt.questId, attempt);
    }
  }
  return firsts;
}

const finishes = summarise(
  (page: readonly Attempt[]) => [...firstFinishes(page).values()],
  (parts) => firstFinishes(parts.flat())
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
      .map((id) => finished.get(id)!.createdAt)
      .sort()
      .at(-1),
  };
}

export const allJourneyProgress = (journal: Journal): JourneyProgress[] =>
  JOURNEYS.map((journey) => journeyProgress(journal, journey));

/** Each journey's next step: the one most recently advanced, then all in file order. */
export function nextSteps(journal: Journal): string[] {
  const all = allJourneyProgress(journal);
  const recent = all.reduce((best, each) =>
    (each.advancedAt ?? '') > (best.advancedAt ?? '') ? each : best
  );
  return [recent, ...all].flatMap((each) => each.nextId ?? []);
}
