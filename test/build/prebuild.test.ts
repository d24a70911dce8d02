import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from '@test/native/autolinking';
import { XML } from 'expo/config-plugins';

import { runExpo } from './run-expo';
import { readTargets } from './xcode-project';

const APP_ID = 'app.daresay.journal';
const APP_GROUP = `group.${APP_ID}`;
const TEAM = 'ABCDE12345';
const ANDROID_APP = 'android/app/src/main';
const ANDROID_GLANCE = 'modules/daresay-glance/android/src/main';
const INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
  'src/components/ui/palette.json',
];

type Element = { $: Record<string, string> };

let copy: string;

const inCopy = (file: string) => path.join(copy, file);
const read = (file: string) => fs.readFileSync(inCopy(file), 'utf8');
const readXml = (file: string) => XML.parseXMLAsync(read(file));
const readPlist = (file: string) => read(file).replace(/>\s+</g, '><');
const nameOf = (element: Element) => element.$['android:name'];
const attributesByName = (elements: Element[]) =>
  Object.fromEntries(elements.map((element) => [nameOf(element), element.$]));

async function readManifest(folder: string) {
  const { manifest } = await readXml(`${folder}/AndroidManifest.xml`);
  return {
    application: manifest.application?.[0],
    permissions: manifest['uses-permission'] as Element[],
  };
}

beforeAll(() => {
  copy = fs.mkdtempSync(path.join(tmpdir(), 'daresay-prebuild-'));
  for (const input of INPUTS) {
    fs.cpSync(path.join(ROOT, input), inCopy(input), { recursive: true });
  }
  fs.symlinkSync(
    path.join(ROOT, 'node_modules'),
    inCopy('node_modules'),
    'junction'
  );
  runExpo(['prebuild', '--no-install'], copy, { APPLE_TEAM_ID: TEAM });
});

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

it('reads the config with no Apple team, and warns of nothing', () => {
  expect(runExpo(['config'], copy, { APPLE_TEAM_ID: undefined })).toBe('');
});

describe('the Xcode project', () => {
  it('embeds the widget and the watch app in the app', () => {
    const targets = readTargets(copy);
    expect(Object.keys(targets)).toHaveLength(3);
    expect(targets).toMatchObject({
      Daresay: {
        bundleId: APP_ID,
        embeds: ['ExpoWidgetsTarget.appex', 'DaresayWatch.app'],
      },
      ExpoWidgetsTarget: { bundleId: `${APP_ID}.widgets` },
      DaresayWatch: {
        bundleId: `${APP_ID}.watchkitapp`,
        buildSettings: {
          SDKROOT: 'watchos',
          INFOPLIST_KEY_WKCompanionAppBundleIdentifier: APP_ID,
        },
      },
    });
  });

  it('signs every target with the team', () => {
    expect(
      Object.values(readTargets(copy)).map(
        ({ buildSettings }) => buildSettings.DEVELOPMENT_TEAM
      )
    ).toEqual([TEAM, TEAM, TEAM]);
  });

  it('leaves it to a scene to start React Native', () => {
    expect(readPlist('ios/Daresay/Info.plist')).toMatch(
      /<key>UIApplicationSceneManifest<.*<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</
    );
    const appDelegate = read('ios/Daresay/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  it('answers the question about encryption', () => {
    expect(readPlist('ios/Daresay/Info.plist')).toContain(
      '<key>ITSAppUsesNonExemptEncryption</key><false/>'
    );
  });

  it('compiles the App Intents, and the contracts they use, in the app', () => {
    const { sources, folderExceptions } = readTargets(copy).Daresay;
    expect(sources).toEqual([
      'Daresay/AppDelegate.swift',
      'Daresay/DaresayShortcuts.swift',
      'Daresay/LogAttemptIntent.swift',
      'Daresay/ShowQuestIntent.swift',
    ]);
    expect(read('ios/Daresay/LogAttemptIntent.swift')).toBe(
      read('plugins/app-intents/LogAttemptIntent.swift')
    );
    expect(folderExceptions).toEqual([
      '_shared/DateText.swift',
      '_shared/InboxRecord.swift',
      '_shared/Outcome.swift',
      '_shared/Snapshot.swift',
    ]);
  });

  it('compiles the whole watch folder in the watch app, with its icon', () => {
    expect(readTargets(copy).DaresayWatch).toMatchObject({
      folders: ['watch'],
      folderExceptions: ['Info.plist', 'expo-target.config.js'],
    });
    expect(
      fs.readdirSync(inCopy('targets/watch/Assets.xcassets/AppIcon.appiconset'))
    ).toContainEqual(expect.stringMatching(/\.png$/));
  });

  it('offers the widget on both screens, and the live activity', () => {
    expect(readTargets(copy).ExpoWidgetsTarget.sources).toEqual([
      'index.swift',
      'QuestWidget.swift',
    ]);
    expect(read('ios/ExpoWidgetsTarget/QuestWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular]'
    );
    expect(readPlist('ios/Daresay/Info.plist')).toContain(
      '<key>NSSupportsLiveActivities</key><true/>'
    );
  });

  it('gives the widget a view for before the first launch', () => {
    const widget = read('ios/ExpoWidgetsTarget/QuestWidget.swift');
    expect(widget).toMatch(/entry in\s+EntryOrPlaceholder\(entry: entry\)/);
    expect(widget).toContain('struct EntryOrPlaceholder: View');
  });
});

describe('privacy on iOS', () => {
  it.each([
    ['Daresay', 'ios'],
    ['ExpoWidgetsTarget', 'ios/ExpoWidgetsTarget'],
  ])('bundles a privacy manifest in %s', (target, groupFolder) => {
    const files = readTargets(copy)[target].resources.filter(
      (file) => path.basename(file) === 'PrivacyInfo.xcprivacy'
    );
    expect(files).toHaveLength(1);

    const manifest = readPlist(path.join(groupFolder, files[0]));
    expect(manifest).toContain(
      'CategoryUserDefaults</string><key>NSPrivacyAccessedAPITypeReasons</key><array><string>1C8F.1<'
    );
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(manifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>'
    );
  });

  it("bundles the storyboard that the app switcher's cover shows", () => {
    const [, name] = read(
      'modules/daresay-privacy/ios/SwitcherCoverSubscriber.swift'
    ).match(/UIStoryboard\(name: "(\w+)"/);
    expect(readTargets(copy).Daresay.resources).toContain(
      `Daresay/${name}.storyboard`
    );
  });

  it.each(['Daresay', 'ExpoWidgetsTarget'])(
    'entitles %s to the app group, and not to push',
    async (target) => {
      const { plist } = await readXml(`ios/${target}/${target}.entitlements`);
      expect(plist.dict).toEqual([
        {
          key: ['com.apple.security.application-groups'],
          array: [{ string: [APP_GROUP] }],
        },
      ]);
      expect(readPlist(`ios/${target}/Info.plist`)).toContain(
        `<key>ExpoWidgetsAppGroupIdentifier</key><string>${APP_GROUP}<`
      );
    }
  );

  it.each(['AppGroupIdentifier', 'UIBackgroundModes', 'UIFileSharingEnabled'])(
    'leaves %s out of Info.plist',
    (key) => {
      expect(read('ios/Daresay/Info.plist')).not.toContain(`<key>${key}</key>`);
    }
  );

  it("has no usage description but the dev launcher's, which a release drops", () => {
    expect(
      read('ios/Daresay/Info.plist').match(/\w+UsageDescription/g)
    ).toEqual(['NSLocalNetworkUsageDescription']);
    expect(readTargets(copy).Daresay.phases).toContain(
      '[Expo Dev Launcher] Strip Local Network Keys for Release'
    );
  });
});

describe('the Android project', () => {
  it('opens daresay:// links', async () => {
    const { application } = await readManifest(ANDROID_APP);
    const data = application.activity[0]['intent-filter'].flatMap(
      (filter: { data?: Element[] }) => filter.data ?? []
    );
    expect(data).toContainEqual({ $: { 'android:scheme': 'daresay' } });
  });

  it('puts both shortcuts on the launcher icon', async () => {
    const { application } = await readManifest(ANDROID_APP);
    expect(
      attributesByName(application.activity[0]['meta-data'])
    ).toMatchObject({
      'android.app.shortcuts': { 'android:resource': '@xml/shortcuts' },
    });

    const { shortcuts } = await readXml(`${ANDROID_APP}/res/xml/shortcuts.xml`);
    const opening = (link: string) => ({
      intent: [
        {
          $: {
            'android:data': link,
            'android:targetPackage': APP_ID,
            'android:targetClass': 'app.daresay.glance.ShortcutActivity',
          },
        },
      ],
    });
    expect(shortcuts.shortcut).toMatchObject([
      opening('daresay://current'),
      opening('daresay://quick-log'),
    ]);
  });

  it('finds each label and icon of the shortcuts in the module', () => {
    const shortcuts = read(`${ANDROID_APP}/res/xml/shortcuts.xml`);
    const labels = shortcuts.match(/(?<=@string\/)\w+/g);
    const icons = shortcuts.match(/(?<=@drawable\/)\w+/g);

    expect(
      read(`${ANDROID_GLANCE}/res/values/strings.xml`).match(/(?<=name=")\w+/g)
    ).toEqual(expect.arrayContaining(labels));
    expect(fs.readdirSync(inCopy(`${ANDROID_GLANCE}/res/drawable`))).toEqual(
      expect.arrayContaining(icons.map((icon) => `${icon}.xml`))
    );
  });

  it('declares the widget and the shortcut activity, closed to other apps', async () => {
    const { application } = await readManifest(ANDROID_GLANCE);
    const [widget] = application.receiver;

    expect(attributesByName([widget, ...application.activity])).toMatchObject({
      '.QuestWidgetProvider': { 'android:exported': 'false' },
      '.ShortcutActivity': { 'android:exported': 'false' },
    });
    expect(widget['intent-filter'][0].action.map(nameOf)).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ]);
  });

  it('has the monochrome, notification and splash artwork', () => {
    expect(
      read(`${ANDROID_APP}/res/mipmap-anydpi-v26/ic_launcher.xml`)
    ).toContain('<monochrome');
    expect(
      fs.readdirSync(inCopy(`${ANDROID_APP}/res/drawable-xxxhdpi`))
    ).toEqual(['notification_icon.png', 'splashscreen_logo.png']);
  });
});

describe('privacy on Android', () => {
  it('turns backup off', async () => {
    const { application } = await readManifest(ANDROID_APP);
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'leaves every folder out of %s',
    async (route) => {
      const xml = await readXml(
        `${ANDROID_APP}/res/xml/data_extraction_rules.xml`
      );
      const exclude = [
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ].map((domain) => ({ $: { domain, path: '.' } }));
      expect(xml['data-extraction-rules'][route]).toEqual([{ exclude }]);
    }
  );

  it('keeps Firebase from starting', async () => {
    const { application } = await readManifest(ANDROID_APP);
    const off = { 'android:value': 'false' };
    expect(attributesByName(application['meta-data'])).toMatchObject({
      firebase_messaging_auto_init_enabled: off,
      firebase_analytics_collection_enabled: off,
      firebase_data_collection_default_enabled: off,
    });
  });

  it('removes unused permissions, and the network from a release', async () => {
    const main = await readManifest(ANDROID_APP);
    const release = await readManifest('android/app/src/release');
    const all = [...main.permissions, ...release.permissions];
    const removed = all
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map(nameOf);

    expect(all.map(nameOf).filter((name) => !removed.includes(name))).toEqual([
      'android.permission.VIBRATE',
    ]);
    expect(removed).toContain('com.google.android.c2dm.permission.RECEIVE');
    expect(main.permissions).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET' },
    });
  });
});
