import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';

export const BACK_OUT = { outcome: 'didnt_happen', actualDiscomfort: null };

export const WATCH_TAP = {
  source: 'watch',
  needsCompletion: true,
  fearText: '',
  fearLevel: null,
  actualDiscomfort: null,
};

/** A journal of these attempts, whose ids count up from "0". Each may have a `checkIn` and a `note`. */
export function journalOf(attempts, entries = []) {
  const rows = { attempts: [], checkIns: [], journalEntries: [] };
  const addEntry = (id, createdAt, entry) =>
    rows.journalEntries.push({
      id,
      attemptId: null,
      body: '',
      mood: null,
      createdAt,
      updatedAt: createdAt,
      ...entry,
    });

  attempts.forEach(({ checkIn, note, date = '2027-01-21', ...fields }, i) => {
    const id = String(i);
    const createdAt = new Date(Date.parse(date) + i).toISOString();
    rows.attempts.push({
      id,
      questId: 'a-deleted-quest',
      questTitle: 'Ask Sam',
      stat: 'social',
      difficulty: 2,
      date,
      createdAt,
      fearText: "They'll laugh",
      fearLevel: 5,
      outcome: 'yes',
      fearCameTrue: null,
      actualText: '',
      actualDiscomfort: 2,
      source: 'phone',
      needsCompletion: false,
      isSeparate: false,
      ...fields,
    });
    if (checkIn)
      rows.checkIns.push({
        id,
        attemptId: id,
        text: '',
        rating: 0,
        createdAt,
        ...checkIn,
      });
    if (note) addEntry(`note ${i}`, createdAt, { attemptId: id, body: note });
  });
  entries.forEach((entry, i) =>
    addEntry(`entry ${i}`, '2027-01-21T12:00:00.000Z', entry)
  );

  const tables = Object.entries(rows).map(([name, each]) => [
    name,
    EMPTY_JOURNAL[name].withRows(each),
  ]);
  return { ...EMPTY_JOURNAL, ...Object.fromEntries(tables) };
}

/** Runs a search to its end. */
export function finish(search) {
  const ids = [];
  for (let step = search.next(); ; step = search.next()) {
    if (step.done) return { ids, total: step.value };
    ids.push(...step.value.map((row) => row.id));
  }
}
