import type { Backend } from '../backend';
import type { Hub } from '../hub';
import type { KeyValueStore } from '../keyValueStore';
import type { AttachmentFiles } from './attachmentFiles';
import type { ExternalApps } from './externalApps';
import type { FileViewer } from './fileViewer';
import type { Notifications } from './notifications';
import type { PhotoFiles } from './photoFiles';
import type { Camera, Gallery } from './photoSources';
import type { PushChannel } from './pushChannel';
import type { Sharing } from './sharing';
import type {
  BackgroundTask,
  Clock,
  Installation,
  Lifecycle,
  Network,
  SecureStorage,
} from './system';

export interface PhoneServices {
  appVersion: string;
  /** The operator's policy. Only a development build has none. */
  privacyPolicyUrl?: string;
  consoleUrl: string;
  backend: Backend;
  /** Whether the system finishes an upload of `backend` after the app has left the screen. */
  hasBackgroundUpload: boolean;
  hub: Hub;
  /** Absent in the release build, which has no push provider. */
  pushChannel?: PushChannel;

  storage: KeyValueStore;
  secureStorage: SecureStorage;
  photoFiles: PhotoFiles;

  attachmentFiles: AttachmentFiles;
  installation: Installation;
  clock: Clock;
  network: Network;
  lifecycle: Lifecycle;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  camera: Camera;
  gallery: Gallery;
  sharing: Sharing;
  fileViewer: FileViewer;
  externalApps: ExternalApps;

  /** Deletes what the camera, the gallery and the share sheet left in the cache. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Returns a random UUID. */
  generateId: () => string;
  /** The user's preferred languages as tags such as "pl-PL", the most preferred first. */
  getSystemLocales: () => string[];
  playLightHaptic: () => void;
  hideSplashScreen: () => void;
}
