import snapshot from '@test/fixtures/snapshot.json';

import { glanceFace } from './glance-face';

describe('glanceFace', () => {
  it("shows the quest and today's stamp, and links to the quest", () => {
    expect(glanceFace(snapshot, '2027-01-21')).toEqual({
      title: 'Ask for the table you actually want',
      detail: 'Difficulty 2',
      stamps: 'Stamped today · 1 stamp',
      stampedToday: true,
      link: 'daresay://quest/ask-for-the-other-table',
    });
  });

  it.each(['2027-01-20', '2027-01-22'])('gives only the count on %s', (day) => {
    expect(glanceFace({ ...snapshot, stampCount: 12 }, day)).toMatchObject({
      stamps: '12 stamps',
      stampedToday: false,
    });
  });

  it('leads to Today when there is no current quest', () => {
    const empty = {
      quest: null,
      stampCount: 0,
      lastStampDate: null,
      liveUntil: null,
    };
    expect(glanceFace(empty, '2027-01-21')).toEqual({
      title: 'No current quest',
      detail: "Pick one when you're ready",
      stamps: 'No stamps yet',
      stampedToday: false,
      link: 'daresay://',
    });
  });

  it('keeps an imported id inside its part of the link', () => {
    const quest = { ...snapshot.quest, id: 'my quest/1?' };
    expect(glanceFace({ ...snapshot, quest }, '2027-01-21').link).toBe(
      'daresay://quest/my%20quest%2F1%3F'
    );
  });
});
