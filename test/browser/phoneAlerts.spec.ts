import { PREVIEW_KEYS } from '@/dev/phone/previewKeys';
import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { setPreviewOption, signInAs } from './support/phone';

async function createTeam(server) {
  const manager = await createCompany(server);
  const employees = [
    await createEmployee(manager, { displayName: 'Luca Bell' }),
    await createEmployee(manager, { displayName: 'Sara Conti' }),
  ];
  return { manager, employees };
}

async function waitUntilLive(phone) {
  await phone.getByRole('button', { name: 'Menu' }).click();
  await expect(phone.getByText('Live', { exact: true })).toBeVisible();
  await phone.getByRole('navigation').getByRole('button', { name: 'Agenda' }).click();
}

async function listNotificationTitles(phone) {
  const json = await phone.evaluate(
    (key) => localStorage.getItem(key),
    PREVIEW_KEYS.shownNotifications,
  );
  return JSON.parse(json ?? '[]').map(({ title }) => title);
}

test('Shared appointment reaches all assignees', async ({ server, openPhone }) => {
  const { manager, employees } = await createTeam(server);
  const phones = await Promise.all(employees.map((employee) => signInAs(openPhone, employee)));
  await Promise.all(phones.map(waitUntilLive));

  await createAppointment(manager, employees);

  for (const phone of phones) {
    await expect.poll(() => listNotificationTitles(phone)).toEqual(['New appointment']);
    await phone.getByRole('button', { name: 'Dismiss alert' }).click();
    await expect(phone.getByText('Boiler service')).toBeVisible();
  }
});

test('without a PushChannel, both open phones show the alert', async ({ server, openPhone }) => {
  const { manager, employees } = await createTeam(server);
  const phones = await Promise.all(employees.map((employee) => signInAs(openPhone, employee)));
  for (const phone of phones) {
    await setPreviewOption(phone, 'pushChannel', 'none');
    await phone.reload();
    await waitUntilLive(phone);
  }

  await createAppointment(manager, employees);

  for (const phone of phones) {
    await expect(phone.getByRole('alert')).toContainText('Boiler service');
    await expect(phone.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
    expect(await listNotificationTitles(phone)).toEqual([]);
  }
  await expectAccessible(phones[0]);
});
