import { alertsApi } from '@crewdocket/domain/api/alerts';
import { expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createAppointment, createAssignedAppointment } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const runQuery = (text, values) => queryDatabase(server.config.DATABASE_URL, text, values);

test('only alerts that were read more than 90 days ago are deleted', async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createAppointment(manager, [employee], { title: '89 days' });
  await createAppointment(manager, [employee], { title: '92 days' });
  await runQuery(`update alerts set read_at = now() - title::interval where title like '% days'`);

  await server.startInstance();

  await expect
    .poll(async () => (await employee.request(alertsApi.list, { query: {} })).items)
    .toMatchObject([{ title: '89 days' }, { readAt: null }]);
});

test("idempotency keys are kept for a year from their arrival, whatever the phone's clock", async () => {
  const { employee } = await createAssignedAppointment(server);
  await runQuery(
    `insert into processed_actions (company_id, user_id, change_id, performed_at, stored_at)
     select $1, $2, gen_random_uuid(), '2001-01-01', now() - age
     from unnest('{365 days, 368 days}'::interval[]) as age`,
    [employee.company.id, employee.user.id],
  );

  await server.startInstance();

  await expect
    .poll(() =>
      runQuery(
        `select stored_at > now() - interval '366 days' as "isRecent" from processed_actions`,
      ),
    )
    .toEqual([{ isRecent: true }]);
});
