import { useEffect, useState } from 'react';

import { type Phone } from '../stand-ins/phone';

/** The phone's time when anything in its world last changed. */
export function useNow({ world, services }: Phone): Date {
  const [now, setNow] = useState(() => services.clock.now());
  useEffect(
    () => world.subscribe(() => setNow(services.clock.now())),
    [world, services]
  );
  return now;
}
