import { createAppointment, createAssignedAppointment } from '@/test/support/factories';
import { requestReturnVisit } from '@/test/support/phoneAppointments';
import { formatSpan, listAppointments } from '@/test/support/series';
import { createTimeOff } from '@/test/support/timeOff';
import { bookWorkRequest, createWorkRequest, listOpenRequests } from '@/test/support/workRequests';

import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { addAssignee, createTeam, getCard, PLANNER_PATH, saveAppointment } from './support/planner';

function getRequestCard(page, title = 'Replace fan') {
  return page.getByRole('group', { name: 'To schedule' }).getByRole('button', { name: title });
}

test('a new request is dragged onto a quarter hour, and Undo returns it', async ({
  server,
  openConsole,
}) => {
  const { manager } = await createTeam(server);
  const page = await openConsole(manager, `${PLANNER_PATH}?view=day`);
  await getButton(page, 'To schedule').click();
  await getButton(page, 'New request').click();
  await getField(page, 'Title').fill('Replace fan');
  await getField(page, 'Length').selectOption('1 h 30');
  await getButton(page, 'Save request').click();
  await expect(getRequestCard(page)).toBeVisible();
  await expectAccessible(page);

  const slot = getButton(page, 'Book Sara Conti at 14:00');
  const targetPosition = { x: (await slot.boundingBox()).width * 0.4, y: 20 };
  await getRequestCard(page).dragTo(slot, { targetPosition });

  await expect(getCard(page, 'Sara Conti', 'Replace fan')).toBeVisible();
  expect((await listAppointments(manager)).map(formatSpan)).toEqual(['03-10 14:15-15:45']);

  await getButton(page, 'Undo').click();

  await expect(getCard(page, 'Sara Conti', 'Replace fan')).toBeHidden();
  await expect(getRequestCard(page)).toBeVisible();
});

test('a return visit is booked from the dashboard, and links to the first visit', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  const first = await createAppointment(manager, [luca]);
  const page = await openConsole(manager);
  await expect(page.getByText('Nothing needs your attention.')).toBeVisible();

  await requestReturnVisit(luca, first);
  await expect(
    page.getByText('Boiler service for Hotel Marina needs a return visit.'),
  ).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Schedule').press('Enter');
  await getButton(page, 'Book').press('Enter');
  await addAssignee(page, 'Sara Conti');
  await saveAppointment(page);
  await getCard(page, 'Sara Conti').click();

  await expect(page.getByText('New fan needed')).toBeVisible();
  await page.getByRole('link', { name: /Wed.* 10.*10:00/ }).click();
  await expect(page).toHaveURL(new RegExp(`appointment=${first.id}`));
});

test('a manager is told when a colleague has booked the request first', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  const request = await createWorkRequest(manager);
  const page = await openConsole(manager, `${PLANNER_PATH}?request=${request.id}&mode=book`);
  await addAssignee(page, 'Sara Conti');

  await bookWorkRequest(manager, request, [luca]);
  await getButton(page, 'Save appointment').click();

  await expect(page.getByRole('alert')).toContainText('This request has already been booked.');
});

test('the cover panel sends an appointment that nobody can take to To schedule', async ({
  server,
  openConsole,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const timeOff = await createTimeOff(manager, employee);
  const page = await openConsole(manager, `${PLANNER_PATH}?cover=${timeOff.id}`);

  await getButton(page, 'Apply 1 change').click();

  await expect(getRequestCard(page, 'Boiler service')).toBeVisible();
  expect(await listOpenRequests(manager)).toMatchObject([{ reason: 'postponed' }]);
});
