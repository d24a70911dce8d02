import { followClockBack } from '@/domain/journal/clock-set-back';

import { type Core } from '../core';

export type VisitActions = {
  /** Takes up any change of time, zone or 12-hour setting. */
  followClock(): void;
  /** The app has come to the front. */
  beginVisit(): void;
  /** Stores what is only noted so far, and mends a copy that is behind or damaged. */
  flush(): void;
  /** Has the reminders scheduled again after a failure. */
  retryScheduling(): void;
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
    const wallClock = core.services.clock.wallClock();
    if (wallClock !== state.getState().wallClock) state.setState({ wallClock });
    core.commitLater((journal, { at }) => followClockBack(journal, at));
  }

  return {
    followClock,
    beginVisit() {
      state.setState({ justLoggedIds: [] });
      followClock();
    },
    flush: core.flush,
    retryScheduling: () => state.setState({ hasSchedulingFailed: false }),
    showToast: core.showToast,
    showError: core.showError,
    dismissToast: () => state.setState({ toast: null }),
  };
}
