// @ts-check
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

const EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
    (domain) => ({ $: { domain, path: '.' } })
  ),
};

/** @type {ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res/xml/data_extraction_rules.xml'
        ),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': EVERYTHING,
            'device-transfer': EVERYTHING,
          },
        },
      });
      return mod;
    },
  ]);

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
