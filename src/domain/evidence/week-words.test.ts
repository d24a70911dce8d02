import { BACK_OUT, journalOf, WATCH_TAP } from '@test/journal-of';

import { weekOf } from './week';
import { describeOtherOutcomes, describeWeek, weekLine } from './week-words';

const week = (attempts) => weekOf(journalOf(attempts), '2027-01-21');

const [YES, NO, MIXED] = ['yes', 'no', 'mixed'].map((outcome) => ({ outcome }));
const CAME_TRUE = { fearCameTrue: 'yes' };

it.each([
  [[], 'A quiet week so far', null],
  [
    [YES, YES, YES, NO, NO, MIXED],
    '6 attempts, 3 yeses, 2 noes',
    '1 got a mixed answer.',
  ],
  [[NO], '1 attempt, 1 no', null],
  [
    [WATCH_TAP, MIXED, BACK_OUT],
    '3 attempts, 1 yes',
    "1 got a mixed answer and 1 didn't happen.",
  ],
  [
    [BACK_OUT, BACK_OUT],
    "You lined up 2 asks. That's a step too.",
    "2 didn't happen.",
  ],
])('counts outcomes without a zero: case %#', (attempts, line, others) => {
  expect(weekLine(week(attempts))).toBe(line);
  expect(describeOtherOutcomes(week(attempts))).toBe(others);
});

it.each([
  [
    'It felt easier than you feared.',
    'On average you feared 5.0 and felt 2.0.',
    [YES, CAME_TRUE],
  ],
  [
    'It felt much as you thought it would.',
    'On average you feared 5.0 and felt 5.0.',
    [{ actualDiscomfort: 5 }],
  ],
  [
    'It felt harder than you feared, and you still went through with 1 ask.',
    'On average you feared 5.0 and felt 6.0.',
    [{ actualDiscomfort: 6 }, BACK_OUT],
  ],
  [
    'A hard week, and you still went through with 2 asks.',
    'On average you feared 10.0 and felt 7.0. Go gently.',
    [{ fearLevel: 10, actualDiscomfort: 7 }, WATCH_TAP],
  ],
  [
    'A hard week, and you still went through with 1 ask.',
    'On average you feared 5.0 and felt 2.0. It looked harder afterwards. Go gently.',
    [{ checkIn: { rating: 10 } }],
  ],
  [
    'What you feared came true, and you got through it.',
    'On average you feared 5.0 and felt 2.0.',
    [CAME_TRUE],
  ],
  [
    'What you feared mostly came true, and you got through it.',
    'On average you feared 5.0 and felt 2.0.',
    [CAME_TRUE, CAME_TRUE, YES],
  ],
  [
    "You lined up 2 asks. That's a step too.",
    "They didn't happen, and that's all right. You can always start smaller.",
    [BACK_OUT, BACK_OUT],
  ],
])('says: %s', (headline, detail, attempts) => {
  expect(describeWeek(week(attempts))).toEqual({ headline, detail });
});
