// @ts-check
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

/**
 * Siri and Shortcuts find App Shortcuts only in the app's own target, not in a pod.
 * @type {ConfigPlugin}
 */
const withAppIntents = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const folder = join(projectRoot, 'plugins', 'app-intents');
    const appName = IOSConfig.XcodeUtils.getProjectName(projectRoot);

    for (const name of readdirSync(folder)) {
      if (!name.endsWith('.swift')) continue;
      IOSConfig.XcodeProjectFile.createBuildSourceFile({
        project: mod.modResults,
        nativeProjectRoot: platformProjectRoot,
        filePath: `${appName}/${name}`,
        fileContents: readFileSync(join(folder, name), 'utf8'),
        overwrite: true,
      });
    }
    return mod;
  });

module.exports = withAppIntents;
