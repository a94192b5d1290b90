const createProductionConfig = require('../../apps/mobile/app.config');

const config = createProductionConfig({ assetDirectory: '../../apps/mobile/assets' });

/**
 * Its own identifiers let the dev app be installed beside the released one.
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  ...config,
  name: 'Tendril Dev',
  slug: 'tendril-dev',
  scheme: 'tendril-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { name: config.name, favicon: config.icon },
  experiments: { ...config.experiments, typedRoutes: false },
};
