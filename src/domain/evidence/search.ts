import { attemptOf, notesByAttempt } from '../journal/entries';
import { type Journal } from '../journal/journal';
import {
  type Attempt,
  type CheckIn,
  type JournalEntry,
} from '../journal/model';
import { memoize } from '../journal/summarise';
import { type Page, type Table } from '../journal/table';
import { foldLetters } from '../words/fold';
import { MOOD_LABELS } from '../words/labels';
import {
  addAttempt,
  emptyTally,
  type EvidenceFilter,
  matches,
  type Tally,
} from './tally';

/**
 * Yields the matches of one page at a time, newest first, so that the caller
 * can pause between pages. The total comes only once every page has been read.
 */
export type Search<Row, Total> = Generator<Row[], Total, void>;

// An attempt's words lie in three tables, so its folded text is kept while all three stand.
const attemptTexts = memoize((checkIns: Table<CheckIn>) =>
  memoize((entries: Table<JournalEntry>) => {
    const notes = notesByAttempt(entries);
    return memoize((page: Page<Attempt>) =>
      page.map(({ id, questTitle, fearText, actualText }) =>
        foldLetters(
          `${questTitle} ${fearText} ${actualText} ${checkIns.get(id)?.text ?? ''} ${notes.get(id)?.body ?? ''}`
        )
      )
    );
  })
);

const entryTexts = memoize((attempts: Table<Attempt>) =>
  memoize((page: Page<JournalEntry>) =>
    page.map((entry) =>
      foldLetters(
        `${entry.body} ${attemptOf(attempts, entry)?.questTitle ?? ''} ${entry.mood ? MOOD_LABELS[entry.mood] : ''}`
      )
    )
  )
);

/** The rows whose text holds every word, last first. Plain loops, since each key runs this over the whole journal. */
function holdingAll<Row>(
  page: Page<Row>,
  texts: string[],
  words: string[]
): Row[] {
  const rows: Row[] = [];
  for (let i = page.length - 1; i >= 0; i--) {
    let held = 0;
    while (held < words.length && texts[i]!.includes(words[held]!)) held++;
    if (held === words.length) rows.push(page[i]!);
  }
  return rows;
}

/** Looks for the `wordsOf` a search in each attempt's title, fear, outcome text, check-in and note. */
export function* searchLog(
  { attempts, checkIns, journalEntries }: Journal,
  words: string[],
  filter: EvidenceFilter
): Search<Attempt, Tally> {
  const textsOf = attemptTexts(checkIns)(journalEntries);
  const fits = matches(filter);
  let tally = emptyTally();
  for (const page of [...attempts.pages].reverse()) {
    const rows = holdingAll(page, textsOf(page), words).filter(fits);
    tally = rows.reduce(addAttempt, tally);
    yield rows;
  }
  return tally;
}

/** Looks for the `wordsOf` a search in each entry's text, quest and mood, and counts the entries. */
export function* searchJournal(
  { attempts, journalEntries }: Journal,
  words: string[]
): Search<JournalEntry, number> {
  const textsOf = entryTexts(attempts);
  let count = 0;
  for (const page of [...journalEntries.pages].reverse()) {
    const rows = holdingAll(page, textsOf(page), words);
    count += rows.length;
    yield rows;
  }
  return count;
}
