import { type Instant } from '../calendar/dates';
import { endLiveActivity } from '../quests/current-quest';
import { type Journal, withDevice, withSettings } from './journal';

/**
 * Later events are compared with these instants. One noted while the clock ran
 * ahead would make them all look earlier, so it is brought back to now.
 */
export function followClockBack(journal: Journal, now: Instant): Journal {
  const isAhead = (at: Instant | null): boolean => at !== null && at > now;
  let result = journal;
  if (isAhead(journal.device.erasedAt)) {
    result = withDevice(result, { erasedAt: now });
  }
  if (isAhead(journal.settings.currentQuestSetAt)) {
    result = endLiveActivity(result);
  }
  for (const name of ['currentQuestSetAt', 'difficultySince'] as const) {
    if (isAhead(journal.settings[name])) {
      result = withSettings(result, { [name]: now });
    }
  }
  for (const ahead of journal.predictions.latest((each) =>
    isAhead(each.createdAt)
  )) {
    const predictions = result.predictions
      .remove(ahead)
      .put({ ...ahead, createdAt: now });
    result = { ...result, predictions };
  }
  return result;
}
