const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createSentryMetroSerializer } = require('@sentry/react-native/metro');

const IGNORED_DIRECTORIES = [
  'server',
  'out',
  'vendor',
  'android/.gradle',
  'android/build',
  'android/app/.cxx',
  'android/app/build',
  'ios/build',
  'ios/Pods',
];

/** Anchored at the project root, because packages have directories with the same names. */
function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
  // Adds the debug ID by which Sentry matches a release bundle to its source map.
  // `withSentryConfig` does that too, but it also replaces modules with empty ones.
  serializer: { customSerializer: createSentryMetroSerializer() },
});
