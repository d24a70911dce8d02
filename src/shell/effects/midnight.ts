import { millisecondsToMidnight } from '@/domain/calendar/dates';
import { type AppStore } from '@/store/app-store';

// The clock or zone can be changed under a running timer, so it never waits long.
const LONGEST_WAIT_MS = 30_000;
const SHORTEST_WAIT_MS = 250;

/** Turns the day over at local midnight while the app is open. */
export function watchMidnight({ actions, services }: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function wait(): void {
    const left = millisecondsToMidnight(services.clock.now());
    timer = setTimeout(
      () => {
        actions.followClock();
        wait();
      },
      Math.max(SHORTEST_WAIT_MS, Math.min(left, LONGEST_WAIT_MS))
    );
  }

  wait();
  return () => clearTimeout(timer);
}
