import { renderRoutes } from '@test/render-routes';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { useAppState } from '@/store/hooks';

import { TabState } from './tab-state';

const Difficulty = () => (
  <Text testID="shown">
    {useAppState((state) => state.journal.settings.difficulty)}
  </Text>
);

const shown = () =>
  screen.getByTestId('shown', { includeHiddenElements: true }).props.children;

it('follows a save at once while it shows, and else when idle or shown again', () => {
  const { store } = renderRoutes({
    index: () => (
      <TabState>
        <Difficulty />
      </TabState>
    ),
    other: () => null,
  });
  const choose = (difficulty) =>
    act(() => void store.actions.changeSettings({ difficulty }));
  choose(3);
  expect(shown()).toBe(3);

  act(() => router.push('/other'));
  choose(4);
  expect(shown()).toBe(3);
  act(() => jest.advanceTimersByTime(500));
  expect(shown()).toBe(4);

  choose(5);
  act(() => router.back());
  expect(shown()).toBe(5);
});
