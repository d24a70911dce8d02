import { TZDateMini } from '@date-fns/tz/date/mini';

import { instant, type WallClock } from '@/domain/calendar/dates';

import { type Clock } from './clock';

export type TimeSettings = {
  /** An IANA name, or null for the runtime's own zone. */
  zone: string | null;
  uses12Hours: boolean;
};

/** A clock that follows the phone's settings as they change. */
export function createClock(readSettings: () => TimeSettings): Clock {
  let last: (WallClock & TimeSettings) | undefined;

  function wallClock(): WallClock {
    const { zone, uses12Hours } = readSettings();
    if (last?.zone !== zone || last.uses12Hours !== uses12Hours) {
      last = {
        zone,
        uses12Hours,
        at: (time) => (zone ? new TZDateMini(time, zone) : new Date(time)),
      };
    }
    return last;
  }

  return { wallClock, now: () => wallClock().at(instant(new Date())) };
}
