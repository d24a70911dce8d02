import { parseJson } from '../journal/json';
import { checkDepth, checkOutline, mayHoldTooMuch } from './json-outline';
import { Refusal } from './refusal';

function decode(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file which ends inside a letter is found to be cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch {
    throw new Refusal("It isn't UTF-8 text.");
  }
}

function whyNotJson(text: string): string {
  if (text === '') return 'It is empty.';
  if (!/^\{\s*("|$)/.test(text.slice(0, 100))) return "It isn't JSON.";
  return checkOutline(text) === 'open'
    ? 'It is cut short.'
    : "Part of it is damaged, so it isn't JSON.";
}

/** The value in a file from outside, at no more cost than a backup of its size. */
export function readJson(bytes: Uint8Array): unknown {
  const text = decode(bytes).trimStart();
  const isListOrRow = text.startsWith('{') || text.startsWith('[');
  if (isListOrRow && mayHoldTooMuch(text)) checkOutline(text);
  const value = parseJson(text);
  if (value === undefined) throw new Refusal(whyNotJson(text));
  if (isListOrRow) checkDepth(value as object);
  return value;
}
