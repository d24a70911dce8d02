const palette = require('../../src/components/ui/palette.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'DaresayWatch',
  displayName: 'Daresay',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['AppIntents', 'SwiftUI', 'WatchConnectivity'],
  colors: {
    $accent: palette.earned,
    action: palette.action,
    cream: palette.cream,
    muted: palette.muted,
  },
};
