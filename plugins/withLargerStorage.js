const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** Android caps AsyncStorage at 6 MB, which leaves a large family no room for Undo's snapshot. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return mod;
  });
