import { type NotificationText } from '@/domain/glance/reminder-wordings';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Local, one-off notifications. There is no remote push. */
export interface Notifier {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** `time` must lie in the future. Scheduling an id again replaces it. */
  schedule(id: string, time: Date, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** All of the app's notifications that are showing, reminders or not. */
  trayIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /** Tells, once, the id of each tapped notification, also the one that launched the app. */
  onTap(listener: (id: string) => void): () => void;
  openSystemSettings(): void;
}
