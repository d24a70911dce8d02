import { randomUUID } from 'node:crypto';

import { AppState, Linking, Platform } from 'react-native';

import appConfig from '../../app.config';
import { standInStorage } from '../../dev/stand-ins/storage';
import { createWorld } from '../../dev/stand-ins/world';
import { fakeBillingModule } from './billing-module';
import { fakeFileModules } from './file-modules';
import {
  fakeAndroidGlance,
  fakeIosGlance,
  fakeWidgets,
} from './glance-modules';
import { installModules, withEvents } from './install-modules';
import { fakeNotificationModules } from './notification-modules';
import { keepOwnModulesOnly } from './own-modules-only';

/** The preview's MMKV, since the library's own mock forgets a file and gives no bytes for text. */
function fakeMmkv() {
  const { mmkv, everyMmkv } = standInStorage(new Map(), createWorld());
  jest.doMock('react-native-mmkv', () => ({
    createMMKV: (options) => mmkv(options.id).open(options),
  }));
  return everyMmkv;
}

/** The watch's side of modules/daresay-glance: a record is a file until the app removes it. */
function fakeWatchLink() {
  const inbox = new Map();
  const { addListener, ...functions } = fakeIosGlance();
  const native = withEvents({
    ...functions,
    readInbox: async () =>
      Array.from(inbox, ([name, text]) => ({ name, text })),
    removeFromInbox: async (name) => void inbox.delete(name),
    clearInbox: async () => inbox.clear(),
  });
  return {
    native,
    inbox,
    snapshot: () => JSON.parse(native.sendToWatch.mock.lastCall[0]),
    send(record) {
      inbox.set(`${record.id}.json`, JSON.stringify(record));
      native.emit('onInbox');
    },
  };
}

const freshSystem = () => ({
  /** `Date` stays in this zone when the system's changes, as it does in Hermes. */
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24hourClock: true,
  launchLink: null,
});

/** Fakes all that is native to the app, so that its own JavaScript and its libraries' run as they are. */
export function fakePhone() {
  const events = withEvents({});
  const watch = fakeWatchLink();
  const widgets = fakeWidgets();
  const phone = {
    system: freshSystem(),
    files: fakeFileModules(),
    mmkvFiles: fakeMmkv(),
    notifications: fakeNotificationModules(),
    store: fakeBillingModule(),
    watch,
    iosWidgets: widgets.received,
    androidGlance: fakeAndroidGlance(),
    sendLink: (url) => events.emit('url', { url }),
    setAppState: (state) => events.emit('change', state),
    /** Makes it a new phone, with nothing stored. */
    reset() {
      phone.system = freshSystem();
      phone.mmkvFiles().forEach((file) => file.clearAll());
      watch.inbox.clear();
      [phone.files, phone.notifications, phone.store].forEach((part) =>
        part.reset()
      );
    },
  };

  for (const source of [AppState, Linking]) {
    source.addEventListener = (name, listener) =>
      events.addListener(name, listener);
  }
  Linking.getInitialURL = async () => phone.system.launchLink;
  installModules({
    DaresayGlance: Platform.OS === 'ios' ? watch.native : phone.androidGlance,
    ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig },
    ExpoCrypto: { randomUUID },
    ExpoLinking: withEvents({ getLinkingURL: () => phone.system.launchLink }),
    ExpoLocalization: { getCalendars: () => [phone.system] },
    ExpoUI: {},
    ExpoWidgets: widgets.native,
  });
  keepOwnModulesOnly(Platform.OS);
  return phone;
}
