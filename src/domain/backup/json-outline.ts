import { Refusal } from './refusal';

// A backup is four levels deep. The rest is room for extra keys.
const MAX_DEPTH = 32;
const TOO_DEEP = 'It is nested far too deeply.';

// A parser's memory goes by how many things it builds, not by their length. A backup has
// about 30 characters to a value, 300 to a row or list, and under 20 keys to a row.
const CHARACTERS_PER_VALUE = 16;
const CHARACTERS_PER_ROW = 128;
const KEYS_PER_ROW = 32;
const SPARE = 50_000;

const roomIn = ({ length }: string): { values: number; rows: number } => ({
  values: SPARE + length / CHARACTERS_PER_VALUE,
  rows: SPARE + length / CHARACTERS_PER_ROW,
});

/** Stops once it is past `limit`. */
function count(text: string, mark: string, limit: number): number {
  let found = 0;
  let at = text.indexOf(mark);
  while (at >= 0 && ++found <= limit) at = text.indexOf(mark, at + 1);
  return found;
}

/** Quick, since it does not tell JSON's commas and brackets from those in a person's words. */
export function mayHoldTooMuch(text: string): boolean {
  const { values, rows } = roomIn(text);
  const objects = count(text, '{', rows);
  return (
    objects + count(text, '[', rows) > rows ||
    count(text, ',', values) > Math.min(values, SPARE + objects * KEYS_PER_ROW)
  );
}

/** Where the string that opens at `start` closes, or the end of the text. */
function closingQuote(text: string, start: number): number {
  let at = text.indexOf('"', start + 1);
  for (; at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text[at - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return text.length;
}

/**
 * Follows the brackets and quotes, building nothing, and tells how they end.
 * Refuses text that is nested too deeply or holds too many values to parse.
 */
export function checkOutline(text: string): 'closed' | 'open' | 'broken' {
  const closers: string[] = [];
  let { values, rows } = roomIn(text);
  let keys = SPARE;
  for (let at = 0; at < text.length; at++) {
    const mark = text[at];
    if (mark === ' ') continue;
    if (mark === ',') values--;
    else if (mark === ':') keys--;
    else if (mark === '"') {
      at = closingQuote(text, at);
      if (!',:]} \t\r\n'.includes(text.charAt(at + 1))) return 'broken';
    } else if (mark === '{' || mark === '[') {
      rows--;
      if (mark === '{') keys += KEYS_PER_ROW;
      const depth = closers.push(mark === '{' ? '}' : ']');
      if (depth > MAX_DEPTH) throw new Refusal(TOO_DEEP);
    } else if ((mark === '}' || mark === ']') && closers.pop() !== mark) {
      return 'broken';
    }
    if (values < 0 || rows < 0 || keys < 0) {
      throw new Refusal('It holds far too many values for its size.');
    }
  }
  return closers.length > 0 ? 'open' : 'closed';
}

/** The same limit on a parsed value, since engines differ in how deep they will go. */
export function checkDepth(value: object, depth: number = 1): void {
  if (depth > MAX_DEPTH) throw new Refusal(TOO_DEEP);
  const items: unknown[] = Array.isArray(value) ? value : Object.values(value);
  for (let i = 0; i < items.length; i++) {
    const item = items[i];
    if (typeof item === 'object' && item) checkDepth(item, depth + 1);
  }
}
