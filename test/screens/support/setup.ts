// Replaces the native side of each library. The app's own services run unchanged on top.
import { Platform } from 'react-native';

import { dismissToast } from '@/lib/toasts';
import { TEST_START } from '@/test/support/testClock';

import { asyncStorage as mockAsyncStorage } from '../doubles/asyncStorage';
import { crypto as mockCrypto } from '../doubles/crypto';
import { resetDevice } from '../doubles/device';
import * as mockFileSystem from '../doubles/fileSystem';
import { notifications as mockNotifications } from '../doubles/notifications';
import * as mockOtherApps from '../doubles/otherApps';
import * as mockPhotoModules from '../doubles/photoModules';
import { secureStore as mockSecureStore } from '../doubles/secureStore';
import * as mockSystem from '../doubles/system';

const ANDROID_API_LEVEL = 35;

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => mockSystem.netInfo);
jest.mock('expo-background-task', () => mockSystem.backgroundTask);
jest.mock('expo-camera', () => mockPhotoModules.camera);
jest.mock('expo-clipboard', () => mockOtherApps.clipboard);
jest.mock('expo-crypto', () => mockCrypto);
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-image-manipulator', () => mockPhotoModules.imageManipulator);
jest.mock('expo-image-picker', () => mockPhotoModules.imagePicker);
jest.mock('expo-intent-launcher', () => mockOtherApps.intentLauncher);
jest.mock('expo-localization', () => mockSystem.localization);
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-secure-store', () => mockSecureStore);
jest.mock('expo-task-manager', () => mockSystem.taskManager);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native/Libraries/AppState/AppState', () => ({ default: mockSystem.appState }));
jest.mock('react-native/Libraries/Linking/Linking', () => ({ default: mockOtherApps.linking }));

// The router's testing library loads these two, which the app does not use.
jest.mock('react-native-gesture-handler/jestSetup', () => ({}));
jest.mock('react-native-reanimated', () => ({}));

// Babel inlines this variable, but jest.config.cjs exempts the router from Babel.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// The test renderer has no layout. These are the sizes of FlashList's own `jestSetup`, which
// cannot be used in version 2.0.2 because it refers to an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

if (Platform.OS === 'android') {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_API_LEVEL);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_START) });
  resetDevice();
  mockFileSystem.resetDisk();
  dismissToast();
});
