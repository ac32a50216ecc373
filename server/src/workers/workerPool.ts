import { Piscina } from 'piscina';

import { WORKERS_DIRECTORY_URL } from '../paths';

const IDLE_TIMEOUT_MS = 300_000;

export interface WorkerPool<Input, Output> {
  /** Rejects, and terminates the thread, if the job is not finished within `timeoutMs`. */
  runJob(input: Input): Promise<Output>;
  close(): Promise<void>;
}

/**
 * Runs the default export of `workers/<name>.js` in threads that start on demand and stop when
 * idle. Each name needs an entry point in scripts/build.ts.
 */
export function createWorkerPool<Input, Output>(
  name: string,
  { threadCount, timeoutMs }: { threadCount: number; timeoutMs: number },
): WorkerPool<Input, Output> {
  const pool = new Piscina<Input, Output>({
    filename: new URL(`${name}.js`, WORKERS_DIRECTORY_URL).href,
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
