import { createAppointment } from '@/test/support/factories';
import { listDays, listAppointments } from '@/test/support/series';
import { createTimeOff } from '@/test/support/timeOff';

import { getButton, getField, submitForm } from './support/controls';
import { expect, test } from './support/fixtures';
import { createTeam, PLANNER_PATH } from './support/planner';

test('the List reassigns one person and keeps the others', async ({ server, openConsole }) => {
  const { manager, luca, sara } = await createTeam(server);
  await createAppointment(manager, [luca, manager]);
  const page = await openConsole(manager, `${PLANNER_PATH}?view=list`);

  await getField(page, 'Select Boiler service').click();
  await getButton(page, 'Reassign').click();
  await getField(page.getByRole('dialog'), 'To').selectOption('Sara Conti');
  await getButton(page.getByRole('dialog'), 'Reassign').click();

  await expect(page.getByText('1 appointment reassigned')).toBeVisible();
  const [{ assigneeIds }] = await listAppointments(manager);
  expect(assigneeIds).toEqual([sara.user.id, manager.user.id]);
});

test('a bulk move that is retried after a lost response moves once', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  await createAppointment(manager, [luca]);
  const page = await openConsole(manager, `${PLANNER_PATH}?view=list`);
  const loseResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/bulk-changes', loseResponse, { times: 1 });
  await getField(page, 'Select Boiler service').click();
  await getButton(page, 'Move').click();
  const submitButton = getButton(page.getByRole('dialog'), 'Move');

  await submitButton.click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(page.getByText('11 Mar 2027')).toBeVisible();
  await submitButton.click();

  await expect(page.getByText('Nothing was left to change')).toBeVisible();
  expect(await listDays(manager)).toEqual(['03-11']);
});

test('time off is prolonged from the board', async ({ server, openConsole }) => {
  const { manager, luca } = await createTeam(server);
  await createTimeOff(manager, luca);
  const page = await openConsole(manager, PLANNER_PATH);

  await getButton(page, 'Away').click();
  await submitForm(page, 'Save', { 'Last day': '2027-03-11' });

  await expect(page.getByText('Away 2 days')).toBeVisible();
});

test('time off is deleted from the board', async ({ server, openConsole }) => {
  const { manager, luca } = await createTeam(server);
  await createTimeOff(manager, luca);
  const page = await openConsole(manager, PLANNER_PATH);

  await getButton(page, 'Away').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText('Away 1 day')).toBeHidden();
});

test("a person's phone number stands beside Not seen", async ({ server, openConsole }) => {
  const { manager, luca } = await createTeam(server);
  const { id } = await createAppointment(manager, [luca]);
  const page = await openConsole(manager, `/console/team?view=people&open=${luca.user.id}`);

  await getButton(page, 'Edit details').click();
  await submitForm(page, 'Save details', { Phone: '07700 900123' });
  await expect(page.getByText('Details saved')).toBeVisible();
  await page.goto(`${PLANNER_PATH}?appointment=${id}`);

  await expect(page.getByRole('list', { name: 'Assignees' })).toContainText('07700 900123');
});
