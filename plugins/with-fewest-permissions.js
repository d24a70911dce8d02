// @ts-check
const { AndroidConfig } = require('expo/config-plugins');

const withAndroidXml = require('./with-android-xml');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

/** What the template and the libraries ask for on Android, and the app never uses. */
const UNUSED = [
  // Backups go through the system's own picker and share sheet.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Background work, push and the install referrer.
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Badge counts on each maker's launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Only a debug build needs the network, to reach Metro. Purchases go through the Play Store app.
 * @type {ConfigPlugin}
 */
const withOfflineRelease = (config) =>
  withAndroidXml(config, {
    path: 'app/src/release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': {
          $: {
            'android:name': 'android.permission.INTERNET',
            'tools:node': 'remove',
          },
        },
      },
    },
  });

/** @type {ConfigPlugin} */
const withFewestPermissions = (config) =>
  withOfflineRelease(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED)
  );

module.exports = withFewestPermissions;
