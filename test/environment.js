const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `setTimeZone`. Tests see only a copy of process.env, so they cannot set TZ themselves. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Europe/London');
  }
};
