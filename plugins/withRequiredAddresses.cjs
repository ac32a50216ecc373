const { existsSync } = require('node:fs');
const path = require('node:path');

const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function assertAddresses(config) {
  if (!config.extra?.apiUrl || !config.extra?.privacyPolicyUrl) {
    throw new Error('Set API_URL and PRIVACY_POLICY_URL in .env before building a phone app');
  }
  return config;
}

/**
 * The console needs no address. Mods run only while the native projects are generated, and once
 * those exist, every native build evaluates the config again: from an IDE, with only `.env`.
 */
module.exports = function withRequiredAddresses(config) {
  const { projectRoot } = config._internal;
  if (['ios', 'android'].some((name) => existsSync(path.join(projectRoot, name)))) {
    assertAddresses(config);
  }
  return withAndroidManifest(withInfoPlist(config, assertAddresses), assertAddresses);
};
