import { expect, test as base } from '@playwright/test';

import { App } from './app';

export { expect };

export const TABLE = {
  id: 'ask-for-the-other-table',
  title: /Ask for the table you actually want/,
};
export const DEADLINE = {
  id: 'ask-for-more-time',
  title: /Request a later deadline/,
};
export const HELLO = { id: 'say-hello-first', title: /Say hello first/ };

/** Wide enough for the dev panel. */
export const DESK = { width: 1200, height: 900 };

/** Starts on Thursday 21 January 2027, and fails on any console error or request to another origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && faults.push(message.text())
    );
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`A request to ${route.request().url()}`);
        return route.abort();
      }
    );
    await page.clock.setSystemTime('2027-01-21T12:00:00Z');
    await provide(Object.assign(new App(page), { faults }));
    expect(faults).toEqual([]);
  },
});
