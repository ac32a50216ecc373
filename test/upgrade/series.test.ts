import { seriesApi } from '@crewdocket/domain/api/series';
import { pick } from 'es-toolkit';
import { expect, test } from 'vitest';

import { editFollowing, listAppointments } from '@/test/support/series';

import { signInAsManager, startUpgradedServer } from './support/release110';

const WEEKLY_SERIES_ID = '6293105f-9deb-4703-8966-22a7a5288bbb';
const MONTH_END_SERIES_ID = 'd01e2dbe-4c6f-4ab6-8d73-a7c1d4ca111e';

async function listSeries(manager, id) {
  return (await listAppointments(manager)).filter(({ seriesId }) => seriesId === id);
}

test('a new title for a stored series changes nothing else of any visit', async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const appointments = await listSeries(manager, WEEKLY_SERIES_ID);

  await editFollowing(manager, appointments[0], { title: 'Pool check' });

  const fieldNames = ['id', 'startsAt', 'endsAt', 'assigneeIds', 'status', 'address', 'notes'];
  expect(await listSeries(manager, WEEKLY_SERIES_ID)).toMatchObject(
    appointments.map((appointment) => ({ ...pick(appointment, fieldNames), title: 'Pool check' })),
  );
});

test("a stored series on the 31st stays on the month's last day when it is prolonged", async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const [april] = await listSeries(manager, MONTH_END_SERIES_ID);
  const { repeat } = await manager.request(seriesApi.getSummary, { params: { id: april.id } });

  await editFollowing(manager, april, { repeat: { ...repeat, until: '2027-09-30' } });

  const days = (await listSeries(manager, MONTH_END_SERIES_ID)).map(({ startsAt }) =>
    startsAt.slice(5, 10),
  );
  expect(days).toEqual(['04-30', '05-04', '05-31', '06-30', '07-31', '08-31', '09-30']);
});
