const expoPreset = require('jest-expo/jest-preset');

const consoleSetupFile = '<rootDir>/test/support/jest/failOnConsoleErrors.js';
const appSetupFiles = ['<rootDir>/test/support/jest/setUpAppTests.js', consoleSetupFile];

// findEmojis imports React Native, through the package that holds the emoji list.
const pureTestPattern = '/src/utils/(?!messages/findEmojis).*\\.test\\.ts$';

/** Returns the configuration that loads modules as Metro does for `platform`. */
function createModuleSettings(platform) {
  return {
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/support/jest/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/jest/transformer.js', { platform }] },
    // The bottom sheet's worklets need Babel, and the preset does not list that package.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom/bottom-sheet|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // With the React Native build of axios, responses have `data: undefined` under Node.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // This is the build of joi that Metro bundles.
      '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
      // Metro bundles this source too. Worklets in the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      // Metro bundles this source. In the CommonJS build, gesture callbacks do not become worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      // These packages resolve to ES modules under the `react-native` export condition.
      '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^uuid$': require.resolve('uuid'),
    },
  };
}

/** Returns the configuration that every project with React Native on `platform` shares. */
function createProject(platform) {
  return {
    ...createModuleSettings(platform),
    // Projects with the same id share one transform cache.
    id: `baton-${platform}`,
    preset: `jest-expo/${platform}`,
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/support/jest/mockNativeModules.js',
    ],
    setupFilesAfterEnv: appSetupFiles,
  };
}

const serverLifecycle = {
  globalSetup: '<rootDir>/test/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/jest/globalTeardown.ts',
  setupFilesAfterEnv: [...appSetupFiles, '<rootDir>/test/support/jest/setUpServerTests.js'],
};

/** @type {import('jest').Config} */
module.exports = {
  // React Native loads modules on first use, so the first test of a file also transforms them.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    // The set-up of React Native would take longer than the tests of pure functions.
    {
      ...createModuleSettings('ios'),
      displayName: 'unit',
      testRegex: pureTestPattern,
      setupFilesAfterEnv: [consoleSetupFile],
    },
    {
      ...createProject('ios'),
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [pureTestPattern],
    },
    {
      ...createProject('ios'),
      ...serverLifecycle,
      displayName: 'ios',
      testMatch: ['<rootDir>/test/{acceptance,integration}/**/*.test.{ts,tsx}'],
    },
    {
      ...createProject('android'),
      ...serverLifecycle,
      displayName: 'android',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
    },
  ],
};
