import { createFieldError } from '@crewdocket/domain/errors';

import type { Dependencies } from '../context';
import { findLoginByUsername } from './lookups';
import { throttleFailures } from '../throttling/counters';
import { buildNetworkThrottle } from '../throttling/rules';

/** A taken `username` counts as a failed attempt, which limits probing for accounts. */
export async function assertUsernameAvailable(
  dependencies: Dependencies,
  username: string,
  ipAddress: string,
): Promise<void> {
  const isAvailable = await throttleFailures(
    dependencies,
    [buildNetworkThrottle(ipAddress)],
    async () => (await findLoginByUsername(dependencies.database, username)) === undefined,
  );
  if (!isAvailable) {
    throw createFieldError('username_taken', 'username');
  }
}
