/**
 * Runs a catch-up task one at a time. Calls made during a run share one more
 * run after it. A failed run is dropped, since the next does the same work.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      last = last
        .then(() => {
          isQueued = false;
          return task();
        })
        .catch(() => undefined);
    }
    return last;
  };
}
