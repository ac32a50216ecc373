import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import { expoSecureStorage } from './expoSecureStorage';
import type { Installation } from '../../phone/system';

const ID_KEY = 'crewdocket.installationId';
// The iOS keychain outlives a reinstallation. This marker, in ordinary storage, does not.
const MARKER_KEY = 'crewdocket.isInstalled';

async function getInstallationId(): Promise<string> {
  const isInstalled = (await AsyncStorage.getItem(MARKER_KEY)) !== null;
  const storedId = isInstalled ? await expoSecureStorage.getItem(ID_KEY) : null;
  if (storedId !== null) {
    return storedId;
  }
  const installationId = randomUUID();
  await expoSecureStorage.setItem(ID_KEY, installationId);
  await AsyncStorage.setItem(MARKER_KEY, 'true');
  return installationId;
}

export const expoInstallation: Installation = {
  getRegistration: async () => ({
    installationId: await getInstallationId(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    name: modelName ?? undefined,
  }),
};
