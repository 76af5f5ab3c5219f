const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each folder may import only the folders after it. */
const LAYERS = 'navigation screens components hooks redux api domain utils config'.split(' ');

/** Within a layer, each subject may import only the subjects before it. */
const SUBJECTS =
  `common access clock settings family hub calendar assistant records favorites meals routines
  shopping snapshot week today sample sharing backup onboarding app`.split(/\s+/);

const SUBJECT_ZONES = ['components', 'redux/slices', 'domain'].flatMap((layer) =>
  SUBJECTS.slice(0, -1).map((subject, index) => ({
    target: `src/${layer}/${subject}`,
    from: SUBJECTS.slice(index + 1).map((later) => `src/${layer}/${later}`),
  })),
);

const LAYER_ZONES = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['test', ...LAYERS.slice(0, index).map((above) => `src/${above}`)],
}));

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

/** Follows imports as Metro does for that platform, so that a cycle through either twin is seen. */
const resolvingAs = (platform, files) => ({
  files,
  settings: { 'import/resolver': { node: { extensions: [`.${platform}.js`, '.js'] } } },
});

/** What a phone and a browser both have. The network's globals are left out: the app uses none. */
const SHARED_GLOBALS =
  `console require setTimeout clearTimeout requestAnimationFrame cancelAnimationFrame
  AbortController atob btoa performance TextDecoder TextEncoder`.split(/\s+/);

/** Expo's settings would give every file the browser's globals. */
function withSharedGlobals(config) {
  if (!config.languageOptions?.globals) return config;
  const shared = Object.fromEntries(SHARED_GLOBALS.map((name) => [name, 'readonly']));
  return { ...config, languageOptions: { ...config.languageOptions, globals: shared } };
}

const named = (...names) => `property.name=/^(${names.join('|')})$/`;

const ITERATOR = `[object.callee.${named('keys', 'values', 'entries', 'matchAll')}][object.callee.object.name!="Object"]`;

const NOT_IN_HERMES = [
  `MemberExpression[object.name=/^(Object|Map)$/][${named('groupBy')}]`,
  `MemberExpression[${named('toSorted')}]`,
  `MemberExpression${ITERATOR}:not([${named('next')}])`,
  'MemberExpression[object.name="Iterator"]',
  `MemberExpression[object.name="Intl"][${named('Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Locale')}]`,
  'Literal[regex.flags=/v/]',
  ':matches(CallExpression, NewExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
].map((selector) => ({ selector, message: 'Hermes, the phones’ engine, lacks this.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'coverage']),
  expo.map(withSharedGlobals),
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'preserve-caught-error': ['error', { requireCatchParameter: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...SUBJECT_ZONES] }],
    },
  },
  resolvingAs('native', ['App.js', 'src/**']),
  resolvingAs('web', ['**/*.web.js']),
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: ['**/*.test.js', '**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] },
  },
  forbidding(['App.js', 'src/**'], HEAVY_ROOTS, DEVICE_LIBRARIES),
  forbidding(['src/api/**'], HEAVY_ROOTS),
  forbidding(['src/{domain,utils,config}/**'], HEAVY_ROOTS, DEVICE_LIBRARIES, UI_LIBRARIES),
  { files: ['**/*.web.js', '{bench,e2e}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['*.config.js', '**/*.test.js', '{bench,bin,e2e,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
  // The peers are installed only when they are measured.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
]);
