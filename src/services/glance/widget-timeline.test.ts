import { TZDate } from '@date-fns/tz';
import snapshot from '@test/fixtures/snapshot.json';
import { lightFormat } from 'date-fns';

import { widgetTimeline } from './widget-timeline';

function stampedFrom(now: string, lastStampDate: string | null) {
  return widgetTimeline({ ...snapshot, lastStampDate }, new Date(now)).map(
    ({ date, face }) => [lightFormat(date, 'MM-dd HH:mm'), face.stampedToday]
  );
}

describe('widgetTimeline', () => {
  it('stale glance: stops showing today as stamped at midnight', () => {
    expect(stampedFrom('2027-01-21T12:30', '2027-01-21')).toEqual([
      ['01-21 12:30', true],
      ['01-22 00:00', false],
    ]);
  });

  it("turns over at the phone's midnight, whatever the runtime's zone", () => {
    const now = new TZDate('2027-01-20T20:00Z', 'Asia/Kathmandu');
    expect(
      widgetTimeline(snapshot, now).map(({ date, face }) => [
        date.getTime(),
        face.stampedToday,
      ])
    ).toEqual([
      [Date.parse('2027-01-20T20:00Z'), true],
      [Date.parse('2027-01-21T18:15Z'), false],
    ]);
  });

  it.each([null, '2027-01-20'])('is unstamped when the last is %s', (last) => {
    expect(stampedFrom('2027-01-21T00:00', last)).toEqual([
      ['01-21 00:00', false],
      ['01-22 00:00', false],
    ]);
  });

  it('shows a stamp that travel has put ahead on its own day only', () => {
    expect(stampedFrom('2027-02-09T18:00', '2027-02-10')).toEqual([
      ['02-09 18:00', false],
      ['02-10 00:00', true],
      ['02-11 00:00', false],
    ]);
  });
});
