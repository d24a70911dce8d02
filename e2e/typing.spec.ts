import { expect, test } from './support/test';

test('typing lag: with 2,000 attempts, a key writes only the draft and redraws nothing else', async ({
  app,
  page,
}) => {
  await app.loadSample(2_000);
  await app.tab('Log', 'Journal');
  await app.tap('Write an entry');
  await app.field('Your words').focus();
  await page.clock.runFor(1_000);
  const seen = await page.evaluateHandle(() => {
    const seen = { keys: [], redrawn: [] };
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      seen.keys.push(key);
      setItem.call(this, key, value);
    };
    new MutationObserver((changes) => {
      const elsewhere = changes.filter(
        ({ target }) => !document.activeElement.contains(target)
      );
      seen.redrawn.push(...elsewhere.map(({ target }) => target.nodeName));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return seen;
  });
  await page.keyboard.type('hello');
  expect(await seen.jsonValue()).toEqual({
    keys: Array(5).fill('drafts:entry/new'),
    redrawn: [],
  });
});
