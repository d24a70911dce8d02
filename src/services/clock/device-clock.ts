import { getCalendars } from 'expo-localization';

import { createClock } from './create-clock';

const zonesSeen = new Set<string | null>();

/**
 * Hermes's `Date` caches the offset that it started with, and drops it only by
 * chance. So from the first change of zone on, even back at home, the system's
 * zone is applied through `Intl`. Until then a plain `Date` is right, and quicker.
 */
export const deviceClock = createClock(() => {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const hasTravelled = zonesSeen.add(timeZone).size > 1;
  return {
    zone: hasTravelled ? timeZone : null,
    uses12Hours: uses24hourClock === false,
  };
});
