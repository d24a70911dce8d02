import { createStore, type StoreApi } from 'zustand/vanilla';

const DOUBLE_TAP_MS = 300;

/** How far a finger may drift between its two taps. It stops short of the next value on a scale. */
export const REACH = 24;

export type Tap = {
  x: number;
  y: number;
  /** When the finger lifted, by the touch's own steady clock, however late it is handled. */
  time: number;
  /** On something meant to be tapped again and again, such as a pager. */
  isRepeatable: boolean;
};

type State = { last: Tap | null; isShielded: boolean };

export type DoubleTaps = {
  state: StoreApi<State>;
  /** Records a tap, or refuses it as the second half of a double tap. */
  accept: (tap: Tap) => boolean;
};

const isDouble = (first: Tap, second: Tap): boolean =>
  Math.abs(second.time - first.time) < DOUBLE_TAP_MS &&
  Math.abs(second.x - first.x) < REACH &&
  Math.abs(second.y - first.y) < REACH &&
  !(first.isRepeatable && second.isRepeatable);

export function createDoubleTaps(): DoubleTaps {
  const state = createStore<State>(() => ({ last: null, isShielded: false }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    state,
    accept(tap) {
      const { last } = state.getState();
      if (last && isDouble(last, tap)) return false;
      state.setState({ last: tap, isShielded: !tap.isRepeatable });
      clearTimeout(timer);
      timer = setTimeout(
        () => state.setState({ isShielded: false }),
        DOUBLE_TAP_MS
      );
      return true;
    },
  };
}
