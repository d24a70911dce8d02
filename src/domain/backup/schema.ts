import { z } from 'zod';

import { isBundled } from '../catalog';
import { field } from '../fields';
import { type Rows, SCHEMA_VERSION, type TableName } from '../journal';
import { type Settings, SOURCES } from '../model';
import { makeAttempt } from '../record-attempt';

export type BackupTableName = Exclude<TableName, 'receipts'>;

/** A key that is left out means the same as null. */
const orNull = <Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> =>
  schema.nullable().default(null);

const questFacts = {
  questId: field.id,
  questTitle: field.title,
  stat: field.stat,
  difficulty: field.difficulty,
};

export const headSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: field.instant,
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  difficulty: field.difficulty,
  reminderTime: orNull(field.clockTime),
  currentQuestId: orNull(field.id),
  currentQuestSetAt: orNull(field.instant),
  hapticsOn: z.boolean(),
  onboarded: z.boolean(),
});

export const ROW_SCHEMAS: {
  [Name in TableName]?: z.ZodType<Rows[Name]>;
} = {
  quests: z.object({
    id: field.id.refine((id) => !isBundled(id)),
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
  attempts: z
    .object({
      id: field.id,
      ...questFacts,
      date: field.date,
      createdAt: field.instant,
      fearText: field.fear,
      fearLevel: orNull(field.rating),
      outcome: field.outcome,
      fearCameTrue: orNull(field.verdict),
      actualText: field.text,
      actualDiscomfort: orNull(field.rating),
      source: z.enum(SOURCES),
      needsCompletion: z.boolean().default(false),
    })
    .transform(makeAttempt),
  predictions: z.object({
    ...questFacts,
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
} satisfies Record<BackupTableName, unknown>;

export const BACKUP_TABLES = Object.keys(ROW_SCHEMAS) as BackupTableName[];
