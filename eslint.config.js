const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];

// These throw on import without their native module.
const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-keychain',
  'react-native-passkey',
  'react-native-webview',
];

const TEXT_COMPONENTS = [
  'Body',
  'BodyStrong',
  'Caption',
  'CaptionStrong',
  'Heading',
  'RowTitle',
  'SectionLabel',
  'Title',
  'NoMatch',
  'ScreenHeading',
  'Tagline',
  'Wordmark',
];

/** Forbids `files` to import from `directories`, `packages`, dev/ or test/. */
function restrictImports(files, directories, packages = NATIVE_ONLY_PACKAGES) {
  const patterns = [...directories, 'dev', 'test'].map(name => `**/${name}/**`);
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: packages }],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'out', '**/*.gen.ts'] },
  ...reactNativeConfig,
  {
    rules: {
      // Sentry records console output as breadcrumbs.
      'no-console': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Text outside a text component is an error on a phone, but not in Jest or the preview.
    files: ['components/**'],
    rules: { 'react-native/no-raw-text': ['error', { skip: TEXT_COMPONENTS }] },
  },
  {
    // The website's and the dev console's scripts run in a browser.
    files: ['server/**/*.js'],
    languageOptions: { globals: { Option: 'readonly' } },
  },
  restrictImports(
    ['App.tsx', 'components/**', 'navigation/**'],
    ['services/native'],
  ),
  restrictImports(
    ['hooks/**', 'contexts/**'],
    ['components', 'services/native'],
  ),
  restrictImports(
    ['services/**', 'stores/**', 'reducers/**', 'formatters/**', 'theme/**'],
    ['components', 'hooks'],
  ),
  restrictImports(['services/native/**'], ['components', 'hooks'], []),
  // An injected component is built from the common components.
  restrictImports(['services/native/*.tsx'], ['hooks'], []),
  restrictImports(
    ['model/**'],
    ['components', 'hooks', 'formatters', 'stores'],
  ),
  restrictImports(['index.js', 'registerApp.tsx'], [], []),
];
