import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { appStateLifecycle } from './appStateLifecycle';
import type { BuildSettings } from './buildSettings';
import { expoAttachmentFiles } from './expoAttachmentFiles';
import { expoBackgroundTask } from './expoBackgroundTask';
import { expoCamera } from './expoCamera';
import { expoGallery } from './expoGallery';
import { expoInstallation } from './expoInstallation';
import { createExpoNotifications } from './expoNotifications';
import { expoPhotoFiles } from './expoPhotoFiles';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSharing } from './expoSharing';
import { nativeExternalApps } from './nativeExternalApps';
import { nativeFileViewer } from './nativeFileViewer';
import { createNetInfoNetwork } from './netInfoNetwork';
import { systemClock } from './systemClock';
import { uploadWithSystem } from './systemUpload';
import { deleteTemporaryFiles } from './temporaryFiles';
import type { PhoneServices } from '../../phone/phoneServices';
import { createHttpBackend } from '../httpBackend';
import { createSignalRHub } from '../signalRHub';

export function createPhoneServices(settings: BuildSettings): PhoneServices {
  const { apiUrl, appVersion, privacyPolicyUrl } = settings;
  return {
    appVersion,
    privacyPolicyUrl,
    consoleUrl: `${apiUrl}/console`,
    backend: createHttpBackend(apiUrl, { appVersion, sendFile: uploadWithSystem }),
    hasBackgroundUpload: Platform.OS === 'ios',
    hub: createSignalRHub(apiUrl),
    storage: AsyncStorage,
    secureStorage: expoSecureStorage,
    photoFiles: expoPhotoFiles,
    attachmentFiles: expoAttachmentFiles,
    installation: expoInstallation,
    clock: systemClock,
    network: createNetInfoNetwork(apiUrl),
    lifecycle: appStateLifecycle,
    notifications: createExpoNotifications(),
    backgroundTask: expoBackgroundTask,
    camera: expoCamera,
    gallery: expoGallery,
    sharing: expoSharing,
    fileViewer: nativeFileViewer,
    externalApps: nativeExternalApps,
    deleteTemporaryFiles,
    generateId: randomUUID,
    getSystemLocales: () => getLocales().map(({ languageTag }) => languageTag),
    playLightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    hideSplashScreen: SplashScreen.hide,
  };
}
