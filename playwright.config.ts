import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './dev/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8093);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
    timezoneId: 'Europe/London',
    viewport: PHONE,
    baseURL: `http://127.0.0.1:${port}`,
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
