import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const USER_INTERFACE = ['./src/screens', './src/navigation', './src/components', './src/hooks'];

// Imports point one way: screens → store → services → domain. Only tests and dev/ import dev/.
const IMPORT_ZONES = [
  { target: ['./src', './server', './App.js', './index.js'], from: ['./dev', './test', './e2e'] },
  { target: './src', from: ['./server', './scripts'] },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens', './src/navigation'] },
  { target: ['./src/store', './src/constants'], from: USER_INTERFACE },
  { target: './src/services', from: [...USER_INTERFACE, './src/store'] },
  {
    target: ['./src/domain', './src/analysis', './server'],
    from: [...USER_INTERFACE, './src/store', './src/services', './src/constants'],
  },
];

// Metro bundles every module behind a package's index file.
const INDEX_IMPORTS = [
  { name: 'date-fns', message: 'Import the function by path, as in date-fns/addDays.' },
  { name: '@expo/vector-icons', message: 'Use src/components/Icon.js.' },
];

export default [
  { ignores: ['dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results', 'screenshots'] },
  ...expoConfig,
  prettierConfig,
  // The import plugin cannot parse every package's build output, and then reports missing exports.
  { settings: { 'import/ignore': ['node_modules'] } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'server/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      // These browser globals would hide a missing import.
      'no-restricted-globals': [
        'error',
        'Image',
        'Screen',
        'StyleSheet',
        'Text',
        'document',
        'navigation',
        'window',
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { paths: INDEX_IMPORTS }],
    },
  },
  {
    files: ['src/domain/**', 'src/analysis/**', 'src/store/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: INDEX_IMPORTS,
          patterns: [{ regex: '^@?(react|expo)', message: 'This layer must load in plain Node.' }],
        },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'dev/**', 'e2e/**', 'plugins/**', '*.config.*', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/**', 'dev/**'], rules: { 'no-console': 'off' } },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
];
