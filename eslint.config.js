const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each folder may import only the folders after it. */
const LAYERS = 'navigation screens components hooks redux api domain utils config'.split(' ');

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-brightness',
  'expo-calendar',
  'expo-file-system',
  'expo-keep-awake',
  'expo-sharing',
].map((name) => ({ name, message: 'Only src/api talks to the device.' }));

const HEAVY_ROOTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/nunito'].map((name) => ({
  name,
  message: 'Import the single module; the package root adds megabytes.',
}));

const UI_LIBRARIES = ['react', 'react-native', 'react-redux'].map((name) => ({
  name,
  message: 'Rules are pure functions.',
}));

const forbidding = (files, ...paths) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { paths: paths.flat() }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'coverage']),
  expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((layer, index) => ({
            target: `src/${layer}`,
            from: ['test', ...LAYERS.slice(0, index).map((above) => `src/${above}`)],
          })),
        },
      ],
    },
  },
  forbidding(['App.js', 'src/**'], HEAVY_ROOTS, DEVICE_LIBRARIES),
  forbidding(['src/api/**'], HEAVY_ROOTS),
  forbidding(['src/{domain,utils,config}/**'], HEAVY_ROOTS, DEVICE_LIBRARIES, UI_LIBRARIES),
  {
    files: ['*.config.js', '{bench,bin,e2e,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
  // The peers are installed only when they are measured.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
]);
