import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  type NotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import {
  CHANNEL_ID,
  ensureChannel,
  getPermission,
  requestPermission,
} from './device-permission';
import { type Notifier } from './notifier';

/**
 * On import, expo-notifications sends a push token to Expo if a stored flag says
 * so. Only its push functions set that flag, and the app calls none of them.
 *
 * No notification handler is set, so a reminder that falls due while the app is
 * in front is not shown.
 */
export function createDeviceNotifier(): Notifier {
  const handledTaps = new Set<string>();

  return {
    getPermission,
    requestPermission,

    async schedule(id, time, { title, body }) {
      // Before Android 13 nothing is asked, so the channel may not exist yet.
      await ensureChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),

    async scheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async trayIds() {
      const notifications = await getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },

    dismiss: (id) => dismissNotificationAsync(id),

    onTap(listener) {
      // The tap that launched the app can come as the last response, as an event, or as both.
      function handleTap({ notification }: NotificationResponse): void {
        const id = notification.request.identifier;
        const tap = `${id} ${notification.date}`;
        clearLastNotificationResponse();
        if (handledTaps.has(tap)) return;
        handledTaps.add(tap);
        listener(id);
      }

      const subscription = addNotificationResponseReceivedListener(handleTap);
      const launchTap = getLastNotificationResponse();
      if (launchTap) handleTap(launchTap);
      return () => subscription.remove();
    },

    openSystemSettings: () => void Linking.openSettings(),
  };
}
