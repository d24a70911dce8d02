// @ts-check
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

const TARGET = 'ExpoWidgetsTarget';

/**
 * Each bundle needs a privacy manifest, and `ios.privacyManifests` reaches only the app.
 * The widget links React Native too, so it takes the app's file, to which
 * `pod install` adds the libraries' reasons.
 * @type {ConfigPlugin}
 */
const withWidgetPrivacyManifest = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const filepath = `../${mod.modRequest.projectName}/PrivacyInfo.xcprivacy`;
    if (project.hasFile(filepath)) return mod;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
      project,
      TARGET
    );
    project.addBuildPhase(
      [],
      'PBXResourcesBuildPhase',
      'Resources',
      targetUuid
    );
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      filepath,
      groupName: TARGET,
      isBuildFile: true,
      targetUuid,
    });
    return mod;
  });

module.exports = withWidgetPrivacyManifest;
