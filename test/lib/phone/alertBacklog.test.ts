import { expect, test } from 'vitest';

import { buildVisibleAlerts } from '@/lib/phone/agenda/overlay';
import { queueAlertsRead } from '@/lib/phone/outbox/queueActions';
import { queryDatabase } from '@/test/support/databaseQueries';
import { setUpTestServer } from '@/test/support/vitestServer';

import { createPhoneScenario } from './support/scenarios';

const server = await setUpTestServer();

async function createPhoneWithAlerts(alertCount) {
  const { employee, phone } = await createPhoneScenario(server);
  const columns = 'company_id, user_id, kind, item_type, item_id, title, scheduled_at, item_count';
  await queryDatabase(
    server.config.DATABASE_URL,
    `insert into alerts (${columns}, created_at)
      select ${columns}, created_at from alerts, generate_series(2, $2) where user_id = $1`,
    [employee.user.id, alertCount],
  );
  await phone.engine.sync();
  return phone;
}

function countUnreadAlerts({ state, engine }) {
  return buildVisibleAlerts(state, engine.userId).filter(({ readAt }) => readAt === null).length;
}

test.each([60, 250])('the phone holds all of %i unread alerts', async (alertCount) => {
  expect(countUnreadAlerts(await createPhoneWithAlerts(alertCount))).toBe(alertCount);
});

test('Mark all read leaves none, even of more than one request holds', async () => {
  const phone = await createPhoneWithAlerts(250);

  await queueAlertsRead(phone.engine);
  await phone.engine.sync();

  expect(countUnreadAlerts(phone)).toBe(0);
});
