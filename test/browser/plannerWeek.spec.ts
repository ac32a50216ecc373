import { clientsApi } from '@crewdocket/domain/api/clients';
import { seriesApi } from '@crewdocket/domain/api/series';
import { range } from 'es-toolkit';

import { createActivity, createAppointment, createEmployee } from '@/test/support/factories';
import { buildSpan, listDays, listAppointments } from '@/test/support/series';
import { createTimeOff } from '@/test/support/timeOff';

import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { createTeam, getCard, PLANNER_PATH } from './support/planner';

/** Counts the clicks that the page receives. Choosing from a select takes two. */
async function startClickCount(page) {
  await page.evaluate(() => {
    window.clickCount = 0;
    addEventListener('click', () => (window.clickCount += 1), true);
    addEventListener(
      'change',
      ({ target }) => (window.clickCount += target.matches('select') ? 2 : 0),
      true,
    );
  });
  return () => page.evaluate(() => window.clickCount);
}

function bookHours(manager, employee, date, hours) {
  return Promise.all(
    hours.map((hour) =>
      createAppointment(manager, [employee], buildSpan(date, `${hour}:00`, `${hour}:45`)),
    ),
  );
}

test('a three-day contract with no end takes nine clicks', async ({ server, openConsole }) => {
  const { manager } = await createTeam(server);
  await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const page = await openConsole(manager, `${PLANNER_PATH}?date=2027-03-15`);
  const getClickCount = await startClickCount(page);

  await getButton(page, 'Book Luca Bell on Monday 15 March').click();
  await getField(page, 'Title').fill('Office clean');
  await getField(page, 'Client').click();
  await getField(page, 'Client').fill('oak');
  await page.getByRole('option', { name: 'Oak Farm' }).click();
  await getField(page, 'Repeat').selectOption('Weekly');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('radio', { name: 'No end' }).click();
  await expect(
    page.getByText('Every week on Monday, Wednesday and Friday, with no end.'),
  ).toBeVisible();
  await getButton(page, 'Save appointment').click();

  await expect(getCard(page, 'Luca Bell', 'Office clean')).toHaveCount(3);
  expect(await getClickCount()).toBe(9);
  const [{ id }] = await listAppointments(manager, { limit: 1 });
  const summary = await manager.request(seriesApi.getSummary, { params: { id } });
  expect(summary).toMatchObject({
    repeat: { endless: true },
    lastStartsAt: '2028-04-10T07:00:00.000Z',
  });
});

test('a sick day with five appointments is covered in five clicks', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  await bookHours(manager, luca, '2027-03-10', range(10, 15));
  const page = await openConsole(manager, PLANNER_PATH);
  const getClickCount = await startClickCount(page);

  await getButton(page, 'Time off').click();
  await getField(page, 'Who is away').selectOption('Luca Bell');
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'Luca Bell', 'Planned, Away')).toHaveCount(5);
  await expect(getButton(page, 'Apply 5 changes')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Apply 5 changes').click();

  await expect(getCard(page, 'Sara Conti')).toHaveCount(5);
  expect(await getClickCount()).toBe(5);
});

test("a closed day's 48 visits are cancelled in five clicks", async ({ server, openConsole }) => {
  const { manager, luca } = await createTeam(server);
  await bookHours(
    manager,
    luca,
    '2027-03-12',
    range(48).map((index) => 10 + (index % 8)),
  );
  const page = await openConsole(manager, PLANNER_PATH);
  const getClickCount = await startClickCount(page);

  await getButton(page, 'Time off').click();
  await page.getByRole('radio', { name: 'We are closed' }).click();
  await getField(page, 'First day').click({ position: { x: 5, y: 5 } });
  await getField(page, 'First day').fill('2027-03-12');
  await getButton(page, 'Save').click();
  await getButton(page, 'Apply 48 changes').click();

  await expect(page.getByText('48 appointments cancelled')).toBeVisible();
  expect(await getClickCount()).toBe(5);
  expect(await listAppointments(manager, { status: 'cancelled' })).toHaveLength(48);
});

test('eight people with three appointments a day fit, and the week stays whole beside a panel', async ({
  server,
  openConsole,
}) => {
  const { manager, luca, sara } = await createTeam(server);
  const others = await Promise.all(
    range(6).map((index) => createEmployee(manager, { displayName: `Ana ${index}` })),
  );
  for (const hour of [10, 12, 14]) {
    await createAppointment(
      manager,
      [luca, sara, ...others],
      buildSpan('2027-03-14', `${hour}:00`, `${hour}:45`),
    );
  }
  const page = await openConsole(manager, PLANNER_PATH);
  const lastCard = getCard(page, 'Sara Conti').last();
  await expect(lastCard).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Unfold the menu').click();
  await getButton(page, 'New appointment').click();

  await expect(getField(page, 'Notes')).toBeInViewport();
  expect(await page.getByRole('grid').evaluate((grid) => grid.scrollWidth - grid.clientWidth)).toBe(
    0,
  );
});

test('the List shows what the board did, and moves many with Undo', async ({
  server,
  openConsole,
}) => {
  const { manager, luca, sara } = await createTeam(server);
  await bookHours(manager, luca, '2027-03-15', [10, 11]);
  await bookHours(manager, sara, '2027-03-16', [10]);
  await createActivity(manager, [luca], { dueAt: '2027-03-15T16:00:00Z' });
  const page = await openConsole(manager, `${PLANNER_PATH}?date=2027-03-20&search=luca`);

  await page.getByRole('radio', { name: 'List' }).click();
  await expect(getButton(page, 'Open Collect valves')).toBeVisible();
  await getField(page, 'Select all appointments').click();
  await getButton(page, 'Move').click();
  await getField(page, 'Days').fill('3');
  await getButton(page.getByRole('dialog'), 'Move').click();
  await expect(page.getByText('2 appointments moved')).toBeVisible();
  expect(await listDays(manager)).toEqual(['03-16', '03-18', '03-18']);

  await getButton(page, 'Undo').click();
  await expect.poll(() => listDays(manager)).toEqual(['03-15', '03-15', '03-16']);
});

test('the picker shows who is away, and a typed name is never dropped', async ({
  server,
  openConsole,
}) => {
  const { manager, luca, sara } = await createTeam(server);
  await createTimeOff(manager, sara);
  const page = await openConsole(
    manager,
    `${PLANNER_PATH}?appointment=new&personId=${luca.user.id}`,
  );
  await getField(page, 'Title').fill('Flue check');

  await getField(page, 'Assignees').fill('Sar');
  await expect(page.getByRole('option', { name: 'Sara Conti' })).toContainText('Away');
  await getButton(page, 'Save appointment').click();
  await expect(page.getByRole('alert')).toContainText('Choose this person from the list');

  await getField(page, 'Assignees').fill('sara conti');
  await getButton(page, 'Save appointment').click();
  await expect(getCard(page, 'Sara Conti', 'Flue check')).toBeVisible();
});

test('at phone width the planner is a list that starts at now', async ({ server, openConsole }) => {
  const { manager, luca } = await createTeam(server);
  await bookHours(manager, luca, '2027-03-08', range(10, 20));
  await createAppointment(manager, [luca], { clientName: 'Oak Farm' });

  const page = await openConsole(manager, PLANNER_PATH, { viewport: { width: 390, height: 844 } });

  await expect(page.getByRole('button', { name: /Planned.*Oak Farm/ })).toBeInViewport();
});
