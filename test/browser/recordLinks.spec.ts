import { clientsApi } from '@crewdocket/domain/api/clients';
import { projectsApi } from '@crewdocket/domain/api/projects';

import {
  createAppointment,
  createAssignedAppointment,
  submitReport,
} from '@/test/support/factories';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a report, its job, client and project lead to each other', async ({
  server,
  openConsole,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const client = await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const body = { name: 'New dairy', client: client.name, clientId: client.id };
  const project = await manager.request(projectsApi.create, { body });
  const fields = { clientName: '', projectId: project.id };
  const report = await submitReport(employee, await createAppointment(manager, [employee], fields));
  const page = await openConsole(manager, `/console/reports?report=${report.id}`);
  const followLink = (name) => page.getByRole('main').getByRole('link', { name }).click();

  await followLink(/2027/);
  await expect(getButton(page, 'Open report 1')).toBeVisible();
  await followLink('Oak Farm');
  await expect(page).toHaveURL(new RegExp(`clients/${client.id}`));
  await followLink('New dairy');

  await expect(page).toHaveURL(new RegExp(`projects/${project.id}`));
});
