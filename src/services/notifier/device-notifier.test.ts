import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceNotifier } from './device-notifier';

type Tap = ReturnType<typeof tapOn>;

const newPhone = () => ({
  permission: {} as object,
  channel: null as { importance: number } | null,
  lastTap: null as Tap | null,
  tapListeners: new Set<(tap: Tap) => void>(),
});
let mockPhone = newPhone();

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Linking: { openSettings: jest.fn() },
}));

// The push functions are left out, so a call to one throws.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => mockPhone.permission),
  getNotificationChannelAsync: async () => mockPhone.channel,
  setNotificationChannelAsync: async (
    id: string,
    channel: { importance: number }
  ) => {
    await Promise.resolve();
    mockPhone.channel = Object.assign({ id }, channel);
  },
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [
    { identifier: 'monday' },
    { identifier: 'tuesday' },
  ],
  getPresentedNotificationsAsync: async () => [
    { request: { identifier: 'sunday' } },
  ],
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
}));

const TIME = new Date('2027-02-10T18:00:00Z');
const TEXT = { title: 'Daresay', body: 'One small ask?' };

function tapOn(identifier: string, date = 1) {
  return { notification: { date, request: { identifier } } };
}

function send(tap: Tap) {
  mockPhone.lastTap = tap;
  mockPhone.tapListeners.forEach((listener) => listener(tap));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPhone = newPhone();
  Platform.OS = 'ios';
});

describe('permission on iOS', () => {
  it.each([
    [
      'not yet asked',
      'undetermined',
      { status: 'undetermined', ios: { status: 0 } },
    ],
    ['refused', 'denied', { status: 'denied', ios: { status: 1 } }],
    ['allowed', 'granted', { status: 'granted', ios: { status: 2 } }],
    ['provisional', 'granted', { status: 'undetermined', ios: { status: 3 } }],
  ])('when %s is %s', async (_name, expected, answer) => {
    mockPhone.permission = answer;
    const notifier = createDeviceNotifier();

    expect(await notifier.getPermission()).toBe(expected);
    expect(await notifier.requestPermission()).toBe(expected);
    expect(mockPhone.channel).toBeNull();
  });
});

describe('permission on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('is asked for once the channel exists', async () => {
    jest
      .mocked(Notifications.requestPermissionsAsync)
      .mockImplementationOnce(async () => ({
        status: mockPhone.channel ? 'granted' : 'denied',
      }));
    expect(await createDeviceNotifier().requestPermission()).toBe('granted');
  });

  it('is undetermined before the first question, and denied after a refusal', async () => {
    mockPhone.permission = { status: 'denied', canAskAgain: true };

    expect(await createDeviceNotifier().getPermission()).toBe('undetermined');
    expect(await createDeviceNotifier().requestPermission()).toBe('denied');
    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  it('is denied where the system will not ask', async () => {
    mockPhone.permission = { status: 'denied', canAskAgain: false };
    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  it('is denied when the channel alone is turned off', async () => {
    mockPhone.permission = { status: 'granted' };
    expect(await createDeviceNotifier().getPermission()).toBe('granted');

    mockPhone.channel = { importance: Notifications.AndroidImportance.NONE };
    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });
});

describe('a reminder', () => {
  it('is one dated notification under its id, on a channel that exists', async () => {
    Platform.OS = 'android';
    await createDeviceNotifier().schedule('monday', TIME, TEXT);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'monday',
      content: { ...TEXT, sound: true },
      trigger: { type: 'date', date: TIME, channelId: 'reminders' },
    });
    expect(mockPhone.channel).toMatchObject({ id: 'reminders' });
  });

  it('is found in the tray and dismissed by its id', async () => {
    const notifier = createDeviceNotifier();
    expect(await notifier.trayIds()).toEqual(['sunday']);

    await notifier.dismiss('sunday');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
      'sunday'
    );
  });

  it('is listed and cancelled by its id', async () => {
    const notifier = createDeviceNotifier();
    expect(await notifier.scheduledIds()).toEqual(['monday', 'tuesday']);

    await notifier.cancel('monday');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      'monday'
    );
  });
});

describe('a tap', () => {
  it('that launched the app is told once, however often it arrives', () => {
    const listener = jest.fn();
    mockPhone.lastTap = tapOn('nudge');

    const stop = createDeviceNotifier().onTap(listener);
    expect(listener.mock.calls).toEqual([['nudge']]);

    send(tapOn('nudge'));
    stop();
    createDeviceNotifier().onTap(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('on a later notification with the same id is told too, until the listener stops', () => {
    const listener = jest.fn();
    const stop = createDeviceNotifier().onTap(listener);

    send(tapOn('nudge', 1));
    send(tapOn('nudge', 2));
    stop();
    send(tapOn('nudge', 3));

    expect(listener.mock.calls).toEqual([['nudge'], ['nudge']]);
  });
});

it("opens the app's page in the system settings", () => {
  createDeviceNotifier().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
