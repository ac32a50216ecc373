import * as Clipboard from 'expo-clipboard';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { MAP_APPS, type ExternalApps, type MapApp } from '../../phone/externalApps';

/** The intent launcher cannot list apps, but it rejects an icon request for a missing package. */
async function isPackageInstalled(packageName: string): Promise<boolean> {
  try {
    await IntentLauncher.getApplicationIconAsync(packageName);
    return true;
  } catch {
    return false;
  }
}

/** The app config must declare every scheme and package that this function queries. */
async function isMapAppInstalled(app: MapApp): Promise<boolean> {
  const isAndroid = Platform.OS === 'android';
  switch (app) {
    case 'apple':
      return !isAndroid && Linking.canOpenURL('maps://');
    case 'google':
      return isAndroid
        ? isPackageInstalled('com.google.android.apps.maps')
        : Linking.canOpenURL('comgooglemaps://');
    case 'waze':
      return Linking.canOpenURL('waze://');
    case 'system':
      return isAndroid && Linking.canOpenURL('geo:0,0');
  }
}

export const nativeExternalApps: ExternalApps = {
  async listMapApps() {
    const isInstalledByIndex = await Promise.all(MAP_APPS.map(isMapAppInstalled));
    return MAP_APPS.filter((_app, index) => isInstalledByIndex[index]);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
