import { type Core } from '../core';

export type VisitActions = {
  /** Turns the day over if the date has changed. */
  followClock(): void;
  /** The app has come to the front. */
  beginVisit(): void;
  /** Stores what is only noted so far, and mends a copy that is behind or damaged. */
  secure(): void;
  tell(text: string): void;
  fail(text: string): void;
  dismissNotice(): void;
};

export function visitActions(core: Core): VisitActions {
  const { state } = core;

  function followClock(): void {
    if (core.moment().today !== state.getState().today) {
      state.setState({ justLoggedIds: [] });
    }
    core.note();
  }

  return {
    followClock,
    beginVisit() {
      state.setState({ justLoggedIds: [] });
      followClock();
    },
    secure: core.secure,
    tell: core.tell,
    fail: core.fail,
    dismissNotice: () => state.setState({ notice: null }),
  };
}
