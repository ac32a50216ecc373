function createDeviceState() {
  return {
    asyncStorage: new Map<string, string>(),
    secureStore: new Map(),
    isLocked: false,
    locales: ['en-GB'],
    appState: 'active',
    appStateListeners: new Set(),
    isConnected: true,
    reachabilityUrl: undefined,
    networkListeners: new Set(),

    /** The URL schemes and Android packages of the other installed apps. */
    installedSchemes: ['https', 'tel'],
    installedPackages: [],
    openedUrls: [],
    startedActivities: [],
    hasDocumentViewer: true,
    clipboardText: '',

    notificationPermission: 'undetermined',
    /** How the user answers the system's permission prompt. */
    notificationPromptAnswer: 'granted',
    notificationHandler: undefined,
    notificationChannelIds: new Set(),
    scheduledNotifications: new Map(),
    /** One element per delivery, including deliveries that replace an earlier notification. */
    deliveredNotifications: [],
    lastNotificationResponse: null,
    notificationResponseListeners: new Set(),

    taskExecutorsByName: new Map(),
    registeredTaskNames: new Set(),
  };
}

/** The state of the simulated phone, which every double shares. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}
