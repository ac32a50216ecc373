import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';

import { appStateLifecycle } from './appStateLifecycle';
import { expoBackgroundTask } from './expoBackgroundTask';
import { expoCamera } from './expoCamera';
import { expoGallery } from './expoGallery';
import { expoInstallation } from './expoInstallation';
import { createExpoNotifications } from './expoNotifications';
import { expoPhotoFiles } from './expoPhotoFiles';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSharing } from './expoSharing';
import { nativeExternalApps } from './nativeExternalApps';
import { createNetInfoNetwork } from './netInfoNetwork';
import { systemClock } from './systemClock';
import type { PhoneServices } from '../../phone/phoneServices';
import { createHttpBackend } from '../httpBackend';
import { createSignalRHub } from '../signalRHub';

export function createPhoneServices(serverUrl: string): PhoneServices {
  return {
    backend: createHttpBackend(serverUrl),
    hub: createSignalRHub(serverUrl),
    storage: AsyncStorage,
    secureStorage: expoSecureStorage,
    photoFiles: expoPhotoFiles,
    installation: expoInstallation,
    clock: systemClock,
    network: createNetInfoNetwork(serverUrl),
    lifecycle: appStateLifecycle,
    notifications: createExpoNotifications(),
    backgroundTask: expoBackgroundTask,
    camera: expoCamera,
    gallery: expoGallery,
    sharing: expoSharing,
    externalApps: nativeExternalApps,
    generateId: randomUUID,
    playLightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    hideSplashScreen: SplashScreen.hide,
  };
}
