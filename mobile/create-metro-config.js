const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const APP_DIRECTORY = path.dirname(require.resolve('./package.json'));

/** Returns the Metro configuration for the entry in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const resolveAppFile = (name) =>
    `./${path.relative(projectRoot, path.join(APP_DIRECTORY, name))}`;

  // With inline requires, a module is evaluated on its first use rather than at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withUniwindConfig(config, {
    cssEntryFile: resolveAppFile('global.css'),
    dtsFile: resolveAppFile('types/uniwind-types.d.ts'),
  });
}

module.exports = { createMetroConfig };
