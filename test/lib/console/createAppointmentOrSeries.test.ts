import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createAppointmentOrSeries } from '@/lib/console/planner/createAppointmentOrSeries';
import { createCompany } from '@/test/support/factories';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

const WEEKLY = { unit: 'week', interval: 1, count: 3 };

/** Returns a function that sends the same booking, with the given repeat rule. */
async function setUpInput() {
  const manager = await createCompany(server);
  const input = {
    id: randomUUID(),
    title: 'Filter change',
    startsAt: TEST_START,
    endsAt: getTestInstant({ hours: 1 }),
    assigneeIds: [manager.user.id],
  };
  return (repeat) => createAppointmentOrSeries(manager, { ...input, repeat });
}

test('a retry with the same rule returns the first visit again', async () => {
  const sendInput = await setUpInput();
  const first = await sendInput(WEEKLY);

  expect(await sendInput(WEEKLY)).toEqual(first);
});

test.each([
  [undefined, WEEKLY],
  [WEEKLY, { ...WEEKLY, unit: 'month' }],
  [WEEKLY, { ...WEEKLY, count: 4 }],
])(
  'a retry from %j to %j returns what was stored, for the form to edit',
  async (firstRule, secondRule) => {
    const sendInput = await setUpInput();
    const first = await sendInput(firstRule);

    expect(await sendInput(secondRule)).toEqual(first);
  },
);

test('a retry of a series as a single appointment is a conflict', async () => {
  const sendInput = await setUpInput();
  await sendInput(WEEKLY);

  await expect(sendInput(undefined)).rejects.toMatchObject({ code: 'conflict' });
});
