import { type LocalDate } from '@/domain/calendar/dates';
import { type Journal } from '@/domain/journal/journal';
import { findQuest } from '@/domain/quests/catalog';
import { OWN_ASK_LABEL } from '@/domain/words/labels';

import { type Drafts } from './drafts';

/** The draft of an ask that has no quest yet. */
export const ASK_DRAFT = 'ask/new';

export type UnfinishedAttempt = {
  /** Null for an ask of the person's own. */
  questId: string | null;
  title: string;
  date: LocalDate | null;
};

const PREFIX = 'attempt/';

/** The attempt forms that were left with an outcome chosen. */
export function unfinishedAttempts(
  drafts: Drafts,
  journal: Journal
): UnfinishedAttempt[] {
  const questIds = drafts
    .keys()
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length));
  return [null, ...questIds].flatMap((questId) => {
    const draft =
      questId === null
        ? drafts.read(ASK_DRAFT)
        : drafts.read(`attempt/${questId}`);
    const title =
      questId === null
        ? draft?.ask?.title.trim() || OWN_ASK_LABEL
        : findQuest(journal, questId)?.title;
    return draft?.outcome && title
      ? { questId, title, date: draft.date ?? null }
      : [];
  });
}
