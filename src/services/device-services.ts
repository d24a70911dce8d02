import { randomUUID } from 'expo-crypto';

import { deviceBackupFiles } from './backup-files/device-backup-files';
import { createDeviceBilling } from './billing/device-billing';
import { deviceClock } from './clock/device-clock';
import { createDeviceGlance } from './glance/device-glance';
import { deviceHaptics } from './haptics/device-haptics';
import { deviceLifecycle } from './lifecycle/device-lifecycle';
import { createDeviceNotifier } from './notifier/device-notifier';
import { type Services } from './services';
import { createDeviceStorage } from './storage/device-storage';

export function createDeviceServices(): Services {
  return {
    backupFiles: deviceBackupFiles,
    billing: createDeviceBilling(),
    clock: deviceClock,
    glance: createDeviceGlance(),
    haptics: deviceHaptics,
    lifecycle: deviceLifecycle,
    notifier: createDeviceNotifier(),
    storage: createDeviceStorage(),
    newId: randomUUID,
  };
}
