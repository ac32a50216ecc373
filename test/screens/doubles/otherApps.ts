import { Platform } from 'react-native';

import appConfig from '@/app.json';

import { device } from './device';

/** The manifest's `<queries>`, as written by plugins/withMapAppQueries.cjs. */
const ANDROID_QUERIES = ['geo', 'waze', 'tel', 'com.google.android.apps.maps', 'com.waze'];

function getScheme(url: string) {
  return url.split(':')[0];
}

function assertAndroid() {
  if (Platform.OS !== 'android') {
    throw new Error(`expo-intent-launcher is not available on ${Platform.OS}`);
  }
}

/** React Native's Linking, which expo-linking calls. */
export const linking = {
  async canOpenURL(url: string) {
    const scheme = getScheme(url);
    const isInstalled = device.installedSchemes.includes(scheme);
    if (Platform.OS === 'android') {
      return isInstalled && ANDROID_QUERIES.includes(scheme);
    }
    if (!appConfig.expo.ios.infoPlist.LSApplicationQueriesSchemes.includes(scheme)) {
      throw new Error(`Add ${scheme} to LSApplicationQueriesSchemes in your Info.plist.`);
    }
    return isInstalled;
  },

  async openURL(url: string) {
    if (!device.installedSchemes.includes(getScheme(url))) {
      throw new Error(`Unable to open URL: ${url}`);
    }
    device.openedUrls.push(url);
  },

  async openSettings() {
    device.openedUrls.push('app-settings:');
  },
};

export const intentLauncher = {
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },

  async getApplicationIconAsync(packageName: string) {
    assertAndroid();
    if (!ANDROID_QUERIES.includes(packageName) || !device.installedPackages.includes(packageName)) {
      throw new Error(`Package not found: ${packageName}`);
    }
    // The library returns an empty string for an icon that it cannot draw.
    return '';
  },

  async startActivityAsync(action: string, params) {
    assertAndroid();
    if (params?.data?.startsWith('file:')) {
      throw new Error(`${params.data} exposed beyond app through Intent.getData()`);
    }
    if (action === 'android.intent.action.VIEW' && !device.hasDocumentViewer) {
      throw new Error('No Activity found to handle Intent');
    }
    device.startedActivities.push({ action, ...params });
    return { resultCode: 0 };
  },
};

export const clipboard = {
  async setStringAsync(text: string) {
    device.clipboardText = text;
    return true;
  },
};
