// @ts-check
const {
  compileModsAsync,
  withFinalizedMod,
  withPlugins,
} = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

/**
 * The targets plugin asks for an Apple team whenever the config is read, as the
 * preview and the type check do. This runs it only when the Xcode project is written.
 * @type {ConfigPlugin}
 */
const withWatchApp = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { mods, modRequest, ...settings } = mod;
      await compileModsAsync(withPlugins(settings, ['@bacons/apple-targets']), {
        projectRoot: modRequest.projectRoot,
        platforms: ['ios'],
      });
      return mod;
    },
  ]);

module.exports = withWatchApp;
