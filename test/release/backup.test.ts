import { reportsApi } from '@crewdocket/domain/api/reports';
import { expect, test } from 'vitest';

import { createHttpBackend } from '@/services/implementations/httpBackend';
import { dumpDatabase } from '@/test/support/backups';
import { createAssignedAppointment, createCompany, submitReport } from '@/test/support/factories';
import { createPhoto } from '@/test/support/photos';

import { createReleaseEnvironment } from './support/environment';

/** Backs up `sourceUrl`, restores it into an empty database, and returns a backend for the copy. */
async function startRestoredServer({ databaseUrl: sourceUrl, settings }) {
  const target = await createReleaseEnvironment();
  const restoreDump = await dumpDatabase(sourceUrl);
  await restoreDump(target.databaseUrl);

  const { url } = await target.startProcess({ TOKEN_SECRET: settings.TOKEN_SECRET });
  return createHttpBackend(url);
}

async function createReportWithPhoto(server) {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const photo = await createPhoto();
  const signature = { width: 300, height: 100, strokes: [[1.5, 2, 30, 40.25]] };
  const values = {
    work_done: 'Détartrage \\ "ballon" 🔧\n\t漢字',
    photos: [photo.hash],
    signature,
  };
  const { id } = await submitReport(employee, appointment, { values });
  await employee.request(reportsApi.uploadPhoto, { params: { id }, file: photo.file });
  return { manager, photo, report: await manager.request(reportsApi.get, { params: { id } }) };
}

test('a restored backup returns reports and photos byte for byte', async () => {
  const source = await createReleaseEnvironment();
  const { manager, photo, report } = await createReportWithPhoto(await source.startProcess());
  const options = { accessToken: manager.accessToken };
  const params = { id: report.id, hash: photo.hash };

  const restored = await startRestoredServer(source);

  expect(await restored.request(reportsApi.get, { params }, options)).toEqual(report);
  const file = await restored.request(reportsApi.getPhoto, { params, query: {} }, options);
  expect(Buffer.from(await file.arrayBuffer())).toEqual(photo.bytes);
});

test('a restored backup keeps companies apart', async () => {
  const source = await createReleaseEnvironment();
  const server = await source.startProcess();
  await createReportWithPhoto(server);
  const { accessToken } = await createCompany(server);

  const restored = await startRestoredServer(source);

  const { items } = await restored.request(reportsApi.list, { query: {} }, { accessToken });
  expect(items).toEqual([]);
});
