import { SMALL_PHONE } from '../dev/chromium';
import { DEADLINE, expect, HELLO, TABLE, test } from './support/test';

test.beforeEach(({ app }) => app.onboard());

test('areas narrow the suggestions at once, the last stays on, and a quest can be hidden', async ({
  app,
}) => {
  await app.tab('Settings');
  for (const area of ['Everyday', 'Dating', 'Work'])
    await app.role('checkbox', area).click();
  await app.sees('Keep at least one on');
  await expect(app.role('checkbox', 'Work')).toBeChecked();
  await app.tab('Today');
  await expect(app.suggestions()).toHaveText([
    /Heard at work · Step 1 of 7/,
    /Work · /,
    /Work · /,
  ]);

  await app.suggestions().first().click();
  await app.tap("Don't suggest this");
  await expect(app.button('Suggest this again')).toBeVisible();
  await app.tap('Back');
  await expect(app.suggestions()).toHaveCount(3);
  await app.seesNo('Heard at work');
});

test('an ask of your own takes seven taps and its title', async ({ app }) => {
  await app.tap('An ask of your own');
  await expect(app.field("What's the ask?")).toBeFocused();
  await app.type("What's the ask?", 'Ask to swap shifts');
  await app.tap("I'll freeze");
  await app.choose('Fear level', 6);
  await app.tap('I already did it');
  await app.choose('Outcome', 'Yes');
  await app.choose('Actual discomfort', 2);
  await app.tap('Save');

  await app.sees('You tried a quest that you wrote.');
  await app.tap('Back to Today');
  await expect(app.role('group', 'Done today')).toContainText(
    'Ask to swap shifts'
  );
  const { quests, hiddenQuests } = await app.stored();
  expect(hiddenQuests).toEqual([{ questId: quests[0].id }]);
});

test("an ask keeps a bad title's text, makes no quest until going in, and hands on its kind", async ({
  app,
}) => {
  await app.open('/quick-log');
  await app.tap('An ask of your own');
  await app.type("What's the ask?", 'a'.repeat(81));
  await app.fillFear();
  await app.tap("I'm going in");
  await expect(app.text('1 character over the limit of 80')).toBeInViewport();
  expect((await app.stored()).quests).toEqual([]);

  await app.open('/ask');
  await expect(app.field("What's the ask?")).toHaveValue('a'.repeat(81));
  await app.type("What's the ask?", 'Ask for Friday off');
  await app.tap(/Change$/);
  await app.choose('Category', 'Work');
  await app.choose('Difficulty', 4);
  await app.tap('Done');
  await app.tap("I'm going in");
  await app.sees('How did it go?');
  await app.tap('An ask of your own');
  await expect(app.field("What's the ask?")).toHaveValue('');
  await app.sees('Work · Boldness · Difficulty 4');
});

test('the first hint gives way to Done today, whose count opens the day', async ({
  app,
}) => {
  await app.sees('Your first stamp is one small ask away');
  await app.log(HELLO);
  await app.log(DEADLINE);
  await app.seesNo('one small ask away');
  await expect(app.role('group', 'Done today').getByRole('button')).toHaveText([
    '1 more today',
    DEADLINE.title,
  ]);
  await app.tap('1 more today');
  await app.sees('21 January 2027', HELLO.title);
});

test('three easy attempts bring the offer of the next difficulty', async ({
  app,
}) => {
  for (let time = 0; time < 3; time++) await app.log(TABLE, { felt: 2 });
  await app.tap('Try difficulty 3');
  await app.seesNo('Room for a little more?');
  await expect(app.suggestions()).toHaveText(Array(3).fill(/Difficulty [234]/));
});

test("after two back-outs, the current quest's card leads with the smaller one", async ({
  app,
}) => {
  await app.open(`/quest/${TABLE.id}`);
  await app.tap('Set current');
  for (const offers of [0, 1]) {
    await app.log(TABLE, { outcome: "Didn't happen" });
    await app.sees('Within reach today');
    await expect(app.button(/A smaller step/i)).toHaveCount(offers);
  }
});

test('going in with Today scrolled down brings the current quest into view', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.button('An ask of your own').scrollIntoViewIfNeeded();
  await app.suggestions().last().click();
  await app.tap('Log attempt');
  await app.fillFear();
  await app.tap("I'm going in");
  await expect(app.text(/Current quest · /)).toBeInViewport();
});

test('with a banner, a current quest, a welcome and three things waiting, the first suggestion starts on screen', async ({
  app,
}) => {
  await app.fillAttempt(TABLE, { verdict: 'Partly' });
  await app.type(
    'What actually happened',
    'It was booked. He was nice about it.'
  );
  await app.tap('Save');
  await app.passDays(7);
  await app.open(`/quick-log?outcome=yes&quest=name-your-pick`);
  await app.tap('Log it');
  await app.fillAttempt(DEADLINE);
  await app.goIn(HELLO);
  await app.goIn(TABLE);

  await app.sees(
    'Check in on Thu 21 Jan',
    'Your 2 stamps are still here',
    "You've tested this fear once."
  );
  await expect(
    app.role('group', 'When you have a moment').getByRole('button')
  ).toHaveText([/How did it go\?/, /Finish and save/, /complete on phone/]);
  await expect(app.suggestions().first()).toBeInViewport({ ratio: 0.9 });
});
