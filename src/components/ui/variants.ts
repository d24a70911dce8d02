import { createTailwindMerge, validators } from 'tailwind-merge';
import { createTV } from 'tailwind-variants';

import { colors } from './colors';

const { isAny, isArbitraryLength, isNumber, isTshirtSize } = validators;

const COLOURS = Object.keys(colors);
const PREFIXES =
  'bg font gap gap-x gap-y items justify max-h max-w min-h min-w opacity p px py tracking';

/**
 * Drops each class that a later one overrides. It knows only what the kit itself sets:
 * the table for the whole of Tailwind is slow to build at start-up.
 */
export const mergeClasses = createTailwindMerge(() => ({
  cacheSize: 0,
  separator: ':',
  theme: {},
  classGroups: {
    ...Object.fromEntries(
      PREFIXES.split(' ').map((prefix) => [prefix, [{ [prefix]: [isAny] }]])
    ),
    direction: [{ flex: ['row', 'row-reverse', 'col', 'col-reverse'] }],
    wrap: [{ flex: ['wrap', 'nowrap'] }],
    flex: ['flex-1', 'flex-none'],
    grow: ['grow', 'grow-0'],
    rounded: [{ rounded: ['full', isTshirtSize, isArbitraryLength] }],
    border: [{ border: ['', isNumber, isArbitraryLength] }],
    'border-l': [{ 'border-l': ['', isAny] }],
    'border-colour': [{ border: COLOURS }],
    'text-size': [{ text: ['base', isTshirtSize, isArbitraryLength] }],
    'text-colour': [{ text: COLOURS }],
    'text-case': ['uppercase', 'normal-case'],
  },
  conflictingClassGroups: {
    p: ['px', 'py'],
    gap: ['gap-x'],
    flex: ['grow'],
    border: ['border-l'],
  },
  conflictingClassGroupModifiers: {},
}));

export const tv = createTV({ twMerge: false });

/** Lets a caller's `className` win, and works out each combination of variants only once. */
export function merged<Variants extends object>(
  classesFor: (variants?: Variants) => string
): (variants: Variants) => string {
  const known = new Map<string, string>();
  return (variants) => {
    const key = JSON.stringify(variants);
    if (!known.has(key)) known.set(key, mergeClasses(classesFor(variants)));
    return known.get(key)!;
  };
}
