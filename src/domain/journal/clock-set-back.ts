import { openPredictions } from '../attempts/predictions';
import { type Instant } from '../calendar/dates';
import { endLiveActivity } from '../quests/current-quest';
import { type Journal, withDevice, withSettings } from './journal';

/**
 * Later events are compared with some stored instants. One noted while the clock
 * ran ahead would make them all look earlier, so it is brought back or forgotten.
 * A saved attempt is never changed.
 */
export function followClockBack(journal: Journal, now: Instant): Journal {
  const { device, settings } = journal;
  const isAhead = (at: Instant | null): boolean => at !== null && at > now;
  let result = journal;
  for (const open of openPredictions(journal)) {
    if (!isAhead(open.createdAt)) continue;
    const predictions = result.predictions
      .remove(open)
      .put({ ...open, createdAt: now });
    result = { ...result, predictions };
  }
  if (isAhead(device.erasedAt)) result = withDevice(result, { erasedAt: null });
  if (isAhead(settings.difficultySince))
    result = withSettings(result, { difficultySince: now });
  return isAhead(settings.currentQuestSetAt)
    ? endLiveActivity(withSettings(result, { currentQuestSetAt: now }))
    : result;
}
