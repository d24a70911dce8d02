// @ts-check
const {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidXml = require('./with-android-xml');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

const EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
    (domain) => ({ $: { domain, path: '.' } })
  ),
};

/** @type {ConfigPlugin} */
const withRulesFile = (config) =>
  withAndroidXml(config, {
    path: 'app/src/main/res/xml/data_extraction_rules.xml',
    xml: {
      'data-extraction-rules': {
        'cloud-backup': EVERYTHING,
        'device-transfer': EVERYTHING,
      },
    },
  });

/** @type {ConfigPlugin} */
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });

/**
 * From Android 12, `allowBackup: false` alone still lets app data be copied to another phone.
 * @type {ConfigPlugin}
 */
const withNoAndroidBackup = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest]);

module.exports = withNoAndroidBackup;
