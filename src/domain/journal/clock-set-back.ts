import { incompleteAttempts } from '../attempts/incomplete';
import { type Instant, millisecondsAfter } from '../calendar/dates';
import { endLiveActivity } from '../quests/current-quest';
import { type Journal, withDevice, withSettings } from './journal';

/** A tap answers the prediction made before it, so both keep their order. */
function bringBackPredictionsAndTaps(journal: Journal, now: Instant): Journal {
  const ahead = [...journal.predictions.rows(), ...incompleteAttempts(journal)]
    .filter(({ createdAt }) => createdAt > now)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return ahead.reduce((result, row, i) => {
    const createdAt = millisecondsAfter(now, i - ahead.length);
    return 'outcome' in row
      ? {
          ...result,
          attempts: result.attempts.remove(row).put({ ...row, createdAt }),
        }
      : {
          ...result,
          predictions: result.predictions
            .remove(row)
            .put({ ...row, createdAt }),
        };
  }, journal);
}

/**
 * Later events are compared with some stored instants. One noted while the clock
 * ran ahead would make them all look earlier, so it is brought back or forgotten.
 */
export function followClockBack(journal: Journal, now: Instant): Journal {
  const { device, settings } = journal;
  const isAhead = (at: Instant | null): boolean => at !== null && at > now;
  let result = bringBackPredictionsAndTaps(journal, now);
  if (isAhead(device.erasedAt)) result = withDevice(result, { erasedAt: null });
  if (isAhead(settings.difficultySince))
    result = withSettings(result, { difficultySince: now });
  return isAhead(settings.currentQuestSetAt)
    ? endLiveActivity(withSettings(result, { currentQuestSetAt: now }))
    : result;
}
