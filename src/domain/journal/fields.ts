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

/** Code points after trimming, so that an emoji counts once. */
const countCharacters = (text: string): number =>
  text.trim().replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length;

const textUpTo = (limit: number): z.ZodString =>
  z
    .string()
    .refine((text) => text.length <= limit || countCharacters(text) <= limit, {
      error: ({ input }) =>
        `That's ${plural(countCharacters(String(input)) - limit, 'character')} over the limit of ${formatNumber(limit)}.`,
    });

/** The rule for each value, shared by the forms, the backup and the inbox. */
export const field = {
  id: z.string().min(1).max(200),
  date: z.iso.date(),
  // Other programs write the same instant with a space for the T, or no colon in its offset.
  instant: z
    .string()
    .overwrite((text) =>
      text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    )
    .pipe(z.iso.datetime({ offset: true }))
    .transform((text) => new Date(text).toISOString()),
  clockTime: z.iso.time({ precision: -1 }),
  title: textUpTo(80).refine(
    (text) => countCharacters(text) >= 3,
    'Give it a title of at least 3 characters.'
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
  checklist: z.array(z.enum(CHECKLIST)),
};
