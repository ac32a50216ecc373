import { randomUUID } from 'node:crypto';

import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { asyncNoop, noop } from 'es-toolkit';

import appConfig from '@/app.json' with { type: 'json' };
import { getPhoneSession } from '@/lib/phone/session/phoneSession';
import { createHttpBackend } from '@/services/implementations/httpBackend';

import {
  createEventSource,
  createManualClock,
  createMemoryAttachmentFiles,
  createMemoryNotifications,
  createMemoryPhotoFiles,
  createMemorySecureStorage,
  createMemoryStorage,
} from './memoryServices';

/** The real session and engine over in-memory device services, whose content survives `launch`. */
export class TestPhone {
  storage = createMemoryStorage();
  secureStorage = createMemorySecureStorage();
  photoFiles = createMemoryPhotoFiles();
  attachmentFiles = createMemoryAttachmentFiles();
  notifications = createMemoryNotifications();
  networkEvents = createEventSource();
  foregroundEvents = createEventSource();
  /** A hub that never connects. */
  hub = { subscribe: () => ({ reconnectNow: noop, close: noop }) };
  appVersion = appConfig.expo.version;
  locales = ['en-GB'];
  isForeground = true;
  /** How far the device's clock is ahead of the server's. */
  clockErrorMs = 0;
  /** Replace it to alter the network. */
  sendRequest = fetch;

  constructor(server, installationId = randomUUID()) {
    this.serverUrl = server.url;
    this.installationId = installationId;
    this.clock = createManualClock(() =>
      addMilliseconds(server.clock.getTime(), this.clockErrorMs),
    );
  }

  createServices() {
    const { storage, secureStorage, photoFiles, notifications, clock, hub, installationId } = this;
    return {
      storage,
      secureStorage,
      photoFiles,
      notifications,
      clock,
      hub,
      appVersion: this.appVersion,
      backend: createHttpBackend(this.serverUrl, {
        appVersion: this.appVersion,
        sendRequest: (url, init) => this.sendRequest(url, init),
      }),
      attachmentFiles: this.attachmentFiles,
      deleteTemporaryFiles: asyncNoop,
      installation: { getRegistration: async () => ({ installationId, platform: 'android' }) },
      network: { onChange: this.networkEvents.subscribe },
      lifecycle: {
        isForeground: () => this.isForeground,
        onForeground: this.foregroundEvents.subscribe,
      },
      backgroundTask: { register: asyncNoop, unregister: asyncNoop },
      generateId: randomUUID,
      getSystemLocales: () => this.locales,
    };
  }

  /** Starts a new process, which shares nothing in memory with the previous one. */
  async launch(services = this.createServices()) {
    this.session = getPhoneSession(services);
    await this.session.restoreSession();
  }

  get noticeTexts() {
    return this.state.notices.map(({ message }) => TRANSLATORS.en.renderMessage(message));
  }

  get sessionStatus() {
    return this.session.store.getState().status;
  }

  get engine() {
    return this.session.store.getState().engine;
  }

  get state() {
    return this.engine.store.getState();
  }
}

/** A phone on which `employee` has signed in and synced once. */
export async function createSignedInPhone(server, employee) {
  const phone = new TestPhone(server, employee.installationId);
  await phone.launch();
  await phone.session.signIn(employee.credentials);
  await phone.engine.sync();
  return phone;
}
