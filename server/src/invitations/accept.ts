import { createApiError } from '@crewdocket/domain/errors';
import type { InvitationAcceptance } from '@crewdocket/domain/schemas/invitation';
import { eq } from 'drizzle-orm';

import { findOpenInvitation } from '../auth/lookups';
import { registerOnce } from '../auth/registration';
import { createUserIdentity, runAsUser } from '../auth/runAsUser';
import { computeSha256, hashPassword } from '../auth/secrets';
import { openSession, type IssuedSession } from '../auth/sessions';
import { assertUsernameAvailable } from '../auth/usernames';
import type { Dependencies } from '../context';
import { invitations } from '../db/schema/codes';
import { throttleFailures } from '../throttling/counters';
import { buildNetworkThrottle } from '../throttling/rules';
import { createUser } from '../users/queries';

const INVALID_INVITATION = {
  message: 'This invitation has expired, was revoked or was already used. Ask for a new one.',
};

export async function getInvitationByCode(
  dependencies: Dependencies,
  code: string,
  ipAddress: string,
) {
  const { database, getCurrentTime } = dependencies;
  const invitation = await throttleFailures(dependencies, [buildNetworkThrottle(ipAddress)], () =>
    findOpenInvitation(database, computeSha256(code), getCurrentTime()),
  );
  if (invitation === undefined) {
    throw createApiError('invalid_code', INVALID_INVITATION);
  }
  return invitation;
}

async function createInvitedManager(
  dependencies: Dependencies,
  input: InvitationAcceptance,
  ipAddress: string,
): Promise<IssuedSession> {
  const { code, username, password } = input;
  const { id, companyId, email } = await getInvitationByCode(dependencies, code, ipAddress);
  await assertUsernameAvailable(dependencies, username, ipAddress);
  const passwordHash = await hashPassword(password);

  return runAsUser(dependencies, createUserIdentity(companyId, input), async (context) => {
    const { tx, now } = context;
    const { rowCount } = await tx.delete(invitations).where(eq(invitations.id, id));
    if (rowCount === 0) {
      throw createApiError('invalid_code', INVALID_INVITATION);
    }
    await createUser(context, {
      username,
      passwordHash,
      role: 'manager',
      email,
      // Only the mail held the code, so using it proves the address.
      emailConfirmedAt: now.toISOString(),
      invitationCodeHash: computeSha256(code),
    });
    return openSession(dependencies, context, 'console');
  });
}

export function acceptInvitation(
  dependencies: Dependencies,
  input: InvitationAcceptance,
  ipAddress: string,
): Promise<IssuedSession> {
  return registerOnce(dependencies, {
    credentials: input,
    ipAddress,
    client: 'console',
    createAccount: () => createInvitedManager(dependencies, input, ipAddress),
    isRepeatFor: (login) => login.invitationCodeHash === computeSha256(input.code),
  });
}
