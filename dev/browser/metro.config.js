const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
  cssEntryFile: '../../mobile/global.css',
  dtsFile: '../../mobile/types/uniwind-types.d.ts',
});
