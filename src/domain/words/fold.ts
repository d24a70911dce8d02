const APOSTROPHES = /['`´ʼ‘’]/g;
// Accents, Hebrew and Arabic vowel points, and the selectors that style an emoji.
const MARKS =
  /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0e\ufe0f]/g;
// Unicode gives these no plain letter to fall back on.
const STROKED: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H' };
const GAPS = /[\s\p{P}\p{Sm}\p{Cf}^]+/gu;

/** Text without case, accents or punctuation: its words, one space apart. */
export const fold = (text: string): string =>
  text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toUpperCase()
    .replace(MARKS, '')
    .replace(/[ØŁĐĦ]/g, (letter) => STROKED[letter]!)
    .replace(GAPS, ' ')
    .normalize('NFC')
    .trim();

export const wordsOf = (text: string): string[] =>
  fold(text).split(' ').filter(Boolean);
