const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, so Android must not mirror it in a right-to-left locale. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
