const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'any-ascii',
  'gifted-charts-core',
  'heroui-native',
  'immer',
  'react-redux',
  'uniwind',
];

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [testPattern],
    // The locale tests need no React Native, and run with the Node tests.
    testPathIgnorePatterns: ['/node_modules/', '/locales/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-module.js', '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/babel-transformer.js', { platform }] },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Compiling takes most of a first run, and each further worker would repeat it.
  maxWorkers: 1,
  // Files in test/platforms run on both platforms; every other test runs once.
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', '**/test/platforms/*.test.{ts,tsx}'),
  ],
};
