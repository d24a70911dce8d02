const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repo = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repo];

module.exports = withNativeWind(config, {
  input: path.join(repo, 'global.css'),
  configPath: path.join(repo, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
});
