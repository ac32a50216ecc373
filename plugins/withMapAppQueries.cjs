const { withAndroidManifest } = require('expo/config-plugins');

const MAP_APP_PACKAGES = ['com.google.android.apps.maps', 'com.waze'];
const URL_SCHEMES = ['geo', 'waze', 'tel'];

function createNamedElement(name) {
  return { $: { 'android:name': name } };
}

function createViewIntent(scheme) {
  return {
    action: [createNamedElement('android.intent.action.VIEW')],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

/** Since Android 11, an app can detect only the other apps that its manifest declares. */
module.exports = function withMapAppQueries(config) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest.queries = [
      {
        package: MAP_APP_PACKAGES.map(createNamedElement),
        intent: URL_SCHEMES.map(createViewIntent),
      },
    ];
    return modConfig;
  });
};
