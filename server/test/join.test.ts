import { authApi } from '@crewdocket/domain/api/auth';
import { companyApi } from '@crewdocket/domain/api/company';
import { usersApi } from '@crewdocket/domain/api/users';
import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createCompany,
  createPendingEmployee,
  generateCredentials,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

function joinCompany(companyCode, credentials = generateCredentials()) {
  return server.backend.request(authApi.join, { body: { companyCode, ...credentials } });
}

test('the code is read ignoring case, spaces and hyphens', async () => {
  const { company } = await createCompany(server);
  const typedCode = ` ${company.joinCode.slice(0, 4)} - ${company.joinCode.slice(4)}`.toLowerCase();

  const { user } = await joinCompany(typedCode);

  expect(user).toMatchObject({ companyId: company.id, role: 'staff' });
});

test('a regenerated code is refused and creates no user', async () => {
  const manager = await createCompany(server);
  await manager.request(companyApi.regenerateJoinCode, {});

  await expect(joinCompany(manager.company.joinCode)).rejects.toMatchObject({
    status: 404,
    message: 'Code not valid',
  });

  const { items } = await manager.request(usersApi.list, { query: {} });
  expect(items).toHaveLength(1);
});

test('a taken username is not revealed without a valid code', async () => {
  const { credentials } = await createCompany(server);

  expect(await getOutcome(joinCompany('AAAAAAAA', credentials))).toBe('invalid_join_code');
});

test('usernames are unique across companies, ignoring case', async () => {
  const { credentials } = await createCompany(server);
  const { company } = await createCompany(server);
  const username = credentials.username.toUpperCase();

  const join = joinCompany(company.joinCode, { ...credentials, username });

  expect(await getOutcome(join)).toBe('username_taken');
});

test("a colleague's username with another password is refused", async () => {
  const manager = await createCompany(server);
  const { username } = (await createPendingEmployee(manager)).credentials;

  const join = joinCompany(manager.company.joinCode, { ...generateCredentials(), username });

  expect(await getOutcome(join)).toBe('username_taken');
});

test('parallel repeats of one join all sign in to one account', async () => {
  const { company } = await createCompany(server);
  const credentials = generateCredentials();

  const grants = await Promise.all(range(3).map(() => joinCompany(company.joinCode, credentials)));

  expect(uniq(grants.map(({ user }) => user.id))).toHaveLength(1);
});

test('a phone does not receive the join code', async () => {
  const { company } = await createCompany(server);

  const grant = await joinCompany(company.joinCode);

  expect(grant.company).not.toHaveProperty('joinCode');
});
