import { availableQuest } from './catalog';
import { hoursAfter, type Instant } from './dates';
import {
  type Journal,
  type Present,
  withDevice,
  withSettings,
} from './journal';
import { type Quest } from './model';

const LIVE_HOURS = 8;

export const currentQuest = (
  present: Omit<Present, 'today'>
): Quest | undefined =>
  availableQuest(present, present.journal.settings.currentQuestId);

export const setCurrent = (
  journal: Journal,
  questId: string,
  at: Instant
): Journal =>
  withDevice(
    withSettings(journal, { currentQuestId: questId, currentQuestSetAt: at }),
    { liveUntil: hoursAfter(at, LIVE_HOURS) }
  );

export const endLiveActivity = (journal: Journal): Journal =>
  withDevice(journal, { liveUntil: null });

/** Leaves any other current quest as it is. */
export function clearCurrent(journal: Journal, questId: string): Journal {
  if (journal.settings.currentQuestId !== questId) return journal;
  return endLiveActivity(
    withSettings(journal, { currentQuestId: null, currentQuestSetAt: null })
  );
}
