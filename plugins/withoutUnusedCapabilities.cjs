const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// Added by expo-notifications. All notifications here are local.
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

// Added by expo-task-manager. The background task uses the "processing" mode.
function removeFetchMode(config) {
  const { UIBackgroundModes } = config.modResults;
  config.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/** Mods run in reverse order, so this plugin must be listed first. */
module.exports = function withoutUnusedCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
};
