import { randomUUID } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createCompany, createPendingEmployee } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function createTeam() {
  const manager = await createCompany(server);
  const [first, second] = await Promise.all(range(2).map(() => createPendingEmployee(manager)));
  return { manager, first, second };
}

function payLicences(manager, employees, paymentId = randomUUID()) {
  const deviceIds = employees.map(({ device }) => device.id);
  return manager.request(licencesApi.pay, { body: { paymentId, deviceIds } });
}

async function getExpiryDate(employee) {
  const { licenceExpiresAt } = await employee.request(devicesApi.getCurrent, {});
  return licenceExpiresAt?.split('T')[0];
}

test("a payment records its payer and the server's price", async () => {
  const { manager, first, second } = await createTeam();

  const payment = await payLicences(manager, [first, second]);

  expect(payment).toMatchObject({
    payerId: manager.user.id,
    amountCents: 12_000,
    periodMonths: 12,
  });
});

test('29 February plus 12 months is 28 February', async () => {
  server.clock.setTime('2028-02-29T12:00:00Z');
  const { manager, first } = await createTeam();

  await payLicences(manager, [first]);

  expect(await getExpiryDate(first)).toBe('2029-02-28');
});

test('parallel repeats of one paymentId add 12 months once', async () => {
  const { manager, first } = await createTeam();
  const paymentId = randomUUID();

  await Promise.all(range(5).map(() => payLicences(manager, [first], paymentId)));

  expect(await getExpiryDate(first)).toBe('2028-03-10');
});

test('parallel payments each add 12 months, in any order of devices', async () => {
  const { manager, first, second } = await createTeam();

  await Promise.all([payLicences(manager, [first, second]), payLicences(manager, [second, first])]);

  expect(await getExpiryDate(first)).toBe('2029-03-10');
  expect(await getExpiryDate(second)).toBe('2029-03-10');
});

test('a paymentId reused for other devices is refused', async () => {
  const { manager, first, second } = await createTeam();
  const { id } = await payLicences(manager, [first]);

  expect(await getOutcome(payLicences(manager, [second], id))).toBe('conflict');
});

test('a payment that includes a removed device changes nothing', async () => {
  const { manager, first, second } = await createTeam();
  const params = { id: second.device.id };
  await manager.request(devicesApi.update, { params, body: { status: 'removed' } });

  expect(await getOutcome(payLicences(manager, [first, second]))).toBe('conflict');

  expect(await getExpiryDate(first)).toBeUndefined();
  expect((await manager.request(licencesApi.listPayments, { query: {} })).items).toEqual([]);
});
