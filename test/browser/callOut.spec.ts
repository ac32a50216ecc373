import { range } from 'es-toolkit';

import { createClient } from '@/test/support/clients';
import { createAppointment, createAssignedAppointment } from '@/test/support/factories';
import { createOnPhone } from '@/test/support/phoneAppointments';
import { getTestInstant } from '@/test/support/testClock';
import { deleteItem } from '@/test/support/workItems';

import { expectAccessible } from './support/accessibility';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/phone';
import { getCard } from './support/planner';

test('an offline call-out with no access reaches the office, which links its client', async ({
  server,
  openConsole,
  openPhone,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createClient(manager, { name: 'Elm Court Ltd' });
  const phone = await signInAs(openPhone, employee);
  await phone.context().setOffline(true);

  await getButton(phone, 'New job').click();
  await phone.getByLabel('What').fill('Burst pipe');
  await phone.getByLabel('Client').fill('Elm Court');
  await expectAccessible(phone);
  await getButton(phone, 'Save and start').click();
  await getButton(phone, 'No access').click();
  await phone.getByLabel('Note for the office').fill('Gate locked');
  await expectAccessible(phone);
  await getButton(phone, 'Cancel visit and tell the office').click();
  await phone.context().setOffline(false);

  const office = await openConsole(manager, '/console/planner');
  await getCard(office, 'Luca Bell', 'Burst pipe').click();
  await expect(office.getByText('No access: Gate locked')).toBeVisible();
  await getButton(office, 'Link to Elm Court Ltd').click();
  await expect(office.getByText('Checked by the office')).toBeVisible();
});

test('a notice that repeats long notes leaves the app usable', async ({ server, openPhone }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const callOut = await createOnPhone(employee);
  const phone = await signInAs(openPhone, employee);
  await phone.getByText(callOut.title).click();
  await phone.context().setOffline(true);
  await getButton(phone, 'Edit').click();
  await getButton(phone, 'Add a note').click();
  await phone.getByLabel('Notes').fill('The stopcock is behind the boiler.\n'.repeat(200));
  await getButton(phone, 'Save').click();
  await deleteItem(manager, callOut);

  await phone.context().setOffline(false);

  await expect(getButton(phone, 'Dismiss')).toBeInViewport();
  await expect(phone.getByText('Not on your agenda')).toBeInViewport();
});

/** Monday's work alone is longer than the screen. */
async function openBusyWeek(server, openPhone) {
  const { manager, employee } = await createAssignedAppointment(server);
  const monday = {
    startsAt: getTestInstant({ hours: -48 }),
    endsAt: getTestInstant({ hours: -47 }),
  };
  await Promise.all(range(9).map(() => createAppointment(manager, [employee], monday)));
  return signInAs(openPhone, employee);
}

test('Week and Month open at today, below the earlier work', async ({ server, openPhone }) => {
  const phone = await openBusyWeek(server, openPhone);

  for (const view of ['Week', 'Month']) {
    await phone.getByRole('radio', { name: view }).click();
    await expect(phone.getByRole('heading', { name: 'Today, 10 March' })).toBeInViewport();

    await phone.getByRole('heading', { name: 'Today, 10 March' }).hover();
    await phone.mouse.wheel(0, -2000);
    await expect(phone.getByRole('heading', { name: 'Monday 8 March' })).toBeInViewport();
  }
});

test('Month opens with its calendar in view on a small phone', async ({ server, openPhone }) => {
  const phone = await openBusyWeek(server, openPhone);
  await phone.setViewportSize({ width: 360, height: 740 });

  await phone.getByRole('radio', { name: 'Month' }).click();

  await expect(phone.getByRole('heading', { name: 'Today, 10 March' })).toBeInViewport();
  await expect(getButton(phone, 'Monday 1 March, 0 items')).toBeInViewport();
});
