import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncNoop } from 'es-toolkit/function/asyncNoop';
import { noop } from 'es-toolkit/function/noop';

import { generateId } from '@/lib/console/generateId';
import { saveFile } from '@/lib/console/saveFile';
import { createHttpBackend } from '@/services/implementations/httpBackend';
import { appStateLifecycle } from '@/services/implementations/phone/appStateLifecycle';
import { expoGallery } from '@/services/implementations/phone/expoGallery';
import { systemClock } from '@/services/implementations/phone/systemClock';
import { createSignalRHub } from '@/services/implementations/signalRHub';
import type { PhoneServices } from '@/services/phone/phoneServices';
import type { Installation, Network } from '@/services/phone/system';

import { browserAttachmentFiles } from './browserAttachmentFiles';
import { browserCamera } from './browserCamera';
import { browserPhotoFiles } from './browserPhotoFiles';
import { addHubPushChannel } from './hubPushChannel';
import { previewExternalApps } from './previewExternalApps';
import { PREVIEW_KEYS } from './previewKeys';
import { previewNotifications } from './previewNotifications';
import appConfig from '../../app.json';
import { PREVIEW_INSTALLATION_ID } from '../demo/people';

const previewInstallation: Installation = {
  getRegistration: async () => ({
    installationId: localStorage.getItem(PREVIEW_KEYS.installationId) ?? PREVIEW_INSTALLATION_ID,
    platform: 'android',
  }),
};

const browserNetwork: Network = {
  onChange(handler) {
    const controller = new AbortController();
    addEventListener('online', () => handler(true), { signal: controller.signal });
    addEventListener('offline', () => handler(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

/** The phone's services in a browser: the real server, and stand-ins for the device. */
export function createPreviewServices(serverUrl: string): PhoneServices {
  const appVersion = appConfig.expo.version;
  const services: PhoneServices = {
    appVersion,
    privacyPolicyUrl: 'https://example.com/privacy',
    consoleUrl: `${location.origin}/console`,
    backend: createHttpBackend(serverUrl, { appVersion }),
    hasBackgroundUpload: false,
    hub: createSignalRHub(serverUrl),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    photoFiles: browserPhotoFiles,
    attachmentFiles: browserAttachmentFiles,
    installation: previewInstallation,
    clock: systemClock,
    network: browserNetwork,
    lifecycle: appStateLifecycle,
    notifications: previewNotifications,
    backgroundTask: { register: asyncNoop, unregister: asyncNoop },
    camera: browserCamera,
    gallery: expoGallery,
    sharing: {
      shareText: async (text, title) => saveFile(new Blob([text]), `${title}.txt`),
      sharePdf: async (pdf, fileName) => saveFile(pdf, fileName),
    },
    fileViewer: { openInOtherApp: async (uri) => void window.open(uri) },
    externalApps: previewExternalApps,
    deleteTemporaryFiles: asyncNoop,
    generateId,
    getSystemLocales: () => [...navigator.languages],
    playLightHaptic: noop,
    hideSplashScreen: noop,
  };
  const hasPushChannel = localStorage.getItem(PREVIEW_KEYS.pushChannel) !== 'none';
  return hasPushChannel ? addHubPushChannel(services) : services;
}
