import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
    (domain) => ({ $: { domain, path: '.' } })
  ),
};

const withRulesFile: ConfigPlugin = (config) =>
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

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });

/** From Android 12, `allowBackup: false` alone still lets app data be copied to another phone. */
const withNoAndroidBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest]);

export default withNoAndroidBackup;
