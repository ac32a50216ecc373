import type { WorkerEntries, WorkerEntry } from '@crewdocket/server/workerPool';

function createSourceEntry(sourcePath: string): WorkerEntry {
  const url = new URL(`../../server/src/${sourcePath}`, import.meta.url);
  return { url, execArgv: ['--import', 'tsx'] };
}

/** For a server that runs from its TypeScript source instead of the release bundle. */
export const SOURCE_WORKERS: WorkerEntries = {
  clientImport: createSourceEntry('clientImport/worker/runTask.ts'),
  pdf: createSourceEntry('pdf/worker/renderPdf.ts'),
};
