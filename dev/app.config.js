const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = rootConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  ios: { bundleIdentifier: ios.bundleIdentifier, supportsTablet: ios.supportsTablet },
  android: { package: android.package },
  experiments: rootConfig.experiments,
  platforms: ['ios', 'android', 'web'],
};
