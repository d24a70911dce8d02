import { expect, test } from './support/test';

/**
 * Counts the components that render, within the focused field and elsewhere.
 * React reports each commit to this hook, which its DevTools use, in a release build too.
 */
function countRenders() {
  const PERFORMED_WORK = 1;
  const elementOf = (fiber) =>
    !fiber || fiber.stateNode instanceof Element
      ? fiber?.stateNode
      : elementOf(fiber.child);

  function count(fiber) {
    if (fiber.flags & PERFORMED_WORK) {
      const field = document.activeElement.parentElement;
      window.renders[
        field.contains(elementOf(fiber)) ? 'field' : 'elsewhere'
      ]++;
    }
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) count(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => window.renders && count(root.current),
  };
}

test('typing lag: with 2,000 attempts, a key writes only the draft and renders only its field', async ({
  app,
  page,
}) => {
  await page.addInitScript(countRenders);
  await app.loadSample(2_000);
  await app.tab('Log', 'Journal');
  await app.tap('Write an entry');
  await app.field('Your words').click();
  await page.clock.runFor(5_000);
  const seen = await page.evaluateHandle(() => {
    const keys = [];
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      keys.push(key);
      setItem.call(this, key, value);
    };
    window.renders = { field: 0, elsewhere: 0 };
    return { keys, renders: window.renders };
  });
  await page.keyboard.type('hello');
  const { keys, renders } = await seen.jsonValue();
  expect(renders.field).toBeGreaterThanOrEqual(5);
  expect(renders.elsewhere).toBe(0);
  expect(keys).toEqual(Array(5).fill('drafts:entry/new'));
});
