import { createAppointment, submitReport } from '@/test/support/factories';
import {
  buildSpan,
  createSeries,
  editFollowing,
  formatSpan,
  listDays,
  listAppointments,
} from '@/test/support/series';
import { changeStatus, editItem } from '@/test/support/workItems';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createTeam,
  fetchAppointment,
  getCard,
  PLANNER_PATH,
  saveAppointment,
} from './support/planner';

/** Luca has an appointment on Wednesday 10 March from 10:00 to 11:00. */
async function openPlanner(server, openConsole, { isEditing = false } = {}) {
  const { manager, luca } = await createTeam(server);
  const appointment = await createAppointment(manager, [luca]);
  const queryString = isEditing ? `?appointment=${appointment.id}&mode=edit` : '';
  const page = await openConsole(manager, PLANNER_PATH + queryString);
  const fetchSpan = async () => formatSpan(await fetchAppointment(manager, appointment));
  return { page, manager, luca, appointment, fetchSpan };
}

function dragCard(page, day) {
  return getCard(page, 'Luca Bell').dragTo(getButton(page, `Book Luca Bell on ${day} March`));
}

test("one manager's new day and another's new time both hold", async ({ server, openConsole }) => {
  const { page, manager, appointment, fetchSpan } = await openPlanner(server, openConsole, {
    isEditing: true,
  });
  await getField(page, 'Start time').fill('14:00');
  await editItem(manager, appointment, buildSpan('2027-03-11', '10:00', '11:00'));

  await getButton(page, 'Save appointment').click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await saveAppointment(page);

  expect(await fetchSpan()).toBe('03-11 14:00-15:00');
});

test('dragging a card whose form is open blames nobody', async ({ server, openConsole }) => {
  const { page, fetchSpan } = await openPlanner(server, openConsole, { isEditing: true });
  await getField(page, 'End time').fill('12:00');

  await dragCard(page, 'Friday 12');
  await expect(getField(page, 'Start date')).toHaveValue('2027-03-12');
  await saveAppointment(page);

  expect(await fetchSpan()).toBe('03-12 10:00-12:00');
});

test("two drags on a slow link do not overwrite a colleague's edit", async ({
  server,
  openConsole,
}) => {
  const { page, manager, appointment, fetchSpan } = await openPlanner(server, openConsole);
  const heldRoutes = [];
  await page.route('**/api/bulk-changes', (route) => heldRoutes.push(route));
  await dragCard(page, 'Thursday 11');
  await dragCard(page, 'Friday 12');
  await editItem(manager, appointment, buildSpan('2027-03-10', '15:00', '16:00'));

  await heldRoutes[0].continue();

  await expect(page.getByText('Not moved: someone else')).toBeVisible();
  await expect(getCard(page, 'Luca Bell', 'Wed 10 Mar, 15:00')).toBeVisible();
  expect([heldRoutes.length, await fetchSpan()]).toEqual([1, '03-10 15:00-16:00']);
});

test('Undo lapses once the appointment is done', async ({ server, openConsole }) => {
  const { page, luca, appointment, fetchSpan } = await openPlanner(server, openConsole);
  await dragCard(page, 'Friday 12');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await submitReport(luca, appointment);
  await changeStatus(luca, appointment, 'done');

  await page.keyboard.press('Control+z');

  await expect(page.getByText('Not undone: 1 appointment changed in the meantime.')).toBeVisible();
  expect(await fetchSpan()).toBe('03-12 10:00-11:00');
});

test('a drag onto Next week warns of a clash there', async ({ server, openConsole }) => {
  const { page, manager, luca } = await openPlanner(server, openConsole);
  await createAppointment(manager, [luca], buildSpan('2027-03-17', '10:30', '12:00'));

  await getCard(page, 'Luca Bell').hover();
  await page.mouse.down();
  await getButton(page, 'Book Luca Bell on Friday 12 March').hover();
  await page.getByText('Next week').hover();

  await expect(page.getByText(/Move to .* It clashes with other work/)).toBeVisible();
});

test("a finger drags a card's edge in the Day view", async ({ server, openConsole }) => {
  const { manager, luca } = await createTeam(server);
  await createAppointment(manager, [luca]);
  const page = await openConsole(manager, `${PLANNER_PATH}?view=day`, { hasTouch: true });
  const { x, y, width } = await getCard(page, 'Luca Bell').boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + offset, y: y + 20 })),
    });

  await sendTouch('touchStart', width - 5);
  await expect(page.getByText('Move to Luca Bell')).toBeVisible();
  await sendTouch('touchMove', width * 2);
  await sendTouch('touchEnd');

  await expect(page.getByText('Moved to Luca Bell, Wed 10 Mar, 10:00 – 12:00')).toBeVisible();
});

test('an edit of the following survives a reload, and counts the own changes', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  await createSeries(manager, [luca]);
  const [, second, third] = await listAppointments(manager);
  await editItem(manager, third, buildSpan('2027-04-05', '11:00', '12:00'));
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${second.id}&mode=edit`);
  const followingScope = page.getByRole('radio', { name: 'This and the following visits' });
  await expect(getCard(page, 'Luca Bell', 'Mon 29 Mar')).toBeInViewport();
  await followingScope.click();
  await getField(page, 'Start time').fill('08:00');

  await page.reload();
  await expect(followingScope).toBeChecked();
  await getButton(page, 'Save appointment').click();
  await expect(page.getByRole('dialog')).toContainText('1 later visit was changed separately');
  await getButton(page, 'Keep those changes').click();

  await expect(page.getByText('Visits saved')).toBeVisible();
  expect((await listAppointments(manager)).slice(1).map(formatSpan)).toEqual([
    '03-29 08:00-09:00',
    '04-05 11:00-12:00',
    '04-12 08:00-09:00',
  ]);
});

/** Edits the second of Luca's four weekly appointments, while a colleague ends them on 5 April. */
async function editShortenedSeries(server, openConsole) {
  const { manager, luca } = await createTeam(server);
  await createSeries(manager, [luca]);
  const [first, second] = await listAppointments(manager);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${second.id}&mode=edit`);
  await page.getByRole('radio', { name: 'This and the following visits' }).click();
  await editFollowing(manager, first, { repeat: { unit: 'week', interval: 1, count: 3 } });
  return { page, manager };
}

test("a colleague's new end of a series is quoted before it is replaced", async ({
  server,
  openConsole,
}) => {
  const { page } = await editShortenedSeries(server, openConsole);
  await getField(page, 'Last date').fill('2027-04-30');

  await getButton(page, 'Save appointment').click();

  await expect(page.getByRole('alert')).toContainText('theirs in Series ends: “5 Apr 2027”');
});

test("one manager's new end and another's new weekday both hold", async ({
  server,
  openConsole,
}) => {
  const { page, manager } = await editShortenedSeries(server, openConsole);
  await page.getByRole('checkbox', { name: 'Friday' }).click();

  await getButton(page, 'Save appointment').click();
  await expect(getField(page, 'Last date')).toHaveValue('2027-04-05');
  await saveAppointment(page);

  expect(await listDays(manager)).toEqual(['03-22', '03-29', '04-02', '04-05']);
});

test('the form warns of a series that overlaps itself', async ({ server, openConsole }) => {
  const { page } = await openPlanner(server, openConsole, { isEditing: true });

  await getField(page, 'End date').fill('2027-03-11');
  await getField(page, 'Repeat').selectOption('Daily');

  await expect(page.getByText('10 visits of this series overlap, from Wed 10 Mar.')).toBeVisible();
});

test("a later visit's clash is in view while the time is edited", async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  const { appointment } = await createSeries(manager, [luca]);
  await createAppointment(manager, [luca], buildSpan('2027-04-05', '08:00', '09:00'));
  const page = await openConsole(
    manager,
    `${PLANNER_PATH}?appointment=${appointment.id}&mode=edit`,
  );
  await page.getByRole('radio', { name: 'This and the following visits' }).click();

  await getField(page, 'Start time').fill('08:00');

  await expect(page.getByText('This series has clashes.')).toBeInViewport();
});

test('the Cancel dialog says when the work is finished meanwhile', async ({
  server,
  openConsole,
}) => {
  const { page, luca, appointment } = await openPlanner(server, openConsole);
  await getCard(page, 'Luca Bell').click();
  await getButton(page, 'Cancel appointment').click();

  await submitReport(luca, appointment);
  await changeStatus(luca, appointment, 'done');

  await expect(page.getByRole('dialog')).toContainText('has just been marked done');
});
