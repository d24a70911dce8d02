// @ts-check
const { join } = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

/**
 * Writes an XML file at a path within the generated Android project.
 * @type {ConfigPlugin<{ path: string, xml: object }>}
 */
const withAndroidXml = (config, { path, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, path),
        xml,
      });
      return mod;
    },
  ]);

module.exports = withAndroidXml;
