import { activitiesApi } from '@crewdocket/domain/api/activities';
import { projectsApi } from '@crewdocket/domain/api/projects';

import { createAppointment, createCompany } from '@/test/support/factories';
import { buildSpan } from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';

import { getButton, getField, submitForm } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCard, PLANNER_PATH } from './support/planner';

test('Overdue lists an appointment that passes its end meanwhile', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  await createAppointment(manager, [manager], buildSpan('2027-03-09', '08:00', '09:00'));
  await createAppointment(manager, [manager], buildSpan('2027-03-10', '08:00', '09:05'));
  const page = await openConsole(manager, '/console/overdue');
  await expect(getButton(page, 'Open Boiler service')).toHaveCount(1);

  server.clock.setTime(getTestInstant({ minutes: 6 }));
  await page.clock.fastForward('01:00');

  await expect(page.getByText('2 overdue items')).toBeVisible();
  await expect(getButton(page, 'Open Boiler service')).toHaveCount(2);
});

test("a project's Activities tab adds an activity to it", async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const { id } = await manager.request(projectsApi.create, { body: { name: 'Refit' } });
  const page = await openConsole(manager, `/console/projects/${id}?tab=activities`);

  await getButton(page, 'New activity').click();
  await submitForm(page, 'Save activity', { Title: 'Order parts' });

  await expect(page.getByText('Activity saved')).toBeVisible();
  const { items } = await manager.request(activitiesApi.list, { query: { projectId: id } });
  expect(items).toMatchObject([{ title: 'Order parts' }]);
});

test('Duplicate leaves out an archived project', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const body = { name: 'Refit', archived: true };
  const project = await manager.request(projectsApi.create, { body });
  const { id } = await createAppointment(manager, [manager], { projectId: project.id });

  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${id}&mode=duplicate`);

  await expect(getField(page, 'Project')).toHaveValue('');
});

test('a link to a late appointment brings its card into view', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const span = buildSpan('2027-03-10', '22:00', '23:00');
  const { id } = await createAppointment(manager, [manager], span);

  const page = await openConsole(manager, `${PLANNER_PATH}?view=day&appointment=${id}`);

  await expect(getCard(page, 'Marta Reed')).toBeInViewport();
});
