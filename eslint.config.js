const reactNativeConfig = require('@react-native/eslint-config/flat');

const HERMES_MESSAGE = 'Hermes does not implement it.';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'vendor/',
      'build/',
      'dist/',
      'coverage/',
      'test-results/',
      'playwright-report/',
    ],
  },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? {...config, files: [...config.files, '**/*.mts']}
      : config,
  ),
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {'eslint-comments/require-description': 'error'},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        {name: '__DEV__', message: 'Pass a fake from a dev entry point.'},
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
          'Segmenter',
        ].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        {property: 'toSorted', message: HERMES_MESSAGE},
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: {jest: 'readonly'}},
  },
];
