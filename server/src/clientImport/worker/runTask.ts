import { ApiError } from '@crewdocket/domain/errors';

import { parseClientFile, type ClientFile, type ParsedClientFile } from './parseClientFile';

export type TaskResult = ParsedClientFile | { errorMessage: string };

/** @public Piscina calls it. A thrown ApiError would lose its class between threads. */
export default async function runTask(file: ClientFile): Promise<TaskResult> {
  try {
    return await parseClientFile(file);
  } catch (error) {
    if (error instanceof ApiError) {
      return { errorMessage: error.message };
    }
    throw error;
  }
}
