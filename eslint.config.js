const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

/** Returns the pattern that forbids imports from the named directories of src/. */
function restrictLayers(layerNames) {
  return {
    regex: `^(@/|(\\.\\./)+)(?!services/api/generated)(${layerNames.join('|')})(/|$)`,
    message: 'Imports point one way: screens → components, hooks → services → utils.',
  };
}

const commonPatterns = [
  {
    regex: '^\\.\\.?/(\\.\\./)*(dev|test)/',
    message: 'The app does not import dev/ or test/. An entry point passes stand-ins to <App>.',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB to the bundle.',
  },
  {
    regex: '^uuid$',
    importNames: ['v1', 'v4', 'v6', 'v7'],
    message: 'Hermes has no global crypto. Use DeviceServices.createUuid.',
  },
];

const nativeTextPattern = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the primitives in @/components/ui, which apply the font and the theme.',
};

const generatedClientPattern = {
  regex: 'services/api/generated',
  allowTypeImports: true,
  message: 'This layer may import only the types of the generated client.',
};

/** ESLint applies only the last entry that matches a file, so each entry has the full list. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [...commonPatterns, ...patterns] }] },
  };
}

const missingInHermes = 'Node and Chromium have this API, but Hermes does not.';
const missingIntlProperties = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    'ios',
    'build',
    'server',
    'test-results',
    'src/services/api/generated',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // These rules parse every imported package, and tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'sessionStorage'].map((name) => ({
          name,
          message: 'This global does not exist on a phone. Use DeviceServices.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingInHermes },
        ...missingIntlProperties.map((property) => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], [nativeTextPattern]),
  restrictImports(['src/{components,hooks}/**'], [nativeTextPattern, restrictLayers(['screens'])]),
  restrictImports(['src/components/ui/**'], [restrictLayers(['screens'])]),
  restrictImports(
    ['src/services/**'],
    [nativeTextPattern, restrictLayers(['navigation', 'screens', 'components', 'hooks'])],
  ),
  restrictImports(
    ['src/{utils,design}/**'],
    [
      nativeTextPattern,
      generatedClientPattern,
      restrictLayers(['navigation', 'screens', 'components', 'hooks', 'services']),
    ],
  ),
]);
