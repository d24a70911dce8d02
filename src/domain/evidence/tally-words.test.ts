import { BACK_OUT, journalOf, WATCH_TAP } from '@test/journal-of';

import { ALL_EVIDENCE, evidenceTally } from './tally';
import { describeTally } from './tally-words';

const described = (attempts) =>
  describeTally(evidenceTally(journalOf(attempts), ALL_EVIDENCE));

it.each([
  [[11, 5, 3], "19 predictions. 11 didn't come true, 5 partly did and 3 did."],
  [
    [1_200, 1, 0],
    "1,201 predictions. 1,200 didn't come true, 1 partly did and none fully did.",
  ],
  [[1, 0, 4], "5 predictions. 1 didn't come true and 4 did."],
  [[0, 1, 4], '5 predictions. 1 partly came true and 4 fully did.'],
  [[1, 0, 0], "1 prediction. It didn't come true."],
  [[2, 0, 0], '2 predictions. Neither came true.'],
  [[3, 0, 0], '3 predictions. None came true.'],
  [[0, 1, 0], '1 prediction. It partly came true.'],
  [[0, 3, 0], '3 predictions. They all partly came true.'],
  [[0, 0, 1], '1 prediction. It came true, and you got through it.'],
  [[0, 0, 2], '2 predictions. Both came true, and you got through them.'],
  [[0, 0, 3], '3 predictions. They all came true, and you got through them.'],
])('%j untrue, partly and true: %s', ([no, partly, yes], sentence) => {
  const attempts = Object.entries({ no, partly, yes }).flatMap(
    ([fearCameTrue, count]) => Array(count).fill({ fearCameTrue })
  );
  expect(described([...attempts, {}, BACK_OUT, WATCH_TAP])).toEqual({
    headline: `You've tested ${sentence}`,
    detail: 'On average you feared 5.0 and felt 2.0.',
  });
});

it.each([
  [
    'no verdict',
    [{ actualDiscomfort: 9 }],
    { headline: 'On average you feared 5.0 and felt 9.0.' },
  ],
  [
    'a back-out',
    [BACK_OUT],
    {
      headline: "You lined up 1 ask. That's a step too.",
      detail:
        "It didn't happen, and that's all right. You can always start smaller.",
    },
  ],
  [
    'no ratings',
    [WATCH_TAP, WATCH_TAP, BACK_OUT],
    {
      headline: 'You went through with 2 asks.',
      detail:
        'Add what you feared and how it felt, to see the two side by side.',
    },
  ],
])('says something true of %s', (_, attempts, finding) => {
  expect(described(attempts)).toEqual(finding);
});
