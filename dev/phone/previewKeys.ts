/** The localStorage keys through which a test or a developer controls and inspects the preview. */
export const PREVIEW_KEYS = {
  /** Overrides `PREVIEW_INSTALLATION_ID`. */
  installationId: 'preview.installationId',
  /** With `none` at load, the app gets no PushChannel, as in a release build. */
  pushChannel: 'preview.pushChannel',
  /** With `denied`, the app behaves as if the user had refused notifications. */
  notificationPermission: 'preview.notificationPermission',
  /** JSON lists of notifications. */
  shownNotifications: 'preview.shownNotifications',
  scheduledNotifications: 'preview.scheduledNotifications',
} as const;
