const APOSTROPHES = /['`´ʼ‘’]/g;
const BEYOND_ASCII = /[\u0080-\uffff]/;
// Accents, Hebrew and Arabic vowel points, and the selectors that style an emoji.
const MARKS =
  /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0e\ufe0f]/g;
// Unicode gives these no plain letters to fall back on.
const SPELT_OUT: Record<string, string> = {
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Ħ: 'H',
  Æ: 'AE',
  Œ: 'OE',
  ẞ: 'SS',
};
const GAPS = /[\s\p{P}\p{Sm}\p{Cf}^]+/gu;
// The same for ASCII alone. Unicode's tables are slow to compile and to search.
const ASCII_GAPS = /[^A-Z0-9$]+/g;

/** Text without case, accents or apostrophes. It holds each of the text's `wordsOf`, and is far cheaper than `fold`. */
export function foldLetters(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  if (!BEYOND_ASCII.test(bare)) return bare.toUpperCase();
  return bare
    .normalize('NFKD')
    .toUpperCase()
    .replace(MARKS, '')
    .replace(/[ØŁĐĦÆŒẞ]/g, (letter) => SPELT_OUT[letter]!)
    .normalize('NFC');
}

/** Text without case, accents or punctuation: its words, with `gap` between them. */
export function fold(text: string, gap: string = ' '): string {
  const letters = foldLetters(text);
  return letters
    .replace(BEYOND_ASCII.test(letters) ? GAPS : ASCII_GAPS, gap)
    .trim();
}

export const wordsOf = (text: string): string[] =>
  fold(text).split(' ').filter(Boolean);
