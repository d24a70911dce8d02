import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { type Haptics } from './haptics';

export const deviceHaptics: Haptics = {
  pulse: () => void notificationAsync(NotificationFeedbackType.Success),
};
