const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app has no right-to-left language, so such a phone must not mirror it. */
module.exports = function withoutRightToLeft(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
