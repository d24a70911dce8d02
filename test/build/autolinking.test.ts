import { readFileSync } from 'node:fs';
import path from 'node:path';

import { linkedPackages } from '@test/native/autolinking';
import { requireNativeModule } from 'expo';

import { createDeviceBilling } from '@/services/billing/device-billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const SHARED_FUNCTIONS = ['getProducts', 'getPurchases', 'purchase', 'finish'];

const linked = (platform: string) =>
  Object.fromEntries(
    linkedPackages(platform).map((found) => [found.packageName, found])
  );
const ios = linked('ios');
const android = linked('android');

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
    const billing = ios['daresay-billing'];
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
    const billing = android['daresay-billing'];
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

describe('autolinking finds the glance and privacy modules', () => {
  it('on iOS, where both start with the app', () => {
    expect(ios).toMatchObject({
      'daresay-glance': {
        pods: [{ podName: 'DaresayGlance' }],
        modules: [{ class: 'DaresayGlanceModule' }],
        appDelegateSubscribers: ['GlanceLaunchSubscriber'],
      },
      'daresay-privacy': {
        pods: [{ podName: 'DaresayPrivacy' }],
        appDelegateSubscribers: [
          'BackupExclusionSubscriber',
          'SwitcherCoverSubscriber',
        ],
      },
    });
  });

  it('on Android', () => {
    expect(android).toMatchObject({
      'daresay-glance': {
        projects: [
          {
            modules: [{ classifier: 'app.daresay.glance.DaresayGlanceModule' }],
          },
        ],
      },
      'daresay-privacy': {
        projects: [{ packages: ['app.daresay.privacy.DaresayPrivacyPackage'] }],
      },
    });
  });
});

it.each([
  ['expo-localization', { ios: true, android: true }],
  ['expo-widgets', { ios: true, android: false }],
])('links %s only where the app uses it', (name, expected) => {
  expect({ ios: name in ios, android: name in android }).toEqual(expected);
});
