/** As in the bundles, a library's module runs when it is first used, so a test loads less. */
const LAZY_LIBRARIES = {
  test: /node_modules/,
  presets: [['babel-preset-expo', { lazyImports: (path) => path.startsWith('.') }]],
};

module.exports = (api) => {
  const isJest = api.caller((caller) => caller?.bundler === 'jest');
  return { presets: ['babel-preset-expo'], overrides: isJest ? [LAZY_LIBRARIES] : [] };
};
