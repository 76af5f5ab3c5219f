const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const PURE_FOLDERS = '<rootDir>/src/(domain|utils|config)/';
// These do not depend on the platform, so they run once. A store test that does is *.native.test.js.
const SAME_ON_BOTH = [
  '<rootDir>/src/redux/.*(?<!\\.native)\\.test\\.js$',
  '/(builtInStore|CrashGuard|DayCards|Pager|RoutinesScreen|WeekList)\\.test\\.js$',
];
const [untransformed, ...otherPatterns] = transformIgnorePatterns;

/** The presets would compile for an older engine than the phones' bundles do, and more slowly. */
const forHermes = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
  ],
});

const common = {
  // Looking up a global is slow inside Jest's sandbox.
  sandboxInjectedGlobals: 'Array Error JSON Math Number Object String Symbol'.split(' '),
  testEnvironment: '<rootDir>/test/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/(bench|dist|test-results)/'],
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(immer|react-redux|'),
    ...otherPatterns,
  ],
};

const phone = (platform, ...skipped) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: forHermes(platform),
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupRules.js', '<rootDir>/test/setupPhone.js'],
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: [PURE_FOLDERS, ...skipped],
});

module.exports = {
  maxWorkers: '100%',
  // Workers grow with each file, but a fresh one must compile React Native again.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 300_000,
  projects: [
    {
      ...common,
      displayName: 'rules',
      transform: forHermes(),
      setupFilesAfterEnv: ['<rootDir>/test/setupRules.js'],
      testMatch: [`${PURE_FOLDERS}**/*.test.js`, '<rootDir>/test/*.test.js'],
    },
    phone('ios'),
    phone('android', ...SAME_ON_BOTH),
  ],
};
