const { expo } = require('../../mobile/app.json');

// The release configuration, under its own identifiers so that both builds fit on one phone.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../mobile/'));

module.exports = {
  ...config,
  name: 'Eloba Dev',
  ios: { ...config.ios, bundleIdentifier: 'app.eloba.dev' },
  android: { ...config.android, package: 'app.eloba.dev' },
};
