process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    testMatch: ['**/*.test.{js,ts,tsx}'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file loads React Native, which is slow on a cold cache.
  testTimeout: 120_000,
};
