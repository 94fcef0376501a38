const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@noble',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'uuid',
  '@?firebase',
];

// This code has no platform branch, so one preset covers it.
const PLATFORM_INDEPENDENT_PATHS = ['<rootDir>/src/services/', '<rootDir>/src/store/'];

function createProject(platform, ignoredPaths = []) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: [
      '/node_modules/',
      `\\.(?!${platform})(ios|android)\\.test\\.`,
      ...ignoredPaths,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setUpTests.js',
      '<rootDir>/test/setUpTimers.js',
      '<rootDir>/test/setUpLogChecks.js',
    ],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android', PLATFORM_INDEPENDENT_PATHS)],
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first test of a run also waits for Babel.
  testTimeout: 120_000,
};
