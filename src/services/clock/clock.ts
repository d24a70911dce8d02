import { type WallClock } from '@/domain/calendar/dates';

export interface Clock {
  /** The present instant. Its local fields are the person's wall clock. */
  now(): Date;
  wallClock(): WallClock;
}
