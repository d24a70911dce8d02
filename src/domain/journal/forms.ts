import { z } from 'zod';

import { field } from './fields';

const text = field.text.trim();

export const questForm = z.object({
  title: field.title.trim(),
  instructions: field.instructions.trim(),
  category: field.category,
  stat: field.stat,
  difficulty: field.difficulty,
});

const askForm = z.object({
  title: questForm.shape.title,
  /** Null until the person changes it. */
  kind: questForm
    .pick({ category: true, stat: true, difficulty: true })
    .nullable(),
});

export const fearForm = z.object({
  /** Only for an ask of the person's own, which has no quest yet. */
  ask: askForm.optional(),
  fearText: field.fear.trim().min(1, 'Say what you fear, in a few words.'),
  fearLevel: field.rating.nullable().pipe(field.rating),
});

export const attemptForm = fearForm
  .extend({
    outcome: field.outcome.nullable().pipe(field.outcome),
    fearCameTrue: field.verdict.nullable(),
    actualDiscomfort: field.rating.nullable(),
    actualText: text,
    note: text,
    date: field.date.nullable().pipe(z.string('Choose the day.')),
    /** The day on which the outcome was first chosen. */
    answeredOn: field.date.nullable(),
  })
  .refine(
    (form) => form.outcome === 'didnt_happen' || form.actualDiscomfort !== null,
    {
      path: ['actualDiscomfort'],
      error: 'Choose how uncomfortable it was.',
      // Said together with the other fields' messages, not after them.
      when: () => true,
    }
  );

export const checkInForm = z.object({
  rating: field.rating.nullable().pipe(field.rating),
  text,
});

export const rehearsalForm = z.object({
  script: text.min(1, "Write a line you'd like to say."),
  checklist: field.checklist,
});

/** Emptying a saved script removes it. */
export const savedRehearsalForm = rehearsalForm.extend({ script: text });

export const entryForm = z
  .object({ body: text, mood: field.mood.nullable() })
  .refine((form) => form.body !== '' || form.mood !== null, {
    path: ['body'],
    error: 'Write a few words, or choose a mood.',
  });

export type FearForm = z.output<typeof fearForm>;
export type Ask = z.output<typeof askForm>;
export type AttemptForm = Omit<z.output<typeof attemptForm>, 'answeredOn'>;
export type AttemptFormInput = z.input<typeof attemptForm>;
export type CheckInForm = z.output<typeof checkInForm>;
export type QuestForm = z.output<typeof questForm>;
export type RehearsalForm = z.output<typeof rehearsalForm>;
export type EntryForm = z.output<typeof entryForm>;

/** The fields of each form that keeps a draft. */
export type DraftFields = {
  ask: AttemptFormInput;
  attempt: AttemptFormInput;
  'attempt-edit': AttemptFormInput;
  'check-in': z.input<typeof checkInForm>;
  entry: z.input<typeof entryForm>;
  quest: z.input<typeof questForm>;
  'quest-copy': z.input<typeof questForm>;
  rehearsal: z.input<typeof rehearsalForm>;
};
