// @ts-check
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** @type {ConfigPlugin} */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** @type {ConfigPlugin} */
const withFirebaseOff = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });

/**
 * expo-notifications and expo-widgets prepare for remote push, which the app never uses.
 * @type {ConfigPlugin}
 */
const withNoPush = (config) =>
  withPlugins(config, [withoutPushEntitlement, withFirebaseOff]);

module.exports = withNoPush;
