import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { pressBack } from './back-button';

let Root;

/** Runs index.ts, as a phone does. The native modules must be faked first. */
export function loadEntry() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [name, getRoot] = register.mock.lastCall;
  expect(name).toBe('main');
  Root = getRoot();
}

export const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Has the system do something, and lets the app answer. */
export async function happen(event) {
  await act(async () => event());
  await wait();
}

/** Opens the app from what is stored, with nothing in memory but its modules. */
export async function launch() {
  await renderAsync(<Root />);
  await wait();
}

export const quit = () => screen.unmountAsync();

async function press(element) {
  await fireEventAsync.press(element);
  await wait();
}

export async function tap(...names) {
  for (const name of names) await press(screen.getByRole('button', { name }));
}

export const tapIn = (group, name) =>
  press(within(screen.getByLabelText(group)).getByRole('button', { name }));

export async function tab(...names) {
  for (const name of names) await press(screen.getByRole('tab', { name }));
}

export const choose = (group, name) =>
  press(within(screen.getByLabelText(group)).getByRole('radio', { name }));

export const type = (label, text) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export const shows = (text) => screen.queryAllByText(text).length > 0;

/** As react-native-screens tells of a swipe from the edge. */
async function swipeBack() {
  const [, ...above] = screen
    .UNSAFE_getByType('RNSScreenStack')
    .findAllByType('RNSScreen', { deep: false });
  const top = above.at(-1);
  if (!top) return 'left';
  await fireEventAsync(
    top,
    top.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed',
    { nativeEvent: { dismissCount: 1 } }
  );
  return 'stayed';
}

/** Android's Back or the swipe of iOS. It is 'left' when there was no screen to go back to. */
export async function systemBack() {
  const result = Platform.OS === 'ios' ? await swipeBack() : pressBack();
  await wait();
  return result;
}
