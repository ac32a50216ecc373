import { device } from './device';

const MIN_BACKGROUND_INTERVAL_MINUTES = 15;

export const appState = {
  get currentState() {
    return device.appState;
  },

  addEventListener(_eventName: string, listener) {
    device.appStateListeners.add(listener);
    return { remove: () => device.appStateListeners.delete(listener) };
  },
};

export const netInfo = {
  configure({ reachabilityUrl }) {
    device.reachabilityUrl = reachabilityUrl;
  },

  addEventListener(listener) {
    device.networkListeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => device.networkListeners.delete(listener);
  },
};

export const taskManager = {
  defineTask: (name: string, executor) => device.taskExecutorsByName.set(name, executor),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },

  async registerTaskAsync(name: string, { minimumInterval }) {
    if (!device.taskExecutorsByName.has(name)) {
      throw new Error(`Task "${name}" is not defined`);
    }
    if (minimumInterval < MIN_BACKGROUND_INTERVAL_MINUTES) {
      throw new Error(`minimumInterval must be at least ${MIN_BACKGROUND_INTERVAL_MINUTES}`);
    }
    device.registeredTaskNames.add(name);
  },

  async unregisterTaskAsync(name: string) {
    device.registeredTaskNames.delete(name);
  },
};

export const localization = {
  getLocales: () => device.locales.map((languageTag) => ({ languageTag })),
};
