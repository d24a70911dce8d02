import { journalOf } from '@test/journal-of';

import { MONTHS, neighbours, WEEKS } from './paging';

const today = '2027-01-21';

/** Every page met on the way back from the last, which the way forward must retrace. */
function pagesOf(period, dates) {
  const { attempts } = journalOf(dates.map((date) => ({ date })));
  const walk = (start, way) => {
    const to = neighbours(attempts, { period, start, today })[way];
    return to ? [start, ...walk(to, way)] : [start];
  };
  const back = walk(
    walk(period.startOf(today), 'next').at(-1),
    'previous'
  ).reverse();
  expect(walk(back[0], 'next')).toEqual(back);
  return back;
}

it('stays on today when there is nothing else', () => {
  expect(pagesOf(WEEKS, [])).toEqual(['2027-01-18']);
});

it('steps through quiet weeks', () => {
  expect(pagesOf(WEEKS, ['2027-01-03'])).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
  ]);
});

it('reaches a stray date in one step, with no empty pages on the way', () => {
  expect(
    pagesOf(MONTHS, ['2001-01-01', '2026-11-30', '2027-04-09', '2037-03-02'])
  ).toEqual([
    '2001-01-01',
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
    '2027-04-01',
    '2037-03-01',
  ]);
});
