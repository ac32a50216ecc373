import { storageApi } from '@crewdocket/domain/api/storage';
import { Database } from '@crewdocket/server/db/database';
import { executeCommandLine } from '@crewdocket/server/operator/commandLine';

/** Runs the operator's command in this process, and returns its output. */
export async function manageCompanies(server, ...commandArguments) {
  const database = new Database(server.config.DATABASE_URL);
  try {
    return await executeCommandLine(database, commandArguments);
  } finally {
    await database.close();
  }
}

/** Also waits until the server has measured the company's latest writes. */
export async function getStorageUsage(manager) {
  return (await manager.request(storageApi.getUsage, {})).usage;
}

export async function setStorageQuota(server, manager, byteCount) {
  await manageCompanies(server, 'quota', manager.company.id, (byteCount / 1e9).toFixed(9));
  return getStorageUsage(manager);
}
