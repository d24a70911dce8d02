import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

// Each id also names a label and an icon in modules/daresay-glance.
const SHORTCUTS = [
  { id: 'daresay_show_quest', link: 'daresay://current' },
  { id: 'daresay_log_attempt', link: 'daresay://quick-log' },
];

/** Written here and not in the module, since it must spell out the application id. */
const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const shortcut = SHORTCUTS.map(({ id, link }) => ({
        $: {
          'android:shortcutId': id,
          'android:icon': `@drawable/${id}`,
          'android:shortcutShortLabel': `@string/${id}`,
        },
        intent: {
          $: {
            'android:action': 'android.intent.action.VIEW',
            'android:data': link,
            'android:targetPackage': mod.android?.package,
            'android:targetClass': 'app.daresay.glance.ShortcutActivity',
          },
        },
      }));
      await XML.writeXMLAsync({
        path: join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res/xml/shortcuts.xml'
        ),
        xml: {
          shortcuts: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
            },
            shortcut,
          },
        },
      });
      return mod;
    },
  ]);

const withShortcutsOnLauncher: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'android.app.shortcuts';
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);

    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(
        (item) => item.$['android:name'] !== name
      ),
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutsFile, withShortcutsOnLauncher]);

export default withAndroidShortcuts;
