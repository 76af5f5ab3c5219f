const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// A module imported by name runs when it is first used, which spares start-up most of the rules.
config.transformer.getTransformOptions = async (...args) => {
  const defaults = await getTransformOptions(...args);
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: true } };
};

module.exports = config;
