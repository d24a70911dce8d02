import { fearChips } from '@/domain/evidence/fears';
import { searchJournal, searchLog } from '@/domain/evidence/search';
import { ALL_EVIDENCE, evidenceTally } from '@/domain/evidence/tally';
import { yourEvidence } from '@/domain/evidence/your-evidence';
import { type Journal } from '@/domain/journal/journal';
import { statTotals } from '@/domain/rewards/totals';
import { type AppStore } from '@/store/app-store';

import { whenIdle } from '../idle-work';

const PAGES_A_STEP = 10;
const SLICE_MS = 16;

/** Asks each question that reads every attempt. The answers for each page are then kept. */
function count(journal: Journal): void {
  evidenceTally(journal, ALL_EVIDENCE);
  statTotals(journal);
  fearChips({ journal, packs: [] }, '');
  yourEvidence(journal, { questId: '', fearText: 'any', fearLevel: 0 });
}

function* countInSteps(journal: Journal): Generator<unknown> {
  const { attempts } = journal;
  for (let at = 0; at < attempts.pages.length; at += PAGES_A_STEP) {
    yield count({
      ...journal,
      attempts: attempts.withPages(attempts.pages.slice(at, at + PAGES_A_STEP)),
    });
  }
  yield count(journal);
  yield* searchLog(journal, ['any'], ALL_EVIDENCE);
  yield* searchJournal(journal, ['any']);
}

/** Counts the journal while the app is idle, so that no tap pays for years of attempts. */
export function countAhead({ state }: AppStore): () => void {
  let steps = countInSteps(state.getState().journal);

  function countSome(): boolean {
    const until = performance.now() + SLICE_MS;
    while (!steps.next().done) if (performance.now() >= until) return true;
    return false;
  }

  const cancel = whenIdle(countSome);
  const stop = state.subscribe(({ journal }, before) => {
    if (journal === before.journal) return;
    steps = countInSteps(journal);
    whenIdle(countSome);
  });
  return () => {
    stop();
    cancel();
  };
}
