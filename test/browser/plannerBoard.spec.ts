import { range } from 'es-toolkit';

import { createAppointment } from '@/test/support/factories';
import { createTimeOff } from '@/test/support/timeOff';

import { expectAccessible } from './support/accessibility';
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
async function openBoard(server, openConsole, queryString = '') {
  const { manager, luca, sara } = await createTeam(server);
  const appointment = await createAppointment(manager, [luca]);
  const page = await openConsole(manager, PLANNER_PATH + queryString);
  return { page, sara, appointment, fetchSaved: () => fetchAppointment(manager, appointment) };
}

test('booking two people takes four clicks and no page load', async ({ server, openConsole }) => {
  const { page } = await openBoard(server, openConsole);
  const pageLoads = [];
  page.on('load', () => pageLoads.push(page.url()));

  await getButton(page, 'Book Luca Bell on Friday 12 March').click();
  await getField(page, 'Title').fill('Replace vessel');
  await getField(page, 'Assignees').click();
  await page.getByRole('option', { name: 'Sara Conti' }).click();
  await getButton(page, 'Save appointment').click();

  const label = 'Replace vessel, Fri 12 Mar, 09:00 – 10:00';
  await expect(getCard(page, 'Luca Bell', label)).toBeVisible();
  await expect(getCard(page, 'Sara Conti', label)).toBeVisible();
  expect(pageLoads).toEqual([]);
});

test('a drag moves and reassigns, and Undo reverses it', async ({ server, openConsole }) => {
  const { page, sara, appointment, fetchSaved } = await openBoard(server, openConsole);

  await getCard(page, 'Luca Bell').dragTo(getButton(page, 'Book Sara Conti on Friday 12 March'));
  await expect(page.getByText('Moved to Sara Conti, Fri 12 Mar, 10:00 – 11:00')).toBeVisible();
  expect(await fetchSaved()).toMatchObject({
    startsAt: '2027-03-12T09:00:00.000Z',
    assigneeIds: [sara.user.id],
  });

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Move undone')).toBeVisible();
  const { startsAt, endsAt, assigneeIds } = appointment;
  expect(await fetchSaved()).toMatchObject({ startsAt, endsAt, assigneeIds });
});

test('a card dropped on Next week keeps its weekday, time and person', async ({
  server,
  openConsole,
}) => {
  const { page } = await openBoard(server, openConsole);

  await getCard(page, 'Luca Bell').hover();
  await page.mouse.down();
  await getButton(page, 'Book Sara Conti on Friday 12 March').hover();
  await page.getByText('Next week').hover();
  await page.mouse.up();

  await expect(page.getByRole('grid', { name: /^15/ })).toBeVisible();
  await expect(getCard(page, 'Luca Bell', 'Wed 17 Mar, 10:00')).toBeVisible();
});

test('Page Down moves a picked-up card to the next day', async ({ server, openConsole }) => {
  const { page, fetchSaved } = await openBoard(server, openConsole, '?view=day');

  await getCard(page, 'Luca Bell').press('Space');
  await page.keyboard.press('PageDown');

  await expect.poll(fetchSaved).toMatchObject({ startsAt: '2027-03-11T09:00:00.000Z' });
  await expect(page.getByRole('grid', { name: '11 March' })).toBeFocused();
});

test('a move shows at once and is reverted if saving fails', async ({ server, openConsole }) => {
  const { page } = await openBoard(server, openConsole);
  const heldRoutes = [];
  await page.route('**/api/bulk-changes', (route) => heldRoutes.push(route));

  await getCard(page, 'Luca Bell').dragTo(getButton(page, 'Book Sara Conti on Friday 12 March'));
  await expect(getCard(page, 'Sara Conti')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();

  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await expect(getCard(page, 'Luca Bell', 'Wed 10 Mar')).toBeVisible();
});

test('the keyboard moves a card in the Day view and undoes it', async ({ server, openConsole }) => {
  const { page, sara, fetchSaved } = await openBoard(server, openConsole, '?view=day');
  await expect(getCard(page, 'Luca Bell')).toBeVisible();
  await expectAccessible(page);
  const selectCard = ['ArrowDown', 'ArrowRight', 'ArrowRight', 'ArrowRight'];
  const moveCard = ['Space', 'ArrowDown', 'ArrowRight', 'ArrowRight', 'Space'];

  await page.getByRole('grid').focus();
  for (const key of [...selectCard, ...moveCard]) {
    await page.keyboard.press(key);
  }

  await expect(getCard(page, 'Sara Conti', '10:30 – 11:30')).toBeFocused();
  await expect.poll(fetchSaved).toMatchObject({
    startsAt: '2027-03-10T09:30:00.000Z',
    assigneeIds: [sara.user.id],
  });

  await page.keyboard.press('Control+z');
  await expect.poll(fetchSaved).toMatchObject({ startsAt: '2027-03-10T09:00:00.000Z' });
  await expect(getCard(page, 'Luca Bell')).toBeFocused();
});

test('the focus goes from a card to its form and back', async ({ server, openConsole }) => {
  const { page } = await openBoard(server, openConsole);

  await getCard(page, 'Luca Bell').press('Enter');
  await getButton(page, 'Edit').press('Enter');
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('region', { name: 'Boiler service' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getCard(page, 'Luca Bell')).toBeFocused();
});

test('booking 08:45–12:45 over 09:00–10:00 warns and is allowed', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  const span = { startsAt: '2027-03-12T09:00:00+01:00', endsAt: '2027-03-12T10:00:00+01:00' };
  await createAppointment(manager, [luca], span);
  const queryString = `?date=2027-03-12&appointment=new&personId=${luca.user.id}`;
  const page = await openConsole(manager, PLANNER_PATH + queryString);

  await getField(page, 'Title').fill('Flue check');
  await getField(page, 'Start time').fill('08:45');
  await getField(page, 'End time').fill('12:45');

  const warning = 'Luca Bell already has Boiler service at Hotel Marina, 09:00 – 10:00.';
  await expect(page.getByText(warning)).toBeVisible();
  await expectAccessible(page);
  await saveAppointment(page);
  await expect(getCard(page, 'Luca Bell', '08:45 – 12:45, Planned, Clash')).toBeVisible();
});

test("a clock-change day shows the company's times in another zone", async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  const span = { startsAt: '2027-03-28T00:30:00Z', endsAt: '2027-03-28T01:30:00Z' };
  const appointment = await createAppointment(manager, [luca], span);
  const url = `${PLANNER_PATH}?view=day&date=2027-03-28`;
  const page = await openConsole(manager, url, { timezoneId: 'America/Los_Angeles' });

  await getCard(page, 'Luca Bell', 'Sun 28 Mar, 01:30 – 03:30').click();
  const hourTitles = await page.getByRole('columnheader', { name: ':00' }).allTextContents();
  expect(hourTitles.slice(0, 3)).toEqual(['01:00', '03:00', '04:00']);

  await getButton(page, 'Edit').click();
  await getField(page, 'End time').fill('09:00');
  await saveAppointment(page);
  expect(await fetchAppointment(manager, appointment)).toMatchObject({
    startsAt: '2027-03-28T00:30:00.000Z',
    endsAt: '2027-03-28T07:00:00.000Z',
  });
});

test('the next week is drawn with its time off, without waiting for the server', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  await createTimeOff(manager, luca, { firstDate: '2027-03-16', lastDate: '2027-03-16' });
  const page = await openConsole(manager, '/console');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const prefetch = page.waitForResponse(/time-off\?.*firstDate=2027-03-15/);
  await page.getByRole('link', { name: 'Planner' }).click();
  await prefetch;
  await page.route('**/api/time-off?*', (route) => route.abort());

  await getButton(page, 'Next week').click();

  await expect(page.getByText('Away 1 day')).toBeVisible();
});

test('the arrow keys reach a row that is far below the visible ones', async ({
  server,
  openConsole,
}) => {
  const { manager, luca } = await createTeam(server);
  await Promise.all(range(30).map(() => createAppointment(manager, [luca])));
  const page = await openConsole(manager, PLANNER_PATH, { viewport: { width: 1440, height: 400 } });
  await expect(getCard(page, 'Luca Bell')).toHaveCount(30);
  await getButton(page, 'Book Luca Bell on Monday 8 March').focus();

  await page.keyboard.press('ArrowDown');

  await expect(getButton(page, 'Book Sara Conti on Monday 8 March')).toBeFocused();
});
