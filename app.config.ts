import { type ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/components/ui/palette.json';

const APP_ID = 'app.daresay.journal';

const config: ExpoConfig = {
  name: 'Daresay',
  slug: 'daresay',
  scheme: 'daresay',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.night,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  plugins: [['expo-router', { sitemap: false }], 'expo-font'],
};

export default config;
