import { afterChipTap } from './fear-chips';

it.each([
  [' ', 'Stares'],
  ['Sighs', 'Stares'],
  ['My own words ', 'My own words\nStares'],
  ['My own words\nStares', 'My own words'],
  ['Stares, and worse', 'Stares, and worse\nStares'],
])('a tap on a chip turns %j into %j', (text, result) => {
  expect(afterChipTap(text, 'Stares', ['Sighs', 'Stares'])).toBe(result);
});
