import { z } from 'zod';

import { formatNumber, plural } from '../words/labels';
import {
  CATEGORIES,
  CHECKLIST,
  DIFFICULTIES,
  MOODS,
  OUTCOMES,
  STATS,
  VERDICTS,
} from './model';

/** Far beyond every limit. Looking no further keeps an enormous text cheap to refuse. */
const LONGEST_COUNTED = 200_000;

/** Code points after trimming, so that an emoji counts once. */
function countCharacters(text: string): number {
  const trimmed = text.trim();
  const pairs = trimmed
    .slice(0, LONGEST_COUNTED)
    .match(/[\ud800-\udbff][\udc00-\udfff]/g);
  return trimmed.length - (pairs?.length ?? 0);
}

// A rule's `error` is what a form says, and its `fault` what an import says.
const textUpTo = (limit: number): z.ZodString =>
  z
    .string()
    .refine((text) => text.length <= limit || countCharacters(text) <= limit, {
      error: ({ input }) =>
        `That's ${plural(countCharacters(String(input)) - limit, 'character')} over the limit of ${formatNumber(limit)}.`,
      params: { fault: 'is too long' },
    });

const LONGEST_ID = 200;

/** What is safe in a route, a draft's key and a table's key. Two words are routes of their own. */
const PLAIN_ID = /^(?!new$|index$)[\w-]*$/;

const escapeLetter = (letter: string): string =>
  `_${letter.charCodeAt(0).toString(16)}_`;

/** The app's own ids stay as they are. Any other is respelt, the same way wherever it appears. */
const plainId = (id: string): string =>
  PLAIN_ID.test(id) ? id : id.replace(/^\w|[^\w-]/g, escapeLetter);

/** Wide enough for any wrong clock, and clear of the years that date arithmetic takes out of four digits. */
const isInCalendar = (text: string): boolean => text >= '1900' && text < '9000';

const looksLikeOwnInstant = (text: string): boolean =>
  text.length === 24 && text[10] === 'T' && text[23] === 'Z';

/** The rule for each value, shared by the forms, the backup and the inbox. */
export const field = {
  id: z
    .string()
    .min(1)
    .max(LONGEST_ID, { abort: true })
    .overwrite(plainId)
    .max(LONGEST_ID),
  date: z.iso.date().refine(isInCalendar),
  // Other programs write the same instant with a space for the T, or no colon in its offset.
  instant: z
    .string()
    .max(50, { abort: true })
    .overwrite((text) =>
      looksLikeOwnInstant(text)
        ? text
        : text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    )
    .pipe(
      z.iso
        .datetime({ offset: true, abort: true })
        .overwrite((text) =>
          looksLikeOwnInstant(text) ? text : new Date(text).toISOString()
        )
        .refine(isInCalendar)
    ),
  clockTime: z.iso.time({ precision: -1 }),
  title: textUpTo(80).refine(
    // Six code units are at least three characters.
    (text) => text.trim().length >= 6 || countCharacters(text) >= 3,
    {
      error: 'Give it a title of at least 3 characters.',
      params: { fault: 'is too short' },
    }
  ),
  instructions: textUpTo(1_000),
  fear: textUpTo(500),
  text: textUpTo(20_000),
  rating: z.int('Choose a number from 0 to 10.').min(0).max(10),
  outcome: z.enum(OUTCOMES, 'Choose an outcome.'),
  verdict: z.enum(VERDICTS),
  category: z.enum(CATEGORIES),
  stat: z.enum(STATS),
  difficulty: z.literal(DIFFICULTIES),
  mood: z.literal(MOODS),
  checklist: z
    .array(z.enum(CHECKLIST))
    .max(20)
    .overwrite((items) => Array.from(new Set(items))),
};
