// Runs the phone app as index.ts does, on the in-memory backend and the simulated device.
import { getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import appConfig from '@/app.json';
import { LanguageProvider } from '@/contexts/phone/LanguageContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { getPhoneSession } from '@/lib/phone/session/phoneSession';
import { runBackgroundSync } from '@/lib/phone/sync/backgroundSync';
import { createPhoneServices } from '@/services/implementations/phone/createPhoneServices';
import { defineBackgroundTask } from '@/services/implementations/phone/expoBackgroundTask';
import { createInMemoryBackend } from '@/test/backend/inMemoryBackend';

import { flushPendingWork } from './interactions';
import { device } from '../doubles/device';

export const PRIVACY_POLICY_URL = 'https://backend.invalid/privacy';

/** Connects and sends no events, so each test decides when the app syncs. */
const SILENT_HUB = {
  subscribe(_api, { onConnectionChange }) {
    onConnectionChange(true);
    return { reconnectNow: jest.fn(), close: jest.fn() };
  },
};

function loadPhoneRoutes() {
  const loadRoute = getMockContext('./app');
  const paths = loadRoute.keys().filter((path) => !path.startsWith('./console/'));
  return Object.fromEntries(
    paths.map((path) => [path.replace(/^\.\/|\.tsx$/g, ''), loadRoute(path)]),
  );
}

/** A new process has the device's storage and none of the previous process's memory. */
function startProcess(backend) {
  globalThis.fetch = backend.sendRequest;
  const settings = {
    apiUrl: backend.url,
    appVersion: appConfig.expo.version,
    privacyPolicyUrl: PRIVACY_POLICY_URL,
  };
  const phone = { ...createPhoneServices(settings), hub: SILENT_HUB };
  defineBackgroundTask(() => runBackgroundSync(phone));
  return phone;
}

/** A backend with one employee, who has no device yet. */
export function createTestCompany() {
  const backend = createInMemoryBackend();
  return { backend, manager: backend.manager, user: backend.manager.createUser() };
}

export async function launchApp(backend, initialUrl = '/') {
  device.appState = 'active';
  const phone = startProcess(backend);
  const wrapper = ({ children }) => (
    <ServicesProvider services={{ storage: phone.storage, phone }}>
      <LanguageProvider>{children}</LanguageProvider>
    </ServicesProvider>
  );
  renderRouter(loadPhoneRoutes(), { initialUrl, wrapper });
  await flushPendingWork();
}

/** Launches the app on a device that is signed in, approved, licensed and synced. */
export async function launchSignedInApp(backend, user, initialUrl = '/') {
  const phone = startProcess(backend);
  await getPhoneSession(phone).signIn({ username: user.username, password: user.password });
  const { id: deviceId } = backend.state.devices.at(-1);
  backend.manager.setDeviceStatus(deviceId, 'active');
  backend.manager.payLicence(deviceId);
  await runBackgroundSync(phone);
  await launchApp(backend, initialUrl);
}

export function closeApp() {
  screen.unmount();
  device.appState = 'background';
}

/** Starts a process without screens and runs the registered tasks, as the system does. */
export async function runBackgroundTasks(backend) {
  startProcess(backend);
  for (const name of device.registeredTaskNames) {
    await device.taskExecutorsByName.get(name)();
  }
}
