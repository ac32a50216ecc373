import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { invitationsApi } from '@crewdocket/domain/api/invitations';

import { createApiClient } from '@/dev/demo/apiClient';

import { createCompany, generateCredentials } from './factories';

export function listMessagesTo(server, recipient) {
  return server.mailer.messages.filter(({ to }) => to === recipient);
}

export function readLastCode(server, recipient) {
  const { text } = listMessagesTo(server, recipient).at(-1);
  return text.match(/^\d{8}$/m)[0];
}

export function readLastLink(server, recipient) {
  const { text } = listMessagesTo(server, recipient).at(-1);
  return new URL(text.match(/^http.*$/m)[0]);
}

export function generatePassword() {
  return generateCredentials().password;
}

export function generateEmail() {
  return `${generateCredentials().username}@example.com`;
}

export function logIn(server, credentials) {
  return server.backend.request(authApi.login, { body: credentials });
}

/** Confirms the address with the code that was mailed at sign-up, unless that is done already. */
async function confirmManagerEmail(server, manager) {
  const { user } = await manager.request(authApi.getAccount, {});
  if (user.emailConfirmedAt === null) {
    const code = readLastCode(server, user.email);
    await manager.request(accountsApi.confirmEmail, { body: { code } });
  }
}

/** Like `createCompany`, with the manager's e-mail address confirmed. */
export async function createConfirmedManager(server, overrides = {}) {
  const manager = await createCompany(server, overrides);
  await confirmManagerEmail(server, manager);
  return manager;
}

export async function inviteManager(server, inviter, email = generateEmail()) {
  await confirmManagerEmail(server, inviter);
  const invitation = await inviter.request(invitationsApi.create, { body: { email } });
  return { ...invitation, code: readLastLink(server, email).searchParams.get('code') };
}

export async function acceptInvitation(server, { code }, credentials = generateCredentials()) {
  const client = await createApiClient(server.url, (backend) =>
    backend.request(invitationsApi.accept, { body: { code, ...credentials } }),
  );
  return Object.assign(client, { credentials });
}

export async function createSecondManager(server, inviter) {
  return acceptInvitation(server, await inviteManager(server, inviter));
}
