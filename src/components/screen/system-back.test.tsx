import { pressBack } from '@test/back-button';
import { renderRoutes } from '@test/render-routes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Text } from '@/components/ui';

import { Screen } from './screen';

function TwoHalves() {
  const [isAfter, setIsAfter] = useState(true);
  return (
    <Screen back="Form" onBack={isAfter ? () => setIsAfter(false) : undefined}>
      <Text>{isAfter ? 'After' : 'Before'}</Text>
    </Screen>
  );
}

function openSecondHalf() {
  const { pathname } = renderRoutes({
    index: () => null,
    done: () => null,
    form: TwoHalves,
  });
  act(() => router.navigate('/form'));
  return pathname;
}

/** As react-native-screens does: it lets the screen go, unless it was told not to. */
function swipeBack() {
  const front = screen.root.findAllByType('RNSScreen').at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } =
    front.props;
  const report = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  act(() => report({ nativeEvent: { dismissCount: 1 } }));
}

const systemBack = Platform.select({ ios: swipeBack, android: pressBack });
const arrow = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

it.each([
  ['the arrow', arrow],
  ["the phone's own Back", systemBack],
])('%s returns to the first half, and then leaves', (_, back) => {
  const pathname = openSecondHalf();
  back();
  expect(pathname()).toBe('/form');
  expect(screen.getByText('Before')).toBeOnTheScreen();
  back();
  expect(pathname()).toBe('/');
});

it.each([
  ['replace', '/done'],
  ['dismissTo', '/'],
  ['navigate', '/done'],
  ['back', '/'],
])('router.%s still leaves the second half', (way, path) => {
  const pathname = openSecondHalf();
  act(() => router[way](path));
  expect(pathname()).toBe(path);
});

it('leaves Back alone while another screen is in front', () => {
  const pathname = openSecondHalf();
  act(() => router.navigate('/done'));
  systemBack();
  expect(pathname()).toBe('/form');
  expect(screen.getByText('After')).toBeOnTheScreen();
});
