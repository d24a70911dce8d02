import { type PackId } from '@/services/billing/billing';

import { type ClockTime, type Instant, type LocalDate } from './dates';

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

export type Quest = {
  id: string;
  source: 'free' | PackId | 'custom';
  title: string;
  instructions: string;
  opener: string | null;
  commonFears: string[];
  category: Category;
  stat: Stat;
  difficulty: Difficulty;
  smallerQuestId: string | null;
  copiedFromId: string | null;
  journeyId: string | null;
  journeyOrder: number | null;
  createdAt: Instant;
  deletedAt: Instant | null;
};

export type Journey = {
  id: string;
  title: string;
  description: string;
  questIds: string[];
};

/** A quest as it was, so that editing or losing it never rewrites history. */
export type QuestFacts = {
  questId: string;
  questTitle: string;
  stat: Stat;
  difficulty: Difficulty;
};

export type Prediction = QuestFacts & {
  fearText: string;
  fearLevel: number;
  date: LocalDate;
  createdAt: Instant;
};

/** What the person says of an attempt. A missing rating is null, never 0. */
export type Account = {
  fearText: string;
  fearLevel: number | null;
  outcome: Outcome;
  fearCameTrue: Verdict | null;
  actualText: string;
  actualDiscomfort: number | null;
};

export type Attempt = QuestFacts &
  Account & {
    id: string;
    date: LocalDate;
    createdAt: Instant;
    xpAwarded: number;
    source: Source;
    needsCompletion: boolean;
  };

export type CheckIn = {
  id: string;
  attemptId: string;
  text: string;
  rating: number;
  createdAt: Instant;
};

export type Rehearsal = {
  id: string;
  questId: string;
  script: string;
  checklist: ChecklistItem[];
  createdAt: Instant;
};

export type Skip = { id: string; questId: string; date: LocalDate };

export type JournalEntry = {
  id: string;
  attemptId: string | null;
  body: string;
  mood: Mood | null;
  createdAt: Instant;
  updatedAt: Instant;
};

export type Stamp = { date: LocalDate; firstAttemptId: string };

export type Achievement = { id: string; unlockedAt: Instant | null };

export type Settings = {
  difficulty: Difficulty;
  reminderTime: ClockTime | null;
  currentQuestId: string | null;
  currentQuestSetAt: Instant | null;
  hapticsOn: boolean;
  onboarded: boolean;
};

export type DayList = {
  date: LocalDate;
  difficulty: Difficulty;
  questIds: string[];
};

/** What belongs to this phone and stays out of backups. */
export type Device = {
  dayList: DayList | null;
  checkInPutOffOn: LocalDate | null;
  lastExportOn: LocalDate | null;
  liveUntil: Instant | null;
  toldOfLockScreen: boolean;
  /** When all data was last deleted. Watch attempts tapped before then are dropped. */
  erasedAt: Instant | null;
};

/** The id of an inbox record already taken in. It outlives its attempt. */
export type Receipt = { id: string };
