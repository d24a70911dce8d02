import { z } from 'zod';

import { type Instant } from '../calendar/dates';
import { findAttempt } from '../evidence/evidence';
import { field } from '../journal/fields';
import { type Journal } from '../journal/journal';
import { parseJson } from '../journal/json';
import { type QuestFacts } from '../journal/model';
import { factsOf, findQuest } from '../quests/catalog';
import { makeAttempt, recordAttempt } from './record-attempt';

const inboxRecord = z.object({
  // Swift writes a UUID in capitals, and others do not.
  id: z.guid().toLowerCase(),
  questId: field.id,
  outcome: field.outcome,
  source: z.enum(['watch', 'shortcut']),
  tappedAt: field.instant,
  date: field.date,
});

/** One tap on the watch or in a shortcut. */
export type InboxRecord = z.output<typeof inboxRecord>;

export const readInboxRecord = (text: string): InboxRecord | undefined =>
  inboxRecord.safeParse(parseJson(text)).data;

/** An import can take a custom quest away while its attempt waits on the watch. */
function factsFor(journal: Journal, questId: string): QuestFacts {
  const quest = findQuest(journal, questId);
  return quest
    ? factsOf(quest)
    : {
        questId,
        questTitle: 'An earlier quest',
        stat: 'boldness',
        difficulty: 1,
      };
}

/** Records the tap once, however often it is delivered. */
export function receiveRecord(
  journal: Journal,
  record: InboxRecord,
  now: Instant
): Journal {
  const { id, tappedAt } = record;
  const erasedAt = journal.device.erasedAt ?? '';
  // With the clock set back behind the erasure, an old tap cannot be told from a new one: keep it.
  const wasErased = tappedAt < erasedAt && erasedAt <= now;
  if (wasErased || journal.receipts.get(id)) return journal;
  const received = { ...journal, receipts: journal.receipts.put({ id }) };
  // A backup brings attempts without their receipts.
  if (findAttempt(journal, id)) return received;
  const attempt = makeAttempt({
    ...record,
    ...factsFor(journal, record.questId),
    createdAt: tappedAt,
    fearText: '',
    fearLevel: null,
    fearCameTrue: null,
    actualText: '',
    actualDiscomfort: null,
    needsCompletion: true,
    isSeparate: false,
  });
  return recordAttempt(received, attempt);
}
