import { projectsApi } from '@crewdocket/domain/api/projects';
import { usersApi } from '@crewdocket/domain/api/users';
import { LISTENER_APPLICATION_NAME } from '@crewdocket/server/hub/changeListener';

import { createSecondManager } from '@/test/support/accounts';
import { terminateConnections } from '@/test/support/databaseQueries';
import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { startTcpProxy } from '@/test/support/tcpProxy';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const NEW_NAME = 'Noor Haddad';

/** Waits for the refetch that follows the connect, so that it cannot deliver a later change. */
async function openLiveProjects(openConsole, manager, contextOptions = {}) {
  const page = await openConsole(manager, '/console/company', contextOptions);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await page.clock.runFor(1000);
  await page.getByRole('link', { name: 'Projects' }).click();
  await expect(page.getByText('No active projects')).toBeVisible();
  return page;
}

function createProject(manager) {
  return manager.request(projectsApi.create, { body: { name: 'Roof works' } });
}

for (const path of ['/console', '/console/planner', '/console/reports', '/console/team']) {
  test(`${path} shows new work without a reload`, async ({ server, openConsole }) => {
    const manager = await createCompany(server);
    const page = await openConsole(manager, path);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();

    const employee = await createEmployee(manager, { displayName: NEW_NAME });
    await submitReport(employee, await createAppointment(manager, [employee]));

    await expect(page.getByText(NEW_NAME).filter({ visible: true }).first()).toBeVisible();
  });
}

test('the console reports an outage and catches up after it', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(server.url).port });
  const baseURL = `http://127.0.0.1:${proxy.port}`;
  const page = await openLiveProjects(openConsole, manager, { baseURL });

  proxy.disconnect();
  await expect(page.getByText('No connection to the server.')).toBeVisible();
  await expectAccessible(page);
  await createProject(manager);
  proxy.restore();

  await expect(page.getByText('Roof works')).toBeVisible();
  await expect(page.getByText('No connection to the server.')).toBeHidden();
  await proxy.stop();
});

test('a change made while LISTEN is down still appears', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const page = await openLiveProjects(openConsole, manager);

  await terminateConnections(server.config.DATABASE_URL, LISTENER_APPLICATION_NAME);
  await createProject(manager);

  await expect(page.getByText('Roof works')).toBeVisible();
});

test('the console polls when WebSockets are blocked', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, 'about:blank');
  await page.routeWebSocket(/\/api\/hub/, (socket) => socket.close());
  await page.goto('/console/projects');
  await expect(page.getByText('No active projects')).toBeVisible();

  await createProject(manager);
  await page.clock.fastForward(10_000);

  await expect(page.getByText('Roof works')).toBeVisible();
  await expect(page.getByText('Not live')).toBeVisible();
});

test('a deactivated manager is signed out without acting', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const leaver = await createSecondManager(server, manager);
  const page = await openLiveProjects(openConsole, leaver);

  await manager.request(usersApi.deactivate, { params: { id: leaver.user.id } });

  await expect(page).toHaveTitle('Sign in · Crewdocket');
});
