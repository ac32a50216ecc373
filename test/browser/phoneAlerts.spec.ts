import { PREVIEW_KEYS } from '@/dev/phone/previewKeys';
import { createAppointment } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { setPreviewOption, signInAs } from './support/phone';
import { addAssignee, createTeam, PLANNER_PATH, saveAppointment } from './support/planner';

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

test('Shared appointment reaches all assignees', async ({ server, openPhone, openConsole }) => {
  const { manager, luca, sara } = await createTeam(server);
  const phones = [await signInAs(openPhone, luca), await signInAs(openPhone, sara)];
  await Promise.all(phones.map(waitUntilLive));
  const consolePage = await openConsole(manager, PLANNER_PATH);

  await getButton(consolePage, 'New appointment').click();
  await getField(consolePage, 'Title').fill('Boiler service');
  await addAssignee(consolePage, 'Luca Bell');
  await addAssignee(consolePage, 'Sara Conti');
  await saveAppointment(consolePage);

  for (const phone of phones) {
    await expect.poll(() => listNotificationTitles(phone)).toEqual(['New appointment']);
    await phone.getByRole('button', { name: 'Dismiss alert' }).click();
    await expect(phone.getByText('Boiler service')).toBeVisible();
  }
});

test('without a PushChannel, both open phones show the alert', async ({ server, openPhone }) => {
  const { manager, luca, sara } = await createTeam(server);
  const phones = [await signInAs(openPhone, luca), await signInAs(openPhone, sara)];
  for (const phone of phones) {
    await setPreviewOption(phone, 'pushChannel', 'none');
    await phone.reload();
    await waitUntilLive(phone);
  }

  await createAppointment(manager, [luca, sara]);

  for (const phone of phones) {
    await expect(phone.getByRole('alert')).toContainText('Boiler service');
    await expect(phone.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
    expect(await listNotificationTitles(phone)).toEqual([]);
  }
  await expectAccessible(phones[0]);
});
