import { AxeBuilder } from '@axe-core/playwright';

import { SMALL_PHONE } from '../dev/chromium';
import palette from '../src/components/ui/palette.json';
import { expect, TABLE, test } from './support/test';
import { TOURS } from './support/tour';

test.use({ viewport: SMALL_PHONE, reducedMotion: 'reduce' });

const TARGETS =
  'input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]';

const alwaysStyled = (page, css) =>
  page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, css);

const smallTargets = (page) =>
  page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll((targets) =>
      targets
        .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44)
        .map((each) => each.ariaLabel ?? each.textContent)
    );

/** Text that leaves the screen or its own box, and scrolling areas squeezed too small to read. */
const clipped = (page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter(
        (each) =>
          each.checkVisibility() &&
          !each.closest('[aria-hidden=true], textarea, svg')
      )
      .filter((each) => {
        const style = getComputedStyle(each);
        if (style.overflowY === 'auto')
          return each.clientHeight < Math.min(200, each.scrollHeight);
        if (
          each.firstChild?.nodeType !== Node.TEXT_NODE ||
          style.textOverflow === 'ellipsis'
        )
          return false;
        // A space may hang past the end of its line, so part of a sentence is measured without it.
        const words = new Range();
        words.setStart(each.firstChild, 0);
        words.setEnd(each.firstChild, each.firstChild.data.trimEnd().length);
        const { left, right } = (
          style.display === 'inline' ? words : each
        ).getBoundingClientRect();
        const box = each.parentElement.getBoundingClientRect();
        return (
          left < Math.max(0, box.left) - 1 ||
          right > Math.min(innerWidth, box.right) + 1
        );
      })
      .map((each) => each.textContent.slice(0, 40))
  );

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious, and targets are 44 points: ${name}`, async ({
    app,
    page,
  }) => {
    test.slow();
    // axe cannot judge contrast on a gradient, so the ground is given its lightest colour.
    await alwaysStyled(
      page,
      `[style*=linear-gradient] { background: ${palette.dusk} !important }`
    );
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes }) =>
            `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`
        );
      expect
        .soft([...serious, ...(await smallTargets(page))], screen)
        .toEqual([]);
    });
  });

  test(`large text: nothing is clipped or out of reach at 200%: ${name}`, async ({
    app,
    page,
  }) => {
    await alwaysStyled(page, 'html { font-size: 200% }');
    await tour(app, async (screen) =>
      expect.soft(await clipped(page), screen).toEqual([])
    );
  });
}

test('keyboard: the last field and Save stay in view in the room that is left', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.fillAttempt(TABLE);
  await app.tap('Add a journal note');
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await app
    .field('Journal note')
    .pressSequentially('One\ntwo\nthree\nfour\nfive');
  await expect(app.field('Journal note')).toBeInViewport({ ratio: 0.8 });
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});

test('screen reader: the form has names, roles and values', async ({ app }) => {
  await app.onboard();
  await app.fillAttempt(TABLE);
  await expect(app.role('radiogroup', 'Outcome')).toMatchAriaSnapshot(`
    - radiogroup "Outcome":
      - radio "Yes" [checked=false]
      - radio "No" [checked]
      - radio "Mixed" [checked=false]
      - radio "Didn't happen" [checked=false]
  `);
  await app.tap('Save');
  await expect(app.role('img', 'Feared 8, Felt 3, 5 easier')).toBeVisible();
  await expect(app.role('progressbar', 'Progress to level 2')).toHaveAttribute(
    'aria-valuenow',
    '70'
  );
  await app.open('/progress');
  await expect(app.role('group', 'Stamp calendar')).toMatchAriaSnapshot(`
    - button "Previous month" [disabled]
    - heading "January · 1 stamp"
    - button "21 January 2027, stamped"
  `);
});

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, the stamp ${moves ? 'springs' : 'is simply there'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.onboard();
    await app.fillAttempt(TABLE);
    const poses = await page.evaluateHandle(() => {
      const poses = new Set();
      new MutationObserver(() => {
        const stamp = document.querySelector('[data-testid=landing-stamp]');
        if (stamp) poses.add(stamp.style.transform);
      }).observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      return poses;
    });
    await app.tap('Save');
    await expect(page.getByTestId('landing-stamp')).toHaveAttribute(
      'style',
      /scale\(1\)/
    );
    expect(await poses.evaluate((seen) => seen.size > 1)).toBe(moves);
  });
}
