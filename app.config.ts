import { type ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/components/ui/palette.json';

const APP_ID = 'app.daresay.journal';
const APP_GROUP = `group.${APP_ID}`;
// Both stores want a higher one with each upload.
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Daresay',
  slug: 'daresay',
  scheme: 'daresay',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.night,
  icon: './assets/icon.png',
  experiments: { typedRoutes: true, reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          // expo-widgets keeps the widget's words in the app group's defaults.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: palette.night,
    },
  },
  // Ours are JavaScript: NativeWind loads this list with an @expo/config that cannot read TypeScript plugins.
  plugins: [
    // Mods run from last to first, so ours can change what the libraries add.
    './plugins/with-no-push',
    './plugins/with-no-android-backup',
    './plugins/with-fewest-permissions',
    './plugins/with-android-shortcuts',
    './plugins/with-app-intents',
    './plugins/with-watch-app',
    './plugins/with-widget-placeholder',
    './plugins/with-widget-privacy-manifest',
    // iOS 27 stops an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    'expo-font',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palette.earned },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: palette.night,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: 'QuestWidget',
            displayName: 'Current quest',
            description: 'Your quest and your stamps, at a glance.',
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'accessoryRectangular',
              ],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
  ],
};

export default config;
