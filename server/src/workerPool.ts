import { Piscina } from 'piscina';

/** An idle thread holds 50 MB or more, and takes about 0.3 s to start again. */
const IDLE_TIMEOUT_MS = 60_000;

/** The module that a thread loads, and the Node options that it needs. */
export interface WorkerEntry {
  url: URL;
  execArgv?: string[];
}

export type WorkerEntries = Record<'clientImport' | 'pdf', WorkerEntry>;

export interface WorkerPool<Input, Output> {
  /** Rejects, and terminates the thread, if the job is not finished within `timeoutMs`. */
  runJob(input: Input): Promise<Output>;
  close(): Promise<void>;
}

/** Runs the default export of the module at `url` in threads that start on demand. */
export function createWorkerPool<Input, Output>(
  { url, execArgv }: WorkerEntry,
  { threadCount, timeoutMs }: { threadCount: number; timeoutMs: number },
): WorkerPool<Input, Output> {
  const pool = new Piscina<Input, Output>({
    filename: url.href,
    execArgv,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 16 },
  });
  // Emitted when a thread fails between jobs. An unhandled 'error' event ends the process.
  pool.on('error', (error: Error) => process.emitWarning(error));

  return {
    runJob: (input) => pool.run(input, { signal: AbortSignal.timeout(timeoutMs) }),
    close: () => pool.destroy(),
  };
}
