import { render, screen } from '@testing-library/react-native';

import { StatChart } from './stat-chart';

it('caps its labels and never fits them, which on iOS can shrink them to 4 points', () => {
  render(<StatChart totals={[{ stat: 'professional', xp: 40 }]} />);
  const { props } = screen.getByText('Professional', {
    includeHiddenElements: true,
  });
  expect([props.adjustsFontSizeToFit, props.maxFontSizeMultiplier]).toEqual([
    undefined,
    1.5,
  ]);
});
