import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requireNativeModule } from 'expo';

import { createDeviceBilling } from '@/services/billing/device-billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const ROOT = path.resolve(__dirname, '../..');
const SHARED_FUNCTIONS = ['getProducts', 'getPurchases', 'purchase', 'finish'];

function resolveBilling(platform: 'apple' | 'android') {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      'resolve',
      '--platform',
      platform,
      '--json',
    ],
    { cwd: ROOT, encoding: 'utf8' }
  );
  return JSON.parse(output).modules.find(
    ({ packageName }: { packageName: string }) =>
      packageName === 'daresay-billing'
  );
}

/** The names that a module's definition gives to JavaScript. */
function definitionIn(file: string) {
  const source = readFileSync(file, 'utf8');
  const namesOf = (component: string) =>
    [...source.matchAll(new RegExp(`\\b${component}\\("(\\w+)"\\)`, 'g'))].map(
      ([, name]) => name
    );
  return {
    name: namesOf('Name')[0],
    events: namesOf('Events'),
    functions: namesOf('AsyncFunction'),
  };
}

function namesThatTheAppUses() {
  const addListener = jest.fn();
  jest.mocked(requireNativeModule).mockReturnValue({ addListener });
  createDeviceBilling().onReport(() => {});
  return {
    name: jest.mocked(requireNativeModule).mock.lastCall[0],
    events: addListener.mock.calls.map(([event]: string[]) => event),
  };
}

describe('autolinking finds the billing module', () => {
  it('on iOS', () => {
    const billing = resolveBilling('apple');
    expect(billing).toMatchObject({
      pods: [{ podName: 'DaresayBilling' }],
      modules: [{ class: 'DaresayBillingModule' }],
      debugOnly: false,
    });

    const file = path.join(
      billing.pods[0].podspecDir,
      'DaresayBillingModule.swift'
    );
    expect(definitionIn(file)).toEqual({
      ...namesThatTheAppUses(),
      functions: [...SHARED_FUNCTIONS, 'sync'],
    });
  });

  it('on Android', () => {
    const billing = resolveBilling('android');
    expect(billing).toMatchObject({
      projects: [
        {
          modules: [{ classifier: 'app.daresay.billing.DaresayBillingModule' }],
        },
      ],
    });

    const file = path.join(
      billing.projects[0].sourceDir,
      'src/main/java/app/daresay/billing/DaresayBillingModule.kt'
    );
    expect(definitionIn(file)).toEqual({
      ...namesThatTheAppUses(),
      functions: SHARED_FUNCTIONS,
    });
  });
});
