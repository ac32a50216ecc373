import { uploadWithProgress } from './browserUpload';
import { createHttpBackend } from './httpBackend';
import { createSignalRHub } from './signalRHub';
import type { ConsoleServices } from '../console/consoleServices';

export function createConsoleServices(serverUrl: string): ConsoleServices {
  return {
    backend: createHttpBackend(serverUrl, { sendFile: uploadWithProgress }),
    hub: createSignalRHub(serverUrl),
  };
}
