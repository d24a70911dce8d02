import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { type Permission } from './notifier';

export const CHANNEL_ID = 'reminders';

/** Android needs a channel before it will ask. Making it again keeps the person's choices. */
export async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

export async function getPermission(): Promise<Permission> {
  return toPermission(await getPermissionsAsync());
}

export async function requestPermission(): Promise<Permission> {
  await ensureChannel();
  return toPermission(
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    })
  );
}

async function toPermission(
  answer: NotificationPermissionsStatus
): Promise<Permission> {
  return Platform.OS === 'android' ? onAndroid(answer) : onIos(answer);
}

// The general status calls a provisional grant undetermined, though iOS delivers under it.
function onIos({ ios, status }: NotificationPermissionsStatus): Permission {
  return ios?.status === IosAuthorizationStatus.PROVISIONAL
    ? 'granted'
    : status;
}

async function onAndroid({
  canAskAgain,
  status,
}: NotificationPermissionsStatus): Promise<Permission> {
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  if (status === 'granted') {
    // The channel can be turned off by itself in the system settings.
    return channel?.importance === AndroidImportance.NONE
      ? 'denied'
      : 'granted';
  }
  // From Android 13 the answer is the same before the first question as after
  // one refusal. The channel, made for that question, tells them apart.
  return canAskAgain && !channel ? 'undetermined' : 'denied';
}
