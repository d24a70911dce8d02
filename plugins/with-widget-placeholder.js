// @ts-check
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

/**
 * expo-widgets gets its layout from the running app, and draws an error until then,
 * as on a restored phone. This puts a plain view of our own in its place.
 * @type {ConfigPlugin}
 */
const withWidgetPlaceholder = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const view = join(
        projectRoot,
        'plugins/widget-placeholder/EntryOrPlaceholder.swift'
      );
      const widget = join(
        platformProjectRoot,
        'ExpoWidgetsTarget/QuestWidget.swift'
      );
      const source = readFileSync(widget, 'utf8').replace(
        'WidgetsEntryView(',
        'EntryOrPlaceholder('
      );
      writeFileSync(widget, `${source}\n\n${readFileSync(view, 'utf8')}`);
      return mod;
    },
  ]);

module.exports = withWidgetPlaceholder;
