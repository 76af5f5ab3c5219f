const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// The editor's imports run with it, so that loading it while the app is idle loads all of it.
const EDITOR = [
  './src/screens/EventEditorScreen',
  './src/components/calendar/editor/useEventEditor',
  './src/components/calendar/editor/EventFields',
  './src/redux/slices/calendar/eventEditing',
];
const blockList = Object.fromEntries(EDITOR.map((path) => [require.resolve(path), true]));

// A module imported by name runs when it is first used, which spares start-up most of the rules.
config.transformer.getTransformOptions = async (...args) => {
  const defaults = await getTransformOptions(...args);
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: { blockList } } };
};

module.exports = config;
