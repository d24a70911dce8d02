import { type LaunchOptions } from '@playwright/test';
import { sync as which } from 'which';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function launchOptions(...flags: string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  return { executablePath, args: ['--disable-quic', ...flags] };
}
