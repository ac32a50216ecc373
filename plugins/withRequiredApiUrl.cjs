const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function assertApiUrl(config) {
  if (!config.extra?.apiUrl) {
    throw new Error('Set API_URL to the https address of the server before building a phone app');
  }
  return config;
}

/** Mods run only while native projects are generated, so a web export needs no API_URL. */
module.exports = function withRequiredApiUrl(config) {
  return withAndroidManifest(withInfoPlist(config, assertApiUrl), assertApiUrl);
};
