import { renderRoutes } from '@test/render-routes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ConfirmButton } from './confirm-button';
import { closeSheets } from './open-sheets';

const question = () =>
  screen.queryByText('Delete it?', { includeHiddenElements: true });

it.each([
  ["Android's Back", () => fireEvent(question(), 'requestClose')],
  ["VoiceOver's escape", () => fireEvent(question(), 'accessibilityEscape')],
  ['leaving its screen', () => act(() => router.navigate('/other'))],
  ['a link', () => act(closeSheets)],
])('a question is cancelled by %s', (_, cancel) => {
  const onConfirm = jest.fn();
  renderRoutes({
    other: () => null,
    index: () => (
      <ConfirmButton
        label="Delete entry"
        question="Delete it?"
        consequence="It will be gone."
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />
    ),
  });
  fireEvent.press(screen.getByText('Delete entry'));
  expect(question()).not.toBeNull();
  cancel();
  expect(question()).toBeNull();
  expect(onConfirm).not.toHaveBeenCalled();
});
