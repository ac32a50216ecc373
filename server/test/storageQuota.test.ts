import { randomBytes } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { describe, expect, onTestFinished, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { setDeviceStatus } from '@/test/support/devices';
import {
  createAppointment,
  createAssignedAppointment,
  createCompany,
  signInOnPhone,
  submitReport,
} from '@/test/support/factories';
import { startClock } from '@/test/support/hours';
import { getStorageUsage, setStorageQuota } from '@/test/support/operator';
import { getOutcome } from '@/test/support/outcomes';
import { createPhoto, describePhoto } from '@/test/support/photos';
import { submitPhotoReport, uploadPhoto } from '@/test/support/reportFixtures';
import { startTestServer } from '@/test/support/testServer';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const photo = describePhoto(Buffer.concat([(await createPhoto()).bytes, randomBytes(1_000_000)]));

// Stands for any table that a later version adds.
await queryDatabase(
  server.config.DATABASE_URL,
  `create unlogged table extra_files (company_id uuid, content bytea);
   alter table extra_files alter content set storage external;
   grant select on extra_files to pg_database_owner`,
);

/** The booking makes the server measure the company again. */
async function storeExtraBytes({ manager, employee }, byteCount) {
  await createAppointment(manager, [employee]);
  await queryDatabase(
    server.config.DATABASE_URL,
    `insert into extra_files values ($1, convert_to(repeat('x', $2), 'UTF8'))`,
    [manager.company.id, byteCount],
  );
  await getStorageUsage(manager);
}

async function createFullCompany() {
  const scenario = await createAssignedAppointment(server);
  await setStorageQuota(server, scenario.manager, 1);
  return scenario;
}

test("the server's first company has no quota, and later ones get the configured one", async () => {
  const emptyServer = await startTestServer();
  onTestFinished(emptyServer.stop);
  emptyServer.config.STORAGE_QUOTA_GB = { bytes: 5000 };

  const managers = [await createCompany(emptyServer), await createCompany(emptyServer)];

  expect(await Promise.all(managers.map(getStorageUsage))).toMatchObject([
    null,
    { quotaBytes: 5000 },
  ]);
});

test("a company's usage counts its own photos and no other company's", async () => {
  const scenario = await createAssignedAppointment(server);
  await submitPhotoReport(await createAssignedAppointment(server), [photo]);
  await submitPhotoReport(scenario, [photo]);

  const { usedBytes } = await setStorageQuota(server, scenario.manager, 5_000_000);

  expect(usedBytes / photo.bytes.length).toBeCloseTo(1, 1);
});

test('uploads are refused from the one after that which fills the quota', async () => {
  const scenario = await createAssignedAppointment(server);
  await setStorageQuota(server, scenario.manager, 500_000);
  await submitPhotoReport(scenario, [photo]);
  await getStorageUsage(scenario.manager);

  expect(await getOutcome(submitPhotoReport(scenario, [photo]))).toBe('storage_full');
});

describe('a full company', () => {
  test('still receives answers and hours', async () => {
    const { employee, appointment } = await createFullCompany();
    const start = { params: { id: appointment.id }, body: { status: 'in_progress' } };

    expect(await getOutcome(employee.request(appointmentsApi.changeStatus, start))).toBe('ok');
    expect(await getOutcome(submitReport(employee, appointment))).toBe('ok');
  });

  test('can still book work', async () => {
    const { manager, employee } = await createFullCompany();

    expect(await getOutcome(createAppointment(manager, [employee]))).toBe('ok');
  });

  test('receives a waiting photo once its quota is raised', async () => {
    const scenario = await createFullCompany();
    const report = await submitPhotoReport(scenario, [photo], 0);

    await setStorageQuota(server, scenario.manager, 5_000_000);

    expect(await uploadPhoto(scenario.employee, report, photo)).toMatchObject({
      missingPhotos: [],
    });
  });
});

test('the files that overshot the quota do not stop other work', async () => {
  const scenario = await createAssignedAppointment(server);
  await setStorageQuota(server, scenario.manager, 1_000_000);

  await storeExtraBytes(scenario, 12_000_000);

  expect(await getOutcome(createAppointment(scenario.manager, [scenario.employee]))).toBe('ok');
});

describe('a full company that has grown by 101 MB in a day', async () => {
  const { manager, employee, appointment } = await createFullCompany();
  await storeExtraBytes({ manager, employee }, 101_000_000);

  test('has to wait with its reports', async () => {
    expect(await getOutcome(submitReport(employee, appointment))).toBe('storage_full');
  });

  test('still receives hours', async () => {
    expect(await getOutcome(startClock(employee, appointment))).toBe('ok');
  });

  test('can still sign in', async () => {
    expect(await getOutcome(signInOnPhone(server, employee.credentials))).toBe('ok');
  });
});

describe('a full company that has grown by 11 MB in a day', async () => {
  const { manager, employee, appointment } = await createFullCompany();
  await storeExtraBytes({ manager, employee }, 11_000_000);

  test('can book no more', async () => {
    expect(await getOutcome(createAppointment(manager, [employee]))).toBe('storage_full');
  });

  test('still receives answers', async () => {
    expect(await getOutcome(submitReport(employee, appointment))).toBe('ok');
  });

  test('can still remove a phone', async () => {
    expect(await getOutcome(setDeviceStatus(manager, employee.device, 'removed'))).toBe('ok');
  });
});
