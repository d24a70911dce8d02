/** The native side of expo-notifications on a phone that has never been asked for permission. */
export const notificationModules = {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({
      status: 'undetermined',
      granted: false,
      canAskAgain: true,
    }),
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => null,
    removeListeners() {},
  },
};
