import {
  createConfirmedManager,
  generateEmail,
  generatePassword,
  inviteManager,
  listMessagesTo,
  readLastCode,
  readLastLink,
} from '@/test/support/accounts';
import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany, generateCredentials } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { submitForm } from './support/controls';
import { expect, test } from './support/fixtures';

test('signing in opens the requested page, and the browser logs no error', async ({
  server,
  createPage,
}) => {
  const { credentials } = await createCompany(server);
  const page = await createPage({ baseURL: server.url });
  await page.goto('/console/team?view=people');

  await submitForm(page, 'Sign in', {
    Username: credentials.username,
    Password: credentials.password,
  });

  await expect(page.getByRole('table', { name: 'People' })).toBeVisible();
  const messages = await page.consoleMessages();
  expect(messages.filter((message) => message.type() === 'error').map(String)).toEqual([]);
});

test('a new manager signs up, corrects their address and confirms it', async ({
  server,
  openConsole,
}) => {
  const { username, password } = generateCredentials();
  const email = generateEmail();
  const page = await openConsole(null, '/console/sign-up');
  await expect(page.getByLabel('Time zone')).toBeVisible();
  await expectAccessible(page);

  await submitForm(page, 'Create company', {
    'Company name': 'Birch Lifts',
    Sector: 'Lifts',
    'E-mail': generateEmail(),
    Username: username,
    Password: password,
  });
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await page.getByRole('button', { name: 'Change address' }).click();
  await submitForm(page, 'Save and send code', { 'E-mail': email, 'Your password': password });
  await expect(page.getByText(`Code sent to ${email}`)).toBeVisible();
  await expectAccessible(page);
  await submitForm(page, 'Confirm address', {
    'Code from the e-mail': readLastCode(server, email),
  });

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});

test('a manager resets a forgotten password with a mailed code', async ({
  server,
  openConsole,
}) => {
  const { username, email } = (await createConfirmedManager(server)).user;
  const password = generatePassword();
  const page = await openConsole(null);

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await submitForm(page, 'Send me a code', { 'Username or e-mail address': email });
  await expect.poll(() => listMessagesTo(server, email)).toHaveLength(2);
  await expectAccessible(page);
  await submitForm(page, 'Set new password', {
    Code: readLastCode(server, email),
    'New password': password,
  });
  await submitForm(page, 'Sign in', { Username: username, Password: password });

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('an invited manager creates an account, even where a colleague is signed in', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const { email } = await inviteManager(server, manager);
  const { username, password } = generateCredentials();
  const page = await openConsole(manager, readLastLink(server, email).href);
  await expect(page.getByText('Alder Heating')).toBeVisible();
  await expectAccessible(page);

  await submitForm(page, 'Accept invitation', {
    'Your name': 'Nina Holt',
    Username: username,
    Password: password,
  });

  await expect(page.getByRole('navigation').getByText('Nina Holt')).toBeVisible();
});

test("signing out after an invitation also signs out the colleague's open tab", async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const { email } = await inviteManager(server, manager);
  const { username, password } = generateCredentials();
  const colleaguePage = await openConsole(manager, '/console/account');
  await expect(colleaguePage.getByText('Manager of Alder Heating')).toBeVisible();
  const page = await colleaguePage.context().newPage();
  await page.goto(readLastLink(server, email).href);
  await submitForm(page, 'Accept invitation', { Username: username, Password: password });

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(colleaguePage).toHaveTitle('Sign in · Crewdocket');
});

test('a tab reloads when another manager has signed in to the same browser', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole(await createCompany(server), '/console/account');
  await expect(page.getByText('Manager of Alder Heating')).toBeVisible();
  const { credentials } = await createCompany(server, { name: 'Birch Lifts' });
  await page.request.post('/api/auth/login', { data: { ...credentials, client: 'console' } });

  server.clock.setTime(getTestInstant({ minutes: 20 }));
  await page.getByRole('link', { name: 'Licences' }).click();

  await expect(page.getByRole('navigation').getByText('Birch Lifts')).toBeVisible();
});

test('signing in opens the requested page after a session was revoked', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const { username, password } = manager.credentials;
  const page = await openConsole(manager, '/console/account');
  await expect(page.getByText('Manager of Alder Heating')).toBeVisible();
  await page.goto('about:blank');
  await queryDatabase(server.config.DATABASE_URL, 'delete from sessions where user_id = $1', [
    manager.user.id,
  ]);

  await page.goto('/console/hours');
  await submitForm(page, 'Sign in', { Username: username, Password: password });

  await expect(page).toHaveTitle('Hours · Crewdocket');
});
