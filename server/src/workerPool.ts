import { Piscina } from 'piscina';

/** The module that a thread loads, and the Node options that it needs. */
export interface WorkerEntry {
  url: URL;
  execArgv?: string[];
}

export type WorkerEntries = Record<'clientImport' | 'pdf', WorkerEntry>;

interface PoolOptions {
  threadCount: number;
  timeoutMs: number;
  /** An idle thread holds its memory until this ends it. A new one starts in about 0.3 s. */
  idleTimeoutMs: number;
  /** The space for new objects. Less saves memory and makes garbage collection more frequent. */
  youngHeapMegabytes: number;
}

export interface WorkerPool<Input, Output> {
  /** Rejects, and terminates the thread, if the job is not finished within `timeoutMs`. */
  runJob(input: Input): Promise<Output>;
  close(): Promise<void>;
}

/** Runs the default export of the module at `url` in threads that start on demand. */
export function createWorkerPool<Input, Output>(
  { url, execArgv }: WorkerEntry,
  { threadCount, timeoutMs, idleTimeoutMs, youngHeapMegabytes }: PoolOptions,
): WorkerPool<Input, Output> {
  const pool = new Piscina<Input, Output>({
    filename: url.href,
    execArgv,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: youngHeapMegabytes },
  });
  // Emitted when a thread fails between jobs. An unhandled 'error' event ends the process.
  pool.on('error', (error: Error) => process.emitWarning(error));

  return {
    runJob: (input) => pool.run(input, { signal: AbortSignal.timeout(timeoutMs) }),
    close: () => pool.destroy(),
  };
}
