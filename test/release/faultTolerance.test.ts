import { randomUUID } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { chunk, range, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { queryDatabase, terminateConnections } from '@/test/support/databaseQueries';
import {
  buildSubmission,
  createAppointment,
  createCompany,
  createEmployee,
} from '@/test/support/factories';
import { createPhoto } from '@/test/support/photos';

import { createReleaseEnvironment } from './support/environment';
import { createFailoverClient } from './support/failoverClient';

const CLIENT_COUNT = Number(process.env.FAULT_CLIENT_COUNT ?? 200);
const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 2);
const TIMEOUT_MS = 180_000 + KILL_COUNT * 20_000;

async function createPhone(manager) {
  const employee = await createEmployee(manager);
  const submission = await buildSubmission(employee, await createAppointment(manager, [employee]));
  const { licenceExpiresAt } = await employee.request(devicesApi.getCurrent, {});
  return { employee, submission, initialExpiry: licenceExpiresAt, reports: [], paymentCount: 0 };
}

async function createPhones(manager) {
  const phones = [];
  for (const batch of chunk(range(CLIENT_COUNT), 10)) {
    phones.push(...(await Promise.all(batch.map(() => createPhone(manager)))));
  }
  return phones;
}

/** Sends a report, its photo and a payment, again and again until `signal` is aborted. */
async function runPhone(phone, { manager, photo, sendUntilAcknowledged, signal }) {
  const { employee, submission } = phone;
  const values = { ...submission.values, photos: [photo.hash] };
  while (!signal.aborted) {
    const body = { ...submission, values, localId: randomUUID() };
    const { id, number } = await sendUntilAcknowledged(employee, reportsApi.submit, { body });
    const upload = { params: { id }, file: photo.file };
    await sendUntilAcknowledged(employee, reportsApi.uploadPhoto, upload);
    phone.reports.push({ id, number, photoHash: photo.hash, missingPhotos: [] });

    const payment = { paymentId: randomUUID(), deviceIds: [employee.device.id] };
    await sendUntilAcknowledged(manager, licencesApi.pay, { body: payment });
    phone.paymentCount += 1;
  }
}

async function injectFaults({ databaseUrl, startProcess }, servers, counts) {
  async function waitForTraffic() {
    const expectedCount = counts.acknowledged + 50;
    await expect.poll(() => counts.acknowledged).toBeGreaterThan(expectedCount);
  }

  for (let killCount = 0; killCount < KILL_COUNT; killCount += 1) {
    await waitForTraffic();
    await terminateConnections(databaseUrl);
    await waitForTraffic();
    await servers.pop().stop('SIGKILL');
    servers.push(await startProcess());
  }
}

function listStoredReports(databaseUrl) {
  return queryDatabase(
    databaseUrl,
    `select id, number, encode(sha256("full"), 'hex') as "photoHash", missing_photos as "missingPhotos"
     from reports left join report_photos on report_id = id order by number`,
  );
}

async function listAddedMonths(databaseUrl, phones) {
  const getMonthIndex = (date) => date.getUTCFullYear() * 12 + date.getUTCMonth();
  const devices = await queryDatabase(databaseUrl, 'select id, licence_expires_at from devices');
  return phones.map(({ employee, initialExpiry }) => {
    const device = devices.find(({ id }) => id === employee.device.id);
    return getMonthIndex(device.licence_expires_at) - getMonthIndex(new Date(initialExpiry));
  });
}

test(
  'acknowledged writes are stored exactly once while processes and connections are killed',
  { timeout: TIMEOUT_MS },
  async () => {
    const environment = await createReleaseEnvironment();
    const servers = await Promise.all([environment.startProcess(), environment.startProcess()]);
    const manager = await createCompany(servers[0]);
    const phones = await createPhones(manager);
    const { counts, sendUntilAcknowledged } = createFailoverClient(servers);
    const controller = new AbortController();
    const photo = await createPhoto({ width: 32, height: 24 });
    const workload = { manager, photo, sendUntilAcknowledged, signal: controller.signal };

    await Promise.all([
      ...phones.map((phone) => runPhone(phone, workload)),
      injectFaults(environment, servers, counts).finally(() => controller.abort()),
    ]);

    expect(counts.lostConnections).toBeGreaterThan(0);
    expect(counts.unavailable).toBeGreaterThan(0);
    const acknowledged = phones.flatMap(({ reports }) => reports);
    const stored = await listStoredReports(environment.databaseUrl);
    expect(stored).toEqual(sortBy(acknowledged, ['number']));
    expect(stored.map(({ number }) => number)).toEqual(range(1, acknowledged.length + 1));
    expect(await listAddedMonths(environment.databaseUrl, phones)).toEqual(
      phones.map(({ paymentCount }) => paymentCount * 12),
    );
  },
);
