const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const PURE_FOLDERS = '<rootDir>/src/(domain|utils|config)/';
// The store does not depend on the platform, so its tests run once, unless named *.native.test.js.
const STORE_TESTS = '<rootDir>/src/redux/.*(?<!\\.native)\\.test\\.js$';
const [untransformed, ...otherPatterns] = transformIgnorePatterns;

const common = {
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
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupRules.js', '<rootDir>/test/setupPhone.js'],
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: [PURE_FOLDERS, ...skipped],
});

module.exports = {
  maxWorkers: '100%',
  // Workers grow with each file, and a large one takes longer to exit than Jest will wait.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 300_000,
  projects: [
    {
      ...common,
      displayName: 'rules',
      setupFilesAfterEnv: ['<rootDir>/test/setupRules.js'],
      testMatch: [`${PURE_FOLDERS}**/*.test.js`, '<rootDir>/test/*.test.js'],
    },
    phone('ios'),
    phone('android', STORE_TESTS),
  ],
};
