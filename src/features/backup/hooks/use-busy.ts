import { useEffect, useState } from 'react';

type Busy = {
  isBusy: boolean;
  /** Settles once the busy state is on the screen, so that work which holds the thread can begin. */
  start: () => Promise<void>;
  stop: () => void;
};

export function useBusy(): Busy {
  const [busy, setBusy] = useState<{ onPainted: () => void } | null>(null);
  useEffect(() => {
    // A frame's callbacks run before it is drawn, and a timer set there runs after.
    if (busy) requestAnimationFrame(() => setTimeout(busy.onPainted));
  }, [busy]);
  return {
    isBusy: busy !== null,
    start: () => new Promise((onPainted) => setBusy({ onPainted })),
    stop: () => setBusy(null),
  };
}
