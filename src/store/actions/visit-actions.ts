import { type Core } from '../core';

export type VisitActions = {
  /** Turns the day over if the date has changed. */
  followClock(): void;
  /** The app has come to the front. */
  beginVisit(): void;
  /** Stores what is only noted so far, and mends a copy that is behind or damaged. */
  flush(): void;
  showToast(text: string): void;
  showError(text: string): void;
  dismissToast(): void;
};

export function visitActions(core: Core): VisitActions {
  const { state } = core;

  function followClock(): void {
    if (core.moment().today !== state.getState().today) {
      state.setState({ justLoggedIds: [] });
    }
    core.commitLater();
  }

  return {
    followClock,
    beginVisit() {
      state.setState({ justLoggedIds: [] });
      followClock();
    },
    flush: core.flush,
    showToast: core.showToast,
    showError: core.showError,
    dismissToast: () => state.setState({ toast: null }),
  };
}
