import { type WallClock } from '@/domain/calendar/dates';

export interface Clock {
  /** The present instant. Its local fields are the person's wall clock. */
  now(): Date;
  /** The same object, until the phone's zone or its 12-hour setting changes. */
  wallClock(): WallClock;
}
