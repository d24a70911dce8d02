import {
  fakeAndroidGlance,
  fakeIosGlance,
  fakeWidgets,
} from '@test/native/glance-modules';
import { notificationModules } from '@test/native/notification-modules';
import { keepOwnModulesOnly } from '@test/native/own-modules-only';
import {
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import appConfig from '../app.config';

// Metro compiles the stylesheet.
jest.mock('../global.css', () => ({}));

// With no Jest cache, the whole app is compiled while the test waits.
jest.setTimeout(10 * 60_000);
configure({ asyncUtilTimeout: 60_000 });

const ios = fakeIosGlance();
const android = fakeAndroidGlance();

beforeAll(() => {
  // The modules for which jest-expo has no stand-in, or one that answers nothing.
  Object.assign(expo.modules, notificationModules, {
    DaresayBilling: {
      addListener: () => ({ remove() {} }),
      getPurchases: async () => ({ code: 'networkError' }),
    },
    DaresayGlance: Platform.select<object>({ ios, android }),
    ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig },
    ExpoUI: {},
    ExpoWidgets: fakeWidgets().native,
  });
  keepOwnModulesOnly(Platform.OS);
});

it('opens a fresh install on onboarding, and tells the glance surfaces', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');

  const [name, getRoot] = register.mock.lastCall;
  expect(name).toBe('main');
  const Root = getRoot();
  await renderAsync(<Root />);

  expect(await screen.findByText('Restore from a backup')).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      Platform.select({ ios: ios.sendToWatch, android: android.updateWidget })
    ).toHaveBeenCalled()
  );
});

it("cannot load the other platform's views", () => {
  const views = Platform.select({
    ios: '@expo/ui/jetpack-compose',
    android: '@expo/ui/swift-ui',
  });
  expect(() => jest.requireActual(views)).toThrow('has no native side');
});
