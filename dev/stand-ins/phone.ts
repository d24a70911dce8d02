import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';

import { type BackupFiles } from '@/services/backup-files/backup-files';
import { type Clock } from '@/services/clock/clock';
import { type Services } from '@/services/services';

import { type StandInBilling, standInBilling } from './billing';
import { type StandInGlance, standInGlance } from './glance';
import { newId } from './new-id';
import { type StandInNotifier, standInNotifier } from './notifier';
import { createSignal } from './signal';
import { standInStorage, type Values } from './storage';
import { createWorld, type World } from './world';

export type Phone = {
  world: World;
  services: Services & {
    billing: StandInBilling;
    glance: StandInGlance;
    notifier: StandInNotifier;
  };
  setInFront: (inFront: boolean) => void;
  /** Moves the clock on, then brings the app to the front. */
  passDays(days: number): void;
  /** Removes all that the app stored. The store account keeps its purchases. */
  uninstall(): void;
};

type Parts = { values: Values; backupFiles: BackupFiles };

/** Every service as a stand-in, for the preview and for tests. */
export function createPhone({ values, backupFiles }: Parts): Phone {
  const world = createWorld();
  const front = createSignal<boolean>();
  const clock: Clock = {
    wallClock: () => ({ uses12Hours: false, at: (time) => new Date(time) }),
    now() {
      const { daysAhead, zone } = world.getState();
      return addDays(
        zone ? new TZDate(Date.now(), zone) : new Date(),
        daysAhead
      );
    },
  };

  return {
    world,
    services: {
      backupFiles,
      billing: standInBilling(world),
      clock,
      glance: standInGlance(world, clock),
      haptics: {
        pulse: () => world.setState(({ pulses }) => ({ pulses: pulses + 1 })),
      },
      lifecycle: { onChange: front.listen },
      notifier: standInNotifier(world),
      storage: standInStorage(values, world),
      newId: () => newId(),
    },
    setInFront: front.send,
    passDays(days) {
      world.setState(({ daysAhead }) => ({ daysAhead: daysAhead + days }));
      front.send(true);
    },
    uninstall() {
      [...values.keys()].forEach((key) => values.delete(key));
      // Signed out, or the app's own check at start would leave Restore nothing to do.
      world.setState({
        scheduled: {},
        permission: 'undetermined',
        snapshot: null,
        inbox: [],
        isStoreSignedIn: false,
      });
    },
  };
}
