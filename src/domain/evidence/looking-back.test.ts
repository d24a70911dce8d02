import { lookingBackLine } from './looking-back';

it.each([
  [4, 1, 'It looks smaller from here.'],
  [4, 0, 'The discomfort has gone.'],
  [10, 6, 'It has begun to ease.'],
  [1, 2, 'A little more than you felt then, but still light.'],
  [3, 10, 'It weighs more now than it did then.'],
  [10, 7, 'It still weighs on you.'],
  [5, 5, 'It looks much the same from here.'],
  [0, 0, 'It sits lightly.'],
  [null, 3, 'It sits lightly.'],
  [null, 5, 'Some of it is still with you.'],
  [null, 9, 'It still weighs on you.'],
])(
  'after feeling %s, a look back at %i says %j',
  (actualDiscomfort, rating, line) => {
    expect(
      lookingBackLine({ outcome: 'no', fearLevel: 8, actualDiscomfort }, rating)
    ).toBe(line);
  }
);

it.each([
  [8, 7, "It feels daunting, and that's all right."],
  [8, 4, 'It looks less daunting from here.'],
  [3, 6, 'It looks more daunting from here.'],
  [5, 5, 'It looks much the same from here.'],
  [null, 2, 'The quest will keep.'],
])(
  'after backing out at a fear of %s, a look back at %i says %j',
  (fearLevel, rating, line) => {
    expect(
      lookingBackLine({ outcome: 'didnt_happen', fearLevel }, rating)
    ).toBe(line);
  }
);
