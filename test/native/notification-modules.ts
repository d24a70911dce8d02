import { Platform } from 'react-native';

import { installModules, withEvents } from './install-modules';

const fresh = () => ({
  /** What the person says when the system asks. */
  allows: true,
  status: 'undetermined',
  channel: null,
  /** Requests by their ids. */
  scheduled: new Map(),
  tray: new Map(),
  lastResponse: null,
});

const shown = (request) => ({ request, date: request.trigger.timestamp });

/** Puts fakes in place of the native side of expo-notifications. */
export function fakeNotificationModules() {
  const emitter = withEvents({
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
  });
  const system = {
    ...fresh(),
    reset: () => Object.assign(system, fresh()),
    deliverDue() {
      for (const [id, request] of system.scheduled) {
        if (request.trigger.timestamp > Date.now()) continue;
        system.scheduled.delete(id);
        system.tray.set(id, request);
      }
    },
    tap(id) {
      system.lastResponse = { notification: shown(system.tray.get(id)) };
      system.tray.delete(id);
      emitter.emit('onDidReceiveNotificationResponse', system.lastResponse);
    },
  };

  // From Android 13, notifications count as denied until they are allowed.
  const getPermissionsAsync = async () =>
    Platform.OS === 'android' && system.status !== 'granted'
      ? { status: 'denied', canAskAgain: true }
      : { status: system.status, canAskAgain: system.status !== 'denied' };

  installModules({
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async () => system.channel,
      setNotificationChannelAsync: async (_id, channel) =>
        (system.channel = channel),
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync,
      requestPermissionsAsync() {
        if (system.status === 'undetermined')
          system.status = system.allows ? 'granted' : 'denied';
        return getPermissionsAsync();
      },
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () =>
        Array.from(system.scheduled.values()),
      async scheduleNotificationAsync(identifier, content, trigger) {
        if (Platform.OS === 'ios' && trigger.timestamp <= Date.now())
          throw new Error('time interval must be greater than 0');
        system.scheduled.set(identifier, { identifier, content, trigger });
        return identifier;
      },
      cancelScheduledNotificationAsync: async (id) =>
        void system.scheduled.delete(id),
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () =>
        Array.from(system.tray.values(), shown),
      dismissNotificationAsync: async (id) => void system.tray.delete(id),
    },
    ExpoNotificationsEmitter: emitter,
  });
  return system;
}
