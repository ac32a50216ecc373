import { createHttpBackend } from './httpBackend';
import type { ConsoleServices } from '../console/consoleServices';

export function createConsoleServices(serverUrl: string): ConsoleServices {
  return { backend: createHttpBackend(serverUrl) };
}
