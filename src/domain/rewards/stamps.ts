import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';

/** The first attempt of a day earns its stamp, and nothing takes one away. */
export function stampDay(journal: Journal, { id, date }: Attempt): Journal {
  if (journal.stamps.get(date)) return journal;
  const stamps = journal.stamps.put({ date, firstAttemptId: id });
  return { ...journal, stamps };
}
