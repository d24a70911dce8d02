// @ts-check
const {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidXml = require('./with-android-xml');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

// Each id also names a label and an icon in modules/daresay-glance.
const SHORTCUTS = [
  { id: 'daresay_show_quest', link: 'daresay://current' },
  { id: 'daresay_log_attempt', link: 'daresay://quick-log' },
];

/**
 * Written here and not in the module, since it must spell out the application id.
 * @type {ConfigPlugin}
 */
const withShortcutsFile = (config) => {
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
        'android:targetPackage': config.android?.package,
        'android:targetClass': 'app.daresay.glance.ShortcutActivity',
      },
    },
  }));
  return withAndroidXml(config, {
    path: 'app/src/main/res/xml/shortcuts.xml',
    xml: {
      shortcuts: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
        },
        shortcut,
      },
    },
  });
};

/** @type {ConfigPlugin} */
const withShortcutsOnLauncher = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'android.app.shortcuts';
    /** @type {AndroidConfig.Manifest.ManifestActivity & { 'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[] }} */
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      mod.modResults
    );

    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(
        (item) => item.$['android:name'] !== name
      ),
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

/** @type {ConfigPlugin} */
const withAndroidShortcuts = (config) =>
  withPlugins(config, [withShortcutsFile, withShortcutsOnLauncher]);

module.exports = withAndroidShortcuts;
