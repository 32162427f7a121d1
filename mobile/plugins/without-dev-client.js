const { createRunOncePlugin } = require('expo/config-plugins');

// Prebuild applies expo-dev-client's plugin whenever another workspace has installed the package.
// Marking it as applied keeps its URL scheme and local network permission out of the release.
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
