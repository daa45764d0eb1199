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

const ALL_TESTS = ['**/*.test.{js,ts,tsx}'];
/** Tests of code that branches on the platform. */
const PLATFORM_SPECIFIC_TESTS = [
  '<rootDir>/*.test.{js,tsx}',
  '<rootDir>/{hooks,services/native}/*.test.{ts,tsx}',
  '**/{MoveForm,SettingsScreen}.test.tsx',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    testMatch,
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
  projects: [
    createProject('ios', ALL_TESTS),
    createProject(
      'android',
      process.env.CI ? ALL_TESTS : PLATFORM_SPECIFIC_TESTS,
    ),
  ],
  maxWorkers: '100%',
  // The first render in a file loads React Native, which is slow on a cold cache.
  testTimeout: 120_000,
};
