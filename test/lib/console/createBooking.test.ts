import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createBooking } from '@/lib/console/planner/createBooking';
import { createCompany } from '@/test/support/factories';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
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
  return (repeat) => createBooking(manager, { ...booking, repeat });
}

test('a retry with the same rule returns the first visit again', async () => {
  const sendBooking = await setUpBooking();
  const first = await sendBooking(WEEKLY);

  expect(await sendBooking(WEEKLY)).toEqual(first);
});

test.each([
  [undefined, WEEKLY],
  [WEEKLY, { ...WEEKLY, unit: 'month' }],
  [WEEKLY, { ...WEEKLY, count: 4 }],
])(
  'a retry from %j to %j returns what was stored, for the form to edit',
  async (firstRule, secondRule) => {
    const sendBooking = await setUpBooking();
    const first = await sendBooking(firstRule);

    expect(await sendBooking(secondRule)).toEqual(first);
  },
);

test('a retry of a series as a single appointment is a conflict', async () => {
  const sendBooking = await setUpBooking();
  await sendBooking(WEEKLY);

  await expect(sendBooking(undefined)).rejects.toMatchObject({ code: 'conflict' });
});
