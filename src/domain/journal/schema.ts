import { z } from 'zod';

import { field } from './fields';
import { CATEGORIES, SOURCES } from './model';

/** A field that is left out means the same as null. */
const orNull = <Value>(rule: z.ZodType<Value>): z.ZodType<Value | null> =>
  rule.nullable().default(null);

const flag = z.boolean().default(false);

/** A quest as it was, so that editing or losing it never rewrites history. */
export const questFactsSchema = z.object({
  questId: field.id,
  questTitle: field.title,
  stat: field.stat,
  difficulty: field.difficulty,
});

export const settingsSchema = z.object({
  difficulty: field.difficulty.default(2),
  /** When the difficulty was last set, or the offer of a higher one declined. */
  difficultySince: orNull(field.instant),
  areas: z
    .array(field.category)
    .min(1)
    .max(CATEGORIES.length)
    .default([...CATEGORIES]),
  reminderTime: orNull(field.clockTime),
  currentQuestId: orNull(field.id),
  currentQuestSetAt: orNull(field.instant),
  hapticsOn: z.boolean().default(true),
  onboarded: flag,
  /** Whether a check-in has ever mentioned a doctor or therapist. */
  toldOfSupport: flag,
});

/** What belongs to this phone and stays out of backups. */
export const deviceSchema = z.object({
  dayList: orNull(
    z.object({
      date: field.date,
      difficulty: field.difficulty,
      questIds: z.array(field.id),
      /** The attempts logged since the list was made. */
      loggedIds: z.array(field.id).default([]),
    })
  ),
  checkInPutOffOn: orNull(field.date),
  /** Attempts whose pending check-in was passed over. */
  passedOverIds: z.array(field.id).default([]),
  /** The day of the latest return after a week or more away. */
  welcomeBackOn: orNull(field.date),
  stepUpPutOffOn: orNull(field.date),
  firstHintDismissed: flag,
  /** The quest of the latest ask of the person's own. */
  lastAskId: orNull(field.id),
  /** The day the share sheet last opened. Neither system tells whether the file was then kept. */
  lastExportOn: orNull(field.date),
  /** The day a backup was last written to a folder. */
  lastSavedOn: orNull(field.date),
  liveUntil: orNull(field.instant),
  toldOfLockScreen: flag,
  /** When all data was last deleted. Watch attempts tapped before then are dropped. */
  erasedAt: orNull(field.instant),
});

/** Every stored field, with its rule and default. The types in model.ts come from here. */
export const ROW_SCHEMAS = {
  quests: z.object({
    id: field.id,
    source: z.literal('custom'),
    title: field.title,
    instructions: field.instructions,
    opener: orNull(field.text),
    commonFears: z.array(field.fear).max(20).default([]),
    category: field.category,
    stat: field.stat,
    difficulty: field.difficulty,
    smallerQuestId: orNull(field.id),
    copiedFromId: orNull(field.id),
    journeyId: orNull(field.id),
    journeyOrder: orNull(z.int()),
    createdAt: field.instant,
    deletedAt: orNull(field.instant),
  }),
  hiddenQuests: z.object({ questId: field.id }),
  attempts: z.object({
    id: field.id,
    ...questFactsSchema.shape,
    date: field.date,
    createdAt: field.instant,
    fearText: field.fear,
    fearLevel: orNull(field.rating),
    outcome: field.outcome,
    fearCameTrue: orNull(field.verdict),
    actualText: field.text,
    actualDiscomfort: orNull(field.rating),
    source: z.enum(SOURCES),
    needsCompletion: flag,
    /** The person has said that this is not a double of another attempt. */
    isSeparate: flag,
  }),
  predictions: z.object({
    ...questFactsSchema.shape,
    fearText: field.fear.regex(/\S/),
    fearLevel: field.rating,
    date: field.date,
    createdAt: field.instant,
  }),
  checkIns: z.object({
    id: field.id,
    attemptId: field.id,
    text: field.text,
    rating: field.rating,
    createdAt: field.instant,
  }),
  rehearsals: z.object({
    id: field.id,
    questId: field.id,
    script: field.text,
    checklist: field.checklist.default([]),
    createdAt: field.instant,
  }),
  skips: z.object({ id: field.id, questId: field.id, date: field.date }),
  journalEntries: z.object({
    id: field.id,
    attemptId: orNull(field.id),
    body: field.text,
    mood: orNull(field.mood),
    createdAt: field.instant,
    updatedAt: field.instant,
  }),
  stamps: z.object({ date: field.date, firstAttemptId: field.id }),
  achievements: z.object({ id: field.id, unlockedAt: orNull(field.instant) }),
  /** The ids of inbox records already taken in. Each outlives its attempt. */
  receipts: z.object({ id: field.id }),
};
