import { finish, journalOf, WATCH_TAP } from '@test/journal-of';

import { wordsOf } from '../words/fold';
import { searchJournal, searchLog } from './search';
import { ALL_EVIDENCE } from './tally';

const JOURNAL = journalOf(
  [
    { questTitle: 'Chat at the Café', fearText: 'They’ll stare (a lot)' },
    { actualText: 'She smiled 🙂', checkIn: { text: 'Всё хорошо' } },
    { fearText: '断られるのが怖い', note: 'Worth it, Zoë said' },
    { ...WATCH_TAP, questTitle: 'An earlier quest' },
  ],
  [
    { body: 'A slow\nmorning' },
    { mood: 2 },
    {
      body: 'Months on',
      attemptId: '0',
      createdAt: '2027-06-01T12:00:00.000Z',
    },
  ]
);

const inLog = (text, journal = JOURNAL) =>
  finish(searchLog(journal, wordsOf(text), ALL_EVIDENCE)).ids;

it.each([
  ['CAFE', ['0']],
  ["stare they'll caf", ['0']],
  ['(a lot', ['0']],
  ['sam', ['2', '1']],
  ['🙂', ['1']],
  ['smiled все', ['1']],
  ['怖い', ['2']],
  ['zoe', ['2']],
  ['café smiled', []],
  ['s.*z', ['2']],
  ['null', []],
  ['undefined', []],
  ['🙃', []],
])('the log, searched for %j, has %j', (text, ids) => {
  expect(inLog(text)).toEqual(ids);
});

it.each([
  ['morning slow', ['entry 0']],
  ['uneasy', ['entry 1']],
  ['sam worth', ['note 2']],
  ['cafe', ['entry 2']],
  ['smiled', []],
])('the journal, searched for %j, has %j', (text, ids) => {
  expect(finish(searchJournal(JOURNAL, wordsOf(text)))).toEqual({
    ids,
    total: ids.length,
  });
});

it('follows a changed check-in and a deleted note', () => {
  const { checkIns, journalEntries } = JOURNAL;
  expect([inLog('fine'), inLog('worth')]).toEqual([[], ['2']]);
  const checkIn = { ...checkIns.first, text: 'Fine' };
  expect(
    inLog('fine', { ...JOURNAL, checkIns: checkIns.put(checkIn) })
  ).toEqual(['1']);
  expect(
    inLog('worth', {
      ...JOURNAL,
      journalEntries: journalEntries.remove(journalEntries.first),
    })
  ).toEqual([]);
});

it('reads no older page until it is asked for', () => {
  const journal = journalOf(Array(120).fill({}));
  const read = jest.fn(() => '');
  Object.defineProperty(journal.attempts.first, 'fearText', { get: read });
  const search = searchLog(journal, ['SAM'], ALL_EVIDENCE);
  expect(search.next().value).toHaveLength(20);
  expect(read).not.toHaveBeenCalled();
  expect(finish(search).total.attempts).toBe(120);
  inLog('laugh', journal);
  expect(read).toHaveBeenCalledTimes(1);
});
