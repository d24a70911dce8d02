import { addDays } from 'date-fns/addDays';

import { type BackupFiles } from '@/services/backup-files/backup-files';
import { type Clock } from '@/services/clock/clock';
import { createClock } from '@/services/clock/create-clock';
import { type Services } from '@/services/services';

import { type StandInBilling, standInBilling } from './billing';
import { type StandInGlance, standInGlance } from './glance';
import { newId } from './new-id';
import { type StandInNotifier, standInNotifier } from './notifier';
import { createSignal } from './signal';
import { standInStorage, type Values } from './storage';
import { createWorld, type World, type WorldState } from './world';

export type Phone = {
  world: World;
  services: Services & {
    billing: StandInBilling;
    glance: StandInGlance;
    notifier: StandInNotifier;
  };
  setInFront: (inFront: boolean) => void;
  /** Changes the system's settings, then brings the app to the front. */
  changeSettings(change: Partial<WorldState>): void;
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
  const { now, wallClock } = createClock(world.getState);
  const clock: Clock = {
    wallClock,
    now: () => addDays(now(), world.getState().daysAhead),
  };
  const notifier = standInNotifier(world, clock);
  front.listen((inFront) => inFront && notifier.deliverDue());

  function changeSettings(change: Partial<WorldState>): void {
    world.setState(change);
    front.send(true);
  }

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
      notifier,
      storage: standInStorage(values, world),
      newId: () => newId(),
    },
    setInFront: front.send,
    changeSettings,
    passDays: (days) =>
      changeSettings({ daysAhead: world.getState().daysAhead + days }),
    uninstall() {
      [...values.keys()].forEach((key) => values.delete(key));
      // Signed out, or the app's own check at start would leave Restore nothing to do.
      world.setState({
        scheduled: {},
        tray: {},
        permission: 'undetermined',
        snapshot: null,
        inbox: [],
        isStoreSignedIn: false,
      });
    },
  };
}
