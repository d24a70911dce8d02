import { pressBack } from '@test/back-button';
import { renderRoutes } from '@test/render-routes';
import { fireEvent, screen } from '@testing-library/react-native';

import { OnboardingScreen } from './onboarding-screen';

it('Back steps through the cards, and leaves the app only from the first', () => {
  renderRoutes({ index: OnboardingScreen });
  for (const name of ['Next', 'Next', 'Next', 'I understand'])
    fireEvent.press(screen.getByRole('button', { name }));

  for (const card of [4, 3, 2, 1]) {
    expect(pressBack()).toBe('stayed');
    expect(screen.getByLabelText(`Card ${card} of 4`)).toBeOnTheScreen();
  }
  expect(pressBack()).toBe('left');
});
