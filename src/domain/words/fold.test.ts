import { fold } from './fold';

it.each([
  ['  They’ll   LAUGH!! ', 'THEYLL LAUGH'],
  ["they'll laugh", 'THEYLL LAUGH'],
  ['small-talk (at the café)', 'SMALL TALK AT THE CAFE'],
  ['Søren, Łódź, Straße', 'SOREN LODZ STRASSE'],
  ['Sœur, Æsir, STRAẞE', 'SOEUR AESIR STRASSE'],
  ['Ντροπής, ёлка', 'ΝΤΡΟΠΗΣ ЕЛКА'],
  ['שָׁלוֹם', 'שלום'],
  ['がっかり。', 'がっかり'],
  ['❤️ *', '❤'],
  ['(*?', ''],
])('folds %j to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
