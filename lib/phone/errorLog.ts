// The errors that the app survives without showing them, for the user to share from Settings.
import { ApiError } from '@crewdocket/domain/errors';
import { differenceInHours } from 'date-fns/differenceInHours';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';

import { ConnectionError, UnexpectedResponseError } from '@/services/backend';
import { StorageError } from '@/services/keyValueStore';
import type { PhoneServices } from '@/services/phone/phoneServices';

import { decodeEntry, encodeEntry } from './storage/storageFormat';
import { createTaskQueue, type TaskQueue } from './taskQueue';

const LOG_KEY = 'crewdocket.errorLog';
const MAX_ENTRY_COUNT = 100;
const MAX_TEXT_LENGTH = 300;

const logSchema = z.array(z.object({ loggedAt: z.string(), text: z.string() })).catch([]);
const queuesByStorage = new WeakMap<PhoneServices['storage'], TaskQueue>();

/** Quotes only messages that this app composes. Any other can contain an answer or a token. */
function summarizeError(error: unknown): string {
  if (error instanceof ApiError) {
    return `${error.status} ${error.code}`;
  }
  if (error instanceof z.ZodError) {
    return error.issues.map(({ code, path }) => `${code} at ${path.join('.')}`).join(', ');
  }
  if (!(error instanceof Error)) {
    return `a thrown ${typeof error}`;
  }
  const ownClasses = [ConnectionError, UnexpectedResponseError, StorageError];
  if (ownClasses.some((errorClass) => error instanceof errorClass)) {
    return error.message;
  }
  return 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
}

async function readEntries({ storage }: PhoneServices) {
  return logSchema.parse(decodeEntry(await storage.getItem(LOG_KEY)));
}

/** A failure that repeats, as a sync does without a signal, is logged once an hour. */
async function appendEntry(services: PhoneServices, text: string): Promise<void> {
  const now = services.clock.getTime();
  const entries = await readEntries(services);
  const isRepeat = entries.some(
    (entry) => entry.text === text && differenceInHours(now, entry.loggedAt) === 0,
  );
  if (!isRepeat) {
    const newEntries = [...entries, { loggedAt: now.toISOString(), text }].slice(-MAX_ENTRY_COUNT);
    await services.storage.setItem(LOG_KEY, encodeEntry(newEntries));
  }
}

function getLogQueue({ storage }: PhoneServices): TaskQueue {
  const queue = queuesByStorage.get(storage) ?? createTaskQueue();
  queuesByStorage.set(storage, queue);
  return queue;
}

export function logError(services: PhoneServices, operation: string, error: unknown): void {
  const text = `${operation}: ${summarizeError(error)}`.slice(0, MAX_TEXT_LENGTH);
  const enqueue = getLogQueue(services);
  enqueue(() => appendEntry(services, text)).catch(noop);
}

/** Returns a rejection handler that logs the error and swallows it. */
export function createErrorLogger(services: PhoneServices, operation: string) {
  return (error: unknown) => void logError(services, operation, error);
}

export async function formatErrorLog(services: PhoneServices): Promise<string> {
  const enqueue = getLogQueue(services);
  const entries = await enqueue(() => readEntries(services));
  const lines = entries.map(({ loggedAt, text }) => `${loggedAt} ${text}`);
  return [`Crewdocket ${services.appVersion}, errors logged: ${lines.length}`, ...lines].join('\n');
}
