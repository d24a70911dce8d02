import { parseJson } from '../journal/json';
import { Refusal } from './refusal';

// A backup is four levels deep. The rest is room for extra keys.
const MAX_DEPTH = 32;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_MAP, CLOSE_MAP] = [
  ...'"\\[]{}',
].map((mark) => mark.charCodeAt(0));

/** The brackets left open at the end. Refuses deep nesting before a parser recurses into it. */
function unclosedBrackets(bytes: Uint8Array): number {
  let depth = 0;
  let inText = false;
  for (let i = 0; i < bytes.length; i++) {
    const byte = bytes[i];
    if (byte === QUOTE) inText = !inText;
    else if (inText) i += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_MAP) depth--;
    else if ((byte === OPEN_LIST || byte === OPEN_MAP) && ++depth > MAX_DEPTH) {
      throw new Refusal('It is nested far too deeply.');
    }
  }
  return depth;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal("It isn't whole UTF-8 text.");
  }
}

export function readJson(bytes: Uint8Array): unknown {
  const text = decode(bytes);
  const unclosed = unclosedBrackets(bytes);
  const value = parseJson(text);
  if (value !== undefined) return value;
  if (text.trim() === '') throw new Refusal('It is empty.');
  throw new Refusal(
    unclosed > 0 && /^\s*\{/.test(text) ? 'It is cut short.' : "It isn't JSON."
  );
}
