import { projectsApi } from '@crewdocket/domain/api/projects';

import { createCompany } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { getButton, openMenuPage } from './support/controls';
import { expect, test } from './support/fixtures';

async function openProjectFormWithText(server, openConsole) {
  const page = await openConsole(await createCompany(server), '/console/projects');
  await page.getByRole('button', { name: 'New project' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Roof works');
  return page;
}

test('a signed-out visitor is sent to the sign-in page', async ({ openConsole }) => {
  const page = await openConsole(null, '/');

  await expect(page).toHaveTitle('Sign in · Crewdocket');
  await expectAccessible(page);
});

test('the menu and Back change the page without a page load', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server), '/console/projects?filter=archived');
  const pageLoads = [];
  page.on('load', () => pageLoads.push(page.url()));

  await openMenuPage(page, 'Clients');
  await expect(page.getByText('No clients yet')).toBeVisible();
  await openMenuPage(page, 'Projects');
  await expect(page.getByText('No active projects')).toBeVisible();
  await page.goBack();
  await page.goBack();

  await expect(page.getByText('No archived projects')).toBeVisible();
  expect(pageLoads).toEqual([]);
});

test('Tab continues in the page that the menu opened', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server), '/console/projects');
  await expect(page.getByText('No active projects')).toBeVisible();

  await page.getByRole('link', { name: 'Clients' }).press('Enter');
  await expect(page.getByText('No clients yet')).toBeVisible();
  await page.keyboard.press('Tab');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Enter submits a form', async ({ server, openConsole }) => {
  const page = await openProjectFormWithText(server, openConsole);

  await page.keyboard.press('Enter');

  await expect(page.getByText('Project saved')).toBeVisible();
});

test('Escape asks before discarding a form', async ({ server, openConsole }) => {
  const page = await openProjectFormWithText(server, openConsole);

  await page.keyboard.press('Escape');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('region', { name: 'New project' })).toBeHidden();
});

test('the menu asks before leaving an unsaved form', async ({ server, openConsole }) => {
  const page = await openProjectFormWithText(server, openConsole);

  await page.getByRole('link', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Roof works');
});

test('Discard resets a form that stays on screen', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server), '/console/company');
  await page.getByLabel('Sector').fill('Roofing');

  await openMenuPage(page, 'Company');
  await getButton(page, 'Discard').click();

  await expect(page.getByLabel('Sector')).toHaveValue('Heating');
});

test('typed text survives Back and Forward', async ({ server, openConsole }) => {
  const page = await openProjectFormWithText(server, openConsole);

  await page.goBack();
  await expect(page.getByRole('region', { name: 'New project' })).toBeHidden();
  await page.goForward();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Roof works');
});

test('search text with URL syntax survives a reload', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  await manager.request(projectsApi.create, { body: { name: 'Roof works' } });
  const page = await openConsole(manager, '/console/projects');
  await expect(page.getByText('Roof works')).toBeVisible();

  await page.getByRole('searchbox').fill('50% & a+b #1 %20');
  await expect(page.getByText('Roof works')).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('50% & a+b #1 %20');
});

test('a page whose script is gone offers a reload', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server), '/console');
  await page.route('**/managerPages-*.js', (route) => route.fulfill({ status: 404 }));
  await openMenuPage(page, 'Hours');

  await expect(page.getByText('This page could not be shown')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Reload').click();

  await expect(page.getByText('No hours in this period')).toBeVisible();
});

test('a failure outside the signed-in pages offers a reload', async ({ server, createPage }) => {
  const page = await createPage({ baseURL: server.url });
  await page.route('**/ConsoleSignInScreen-*.js', (route) => route.fulfill({ status: 404 }));
  await page.goto('/console/sign-in');

  await expect(page).toHaveTitle('Something went wrong · Crewdocket');
  await page.unrouteAll();
  await getButton(page, 'Reload').click();

  await expect(page).toHaveTitle('Sign in · Crewdocket');
});

test('malformed URL parameters are ignored', async ({ server, openConsole }) => {
  const url = '/console/hours?userId=x&entry=y&from=2027-04-01&to=2027-03-01';

  const page = await openConsole(await createCompany(server), url);

  await expect(page.getByText('No hours in this period')).toBeVisible();
  await expect(page.getByLabel('Dates')).toHaveValue('thisWeek');
});

test('a narrow window opens the menu as a drawer', async ({ server, openConsole }) => {
  const viewport = { width: 390, height: 844 };
  const page = await openConsole(await createCompany(server), '/console', { viewport });

  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('link', { name: 'Projects' }).click();

  await expect(page).toHaveURL(/\/console\/projects$/);
});

test('signing out lasts across a reload', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server));

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveTitle('Sign in · Crewdocket');
  await page.goto('/console');

  await expect(page).toHaveTitle('Sign in · Crewdocket');
});
