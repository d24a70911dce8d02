import { type NotificationText } from '@/domain/glance/reminders';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Local, one-off notifications. There is no remote push. */
export interface Notifier {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** `time` must lie in the future. Scheduling an id again replaces it. */
  schedule(id: string, time: Date, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Tells, once, the id of each tapped notification, also the one that launched the app. */
  onTap(listener: (id: string) => void): () => void;
  openSystemSettings(): void;
}
