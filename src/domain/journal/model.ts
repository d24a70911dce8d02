import { type z } from 'zod';

import { type PackId } from '../purchases/products';
import {
  type deviceSchema,
  type questFactsSchema,
  type ROW_SCHEMAS,
  type settingsSchema,
} from './schema';

export const CATEGORIES = ['everyday', 'work', 'dating'] as const;
export const STATS = [
  'social',
  'professional',
  'romantic',
  'resilience',
  'boldness',
] as const;
export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export const OUTCOMES = ['yes', 'no', 'mixed', 'didnt_happen'] as const;
export const VERDICTS = ['no', 'partly', 'yes'] as const;
export const SOURCES = ['phone', 'watch', 'shortcut'] as const;
export const CHECKLIST = ['firstSentence', 'whenAndWhere', 'ifNo'] as const;
export const MOODS = [1, 2, 3, 4, 5] as const;

export type Category = (typeof CATEGORIES)[number];
export type Stat = (typeof STATS)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type Outcome = (typeof OUTCOMES)[number];
/** The answer to "Did what you feared happen?" */
export type Verdict = (typeof VERDICTS)[number];
export type Source = (typeof SOURCES)[number];
export type ChecklistItem = (typeof CHECKLIST)[number];
export type Mood = (typeof MOODS)[number];

export type TableName = keyof typeof ROW_SCHEMAS;
export type Rows = {
  [Name in TableName]: z.output<(typeof ROW_SCHEMAS)[Name]>;
};

export type Settings = z.output<typeof settingsSchema>;
export type DeviceState = z.output<typeof deviceSchema>;
export type QuestFacts = z.output<typeof questFactsSchema>;
export type CustomQuest = Rows['quests'];
export type Attempt = Rows['attempts'];
export type Prediction = Rows['predictions'];
export type CheckIn = Rows['checkIns'];
export type Rehearsal = Rows['rehearsals'];
export type JournalEntry = Rows['journalEntries'];

export type BundledQuest = Omit<CustomQuest, 'source'> & {
  source: 'free' | PackId;
  /** Only life should prompt it, so the daily draw holds it back. */
  lifeEvent: boolean;
  /** Other words that people search for it by. */
  keywords: string[];
};

export type Quest = BundledQuest | CustomQuest;

export type QuestKind = Pick<Quest, 'category' | 'stat' | 'difficulty'>;

export type Journey = {
  id: string;
  title: string;
  description: string;
  questIds: string[];
};

/** What the person says of an attempt. A missing rating is null, never 0. */
export type AttemptAnswers = Pick<
  Attempt,
  | 'fearText'
  | 'fearLevel'
  | 'outcome'
  | 'fearCameTrue'
  | 'actualText'
  | 'actualDiscomfort'
>;
