import { type BackupFiles } from './backup-files/backup-files';
import { type Billing } from './billing/billing';
import { type Clock } from './clock/clock';
import { type Glance } from './glance/glance';
import { type Haptics } from './haptics/haptics';
import { type Lifecycle } from './lifecycle/lifecycle';
import { type Notifier } from './notifier/notifier';
import { type Storage } from './storage/storage';

/** All that the app asks of the device. An entry point hands these in. */
export type Services = {
  backupFiles: BackupFiles;
  billing: Billing;
  clock: Clock;
  glance: Glance;
  haptics: Haptics;
  lifecycle: Lifecycle;
  notifier: Notifier;
  storage: Storage;
  newId: () => string;
};
