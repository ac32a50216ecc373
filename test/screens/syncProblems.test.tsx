import { reportsApi } from '@crewdocket/domain/api/reports';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Share } from 'react-native';

import { createInMemoryBackend } from '@/test/backend/inMemoryBackend';
import { buildField } from '@/test/support/templateFields';

import { device } from './doubles/device';
import { createTestCompany, launchApp, launchSignedInApp, PRIVACY_POLICY_URL } from './support/app';
import { pressControl, setAppState } from './support/interactions';
import { openDraft, relaunchOnMyReports, typeAnswer } from './support/reportForm';

test.each([
  ['internal_error', /Something went wrong on the server/],
  ['update_required', /Until then nothing is sent or received/],
])('a sync that fails with %s is named, over the stored agenda', async (code, expectedText) => {
  const { backend, manager, user } = createTestCompany();
  manager.createAppointment([user]);
  await launchSignedInApp(backend, user);

  backend.failRequests(code);
  await setAppState('active');

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByText('Boiler service')).toBeVisible();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('a report that the server keeps failing is not blamed on the connection', async () => {
  const { backend } = await openDraft(buildField('Notes'));
  await typeAnswer('Notes', 'valve');
  backend.failRequests('internal_error', { endpoint: reportsApi.submit });

  await pressControl('Submit');
  await pressControl('Send report');

  expect(screen.getByText(/Something went wrong on the server/)).toBeVisible();
  expect(screen.queryByText(/connection/)).toBeNull();
});

test('a record that this version cannot read asks for an update', async () => {
  const { backend, manager, user } = createTestCompany();
  manager.createAppointment([user], { status: 'paused' });

  await launchSignedInApp(backend, user);

  expect(screen.getByText(/this version cannot show/)).toBeVisible();
});

test('Settings shares the error log', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { backend, user } = createTestCompany();
  await launchSignedInApp(backend, user, '/settings');
  backend.failRequests('internal_error');
  await setAppState('active');

  await pressControl('Share error log');

  expect(share.mock.lastCall[0].message).toContain('Sync: 500 internal_error');
});

test.each([
  ['Welcome', ({ backend }) => launchApp(backend)],
  ['Settings', ({ backend, user }) => launchSignedInApp(backend, user, '/settings')],
])('%s links to the privacy policy', async (_screenName, openScreen) => {
  await openScreen(createTestCompany());

  await pressControl('Privacy policy', 'link');

  expect(device.openedUrls).toEqual([PRIVACY_POLICY_URL]);
});

test("today's report shows its time on a phone whose date is wrong", async () => {
  const backend = createInMemoryBackend(() => addDays(new Date(), -1));
  const user = backend.manager.createUser();
  const { id } = backend.manager.createAppointment([user]);
  await launchSignedInApp(backend, user, `/appointments/${id}`);
  await pressControl('Fill report');
  await pressControl('Save draft');

  await relaunchOnMyReports(backend);

  expect(screen.getByText(/ · 09:00$/)).toBeVisible();
});
