import { fearChips } from '@/domain/evidence/fears';
import { ALL_EVIDENCE, evidenceTally } from '@/domain/evidence/tally';
import { yourEvidence } from '@/domain/evidence/your-evidence';
import { notesByAttempt } from '@/domain/journal/entries';
import { type Journal } from '@/domain/journal/journal';
import { statTotals } from '@/domain/rewards/totals';
import { type AppStore } from '@/store/app-store';

import { whenIdle } from '../idle-work';

const PAGES_AT_ONCE = 20;

/** Asks each question that reads every attempt. The answers for each page are then kept. */
function count(journal: Journal): void {
  evidenceTally(journal, ALL_EVIDENCE);
  statTotals(journal);
  fearChips({ journal, packs: [] }, '');
  yourEvidence(journal, { questId: '', fearText: 'any', fearLevel: 0 });
}

/** Counts the journal while the app is idle, so that no tap pays for years of attempts. */
export function countAhead({ state }: AppStore): () => void {
  const counted = new WeakSet();

  function countSome(): boolean {
    const { journal } = state.getState();
    const pages = journal.attempts.pages
      .filter((page) => !counted.has(page))
      .slice(0, PAGES_AT_ONCE);
    pages.forEach((page) => counted.add(page));
    if (pages.length === PAGES_AT_ONCE) {
      count({ ...journal, attempts: journal.attempts.withPages(pages) });
      return true;
    }
    count(journal);
    notesByAttempt(journal.journalEntries);
    return false;
  }

  const cancel = whenIdle(countSome);
  const stop = state.subscribe((now, before) => {
    if (now.journal !== before.journal) whenIdle(countSome);
  });
  return () => {
    stop();
    cancel();
  };
}
