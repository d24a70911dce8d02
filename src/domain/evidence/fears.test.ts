import { QUEST, testApp } from '@test/test-app';

import { fearChips } from './fears';

const HELLO = 'say-hello-first';
const [THROUGH, WHISPER] = [
  "They'll look straight through me",
  'My voice will come out as a whisper',
];

function afterFearing(...fears) {
  const app = testApp();
  for (const fearText of fears) app.log(QUEST.boldness2, { fearText });
  return app;
}

it("gives the quest's last fear, the one typed most often, then the quest's own", () => {
  const app = afterFearing('im odd', "I'm odd.", 'Once');
  app.log(HELLO, { fearText: 'Last time' });
  expect(fearChips(app.state, HELLO)).toEqual([
    'Last time',
    "I'm odd.",
    THROUGH,
    WHISPER,
  ]);
});

it('takes the latest on a tie, and repeats nothing', () => {
  expect(
    fearChips(afterFearing('One', 'Two', 'Two', 'One').state, HELLO)[0]
  ).toBe('One');
  expect(
    fearChips(afterFearing('theyll look straight through me').state, HELLO)
  ).toEqual(['theyll look straight through me', WHISPER]);
});

it("does not carry one quest's suggested fear to another", () => {
  const app = afterFearing('My own');
  app.log(HELLO, { fearText: WHISPER });
  app.log(HELLO, { fearText: WHISPER });
  expect(fearChips(app.state, QUEST.resilience1)[0]).toBe('My own');
});

it('gives a custom quest three general fears, and four chips at most', () => {
  const app = testApp();
  app.createQuest('own');
  expect(fearChips(app.state, 'own')).toEqual([
    "They'll be annoyed",
    "They'll think less of me",
    "I'll freeze",
  ]);
  ['Often', 'Often', 'Last'].forEach((fearText) =>
    app.log('own', { fearText })
  );
  expect(fearChips(app.state, 'own')).toEqual([
    'Last',
    'Often',
    "They'll be annoyed",
    "They'll think less of me",
  ]);
});
