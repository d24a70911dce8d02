import {
  fakeAndroidGlance,
  fakeIosGlance,
  fakeWidgets,
} from '@test/native/glance-modules';
import { notificationModules } from '@test/native/notification-modules';
import { keepOwnModulesOnly } from '@test/native/own-modules-only';
import {
  configure,
  fireEvent,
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

async function press(role, ...names) {
  for (const name of names)
    fireEvent.press(await screen.findByRole(role, { name }));
}

it('takes a fresh install through an attempt and every tab, and tells the glance surfaces', async () => {
  const complaints = jest.spyOn(console, 'error');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');

  const [name, getRoot] = register.mock.lastCall;
  expect(name).toBe('main');
  const Root = getRoot();
  await renderAsync(<Root />);

  await press(
    'button',
    'Next',
    'Next',
    'Next',
    'I understand',
    'Begin',
    /First words/,
    'Log attempt',
    /no reply/
  );
  await press('radio', '8');
  await press('button', "I'm going in", 'How did it go?');
  await press('radio', 'No', '3');
  await press('button', 'Save');
  expect(await screen.findByText('+25 XP')).toBeOnTheScreen();
  await press('button', 'Back to Today');
  await press('tab', 'Quests', 'Log', 'Settings', 'Progress');
  expect(await screen.findByText('25 XP · 25 to level 2')).toBeOnTheScreen();
  expect(complaints).not.toHaveBeenCalled();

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
