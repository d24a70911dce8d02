import { hoursAfter, type Instant } from '../calendar/dates';
import {
  type Journal,
  type JournalState,
  withDevice,
  withSettings,
} from '../journal/journal';
import { type Quest } from '../journal/model';
import { availableQuest } from './catalog';

const LIVE_HOURS = 8;

export const currentQuest = (
  state: Omit<JournalState, 'today'>
): Quest | undefined =>
  availableQuest(state, state.journal.settings.currentQuestId);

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
