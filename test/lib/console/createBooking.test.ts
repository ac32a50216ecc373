import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createBooking } from '@/lib/console/planner/createBooking';
import { createCompany } from '@/test/support/factories';
import { getTestInstant, TEST_START, TEST_TIME_ZONE } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

const WEEKLY = { unit: 'week', interval: 1, count: 3 };

/** Returns a function that sends the same booking, with the given repeat rule. */
async function setUpBooking() {
  const manager = await createCompany(server);
  const booking = {
    id: randomUUID(),
    title: 'Filter change',
    startsAt: TEST_START,
    endsAt: getTestInstant({ hours: 1 }),
    assigneeIds: [manager.user.id],
  };
  return (repeat) => createBooking(manager, { ...booking, repeat }, TEST_TIME_ZONE);
}

test('a retry with the same rule returns the first visit again', async () => {
  const sendBooking = await setUpBooking();
  const first = await sendBooking(WEEKLY);

  expect(await sendBooking(WEEKLY)).toEqual(first);
});

test.each([
  [undefined, WEEKLY],
  [WEEKLY, undefined],
  [WEEKLY, { ...WEEKLY, unit: 'month' }],
  [WEEKLY, { ...WEEKLY, count: 4 }],
])('a retry that changes the rule from %j to %j is a conflict', async (firstRule, secondRule) => {
  const sendBooking = await setUpBooking();
  await sendBooking(firstRule);

  await expect(sendBooking(secondRule)).rejects.toMatchObject({ code: 'conflict' });
});
