// Lets Node load the app's TypeScript configuration.
require('tsx/cjs');
const { default: createAppConfig } = require('../../mobile/app.config.ts');
const { expo } = require('../../mobile/app.json');

const RELEASE_ONLY_PLUGINS = [
  '../../mobile/plugins/without-dev-client',
  '@sentry/react-native/expo',
];

const getPluginName = (plugin) => (Array.isArray(plugin) ? plugin[0] : plugin);

const config = createAppConfig({
  config: JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../mobile/')),
});

// The release configuration, under its own identifiers so that both builds fit on one phone.
module.exports = {
  ...config,
  name: 'Eloba Dev',
  ios: {
    ...config.ios,
    bundleIdentifier: 'app.eloba.dev',
    // The development servers use plain HTTP. Android allows that in every debug build.
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...config.android, package: 'app.eloba.dev' },
  plugins: config.plugins.filter((plugin) => !RELEASE_ONLY_PLUGINS.includes(getPluginName(plugin))),
};
