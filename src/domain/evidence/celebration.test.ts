import { form, QUEST, testApp } from '@test/test-app';

import { comparisonsFor, headlineFor } from './celebration';

it.each([
  [
    { outcome: 'no', fearCameTrue: 'no' },
    "A no, and your fear didn't come true.",
  ],
  [{ fearCameTrue: 'no' }, "A yes, and your fear didn't come true."],
  [
    { outcome: 'mixed', fearCameTrue: 'partly' },
    'A mixed answer, and only part of your fear came true.',
  ],
  [{}, 'A yes, and it was easier than you feared.'],
  [
    { outcome: 'no', actualDiscomfort: 5 },
    'A no, and it was no harder than you feared.',
  ],
  [{ outcome: 'didnt_happen' }, "Not this time.\nThat's all right."],
  [
    { fearCameTrue: 'no', actualDiscomfort: 6 },
    'That was harder than you feared.',
  ],
  [{ fearCameTrue: 'yes' }, 'It happened, and you got through it.'],
  [
    { fearCameTrue: 'no', fearLevel: 10, actualDiscomfort: 8 },
    'That was hard, and you did it.',
  ],
])('headlines %j as %j', (fields, title) => {
  expect(headlineFor(form(fields)).title).toBe(title);
});

it('sets a repeat beside the first real try, and a fear beside its other tests', () => {
  const app = testApp();
  const after = (fields) => {
    const attempt = app.log(QUEST.boldness2, fields);
    return comparisonsFor(app.journal, attempt);
  };
  expect(after({ outcome: 'didnt_happen', fearLevel: 10 })).toEqual([]);
  expect(after({ fearLevel: 8, fearCameTrue: 'no' })).toEqual([]);
  expect(after({ fearLevel: 8 })).toEqual([
    'The first time you tried this, you feared it at 8 too.',
  ]);
  expect(after({ fearLevel: 9, fearCameTrue: 'yes' })).toEqual([
    'The first time you tried this, you feared it at 8.',
    "You've tested this fear twice. It came true once.",
  ]);
  expect(after({ fearCameTrue: 'yes' })).toEqual([
    'The first time you tried this, you feared it at 8.',
  ]);
  expect(after({ outcome: 'didnt_happen' })).toEqual([]);
});
