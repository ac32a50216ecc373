import { invitationsApi } from '@crewdocket/domain/api/invitations';
import { usersApi } from '@crewdocket/domain/api/users';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { acceptInvitation, createSecondManager, inviteManager } from '@/test/support/accounts';
import { createCompany } from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const manager = await createCompany(server);

test('accepting creates a manager with a confirmed address', async () => {
  const invitation = await inviteManager(server, manager);

  const { user } = await acceptInvitation(server, invitation);

  expect(user).toMatchObject({
    companyId: manager.company.id,
    role: 'manager',
    email: invitation.email,
    emailConfirmedAt: expect.any(String),
  });
});

test('parallel acceptances create one manager', async () => {
  const invitation = await inviteManager(server, manager);

  const outcomes = await countOutcomes(range(3).map(() => acceptInvitation(server, invitation)));

  expect(outcomes).toEqual({ ok: 1, invalid_code: 2 });
});

test('a taken username leaves the invitation usable', async () => {
  const invitation = await inviteManager(server, manager);

  const firstAttempt = acceptInvitation(server, invitation, manager.credentials);

  expect(await getOutcome(firstAttempt)).toBe('username_taken');
  expect(await getOutcome(acceptInvitation(server, invitation))).toBe('ok');
});

test.each([
  [6, 'ok'],
  [8, 'invalid_code'],
])('accepting after %i days results in %s', async (days, expected) => {
  const invitation = await inviteManager(server, manager);

  server.clock.setTime(getTestInstant({ days }));

  expect(await getOutcome(acceptInvitation(server, invitation))).toBe(expected);
});

test('a revoked invitation cannot be accepted', async () => {
  const invitation = await inviteManager(server, manager);

  await manager.request(invitationsApi.revoke, { params: { id: invitation.id } });

  expect(await getOutcome(acceptInvitation(server, invitation))).toBe('invalid_code');
});

test('inviting an address again replaces its invitation', async () => {
  const invitation = await inviteManager(server, manager);

  await inviteManager(server, manager, invitation.email.toUpperCase());

  expect(await getOutcome(acceptInvitation(server, invitation))).toBe('invalid_code');
});

test('deactivating a manager revokes their invitations', async () => {
  const leaver = await createSecondManager(server, manager);
  const invitation = await inviteManager(server, leaver);

  await manager.request(usersApi.deactivate, { params: { id: leaver.user.id } });

  expect(await getOutcome(acceptInvitation(server, invitation))).toBe('invalid_code');
});
