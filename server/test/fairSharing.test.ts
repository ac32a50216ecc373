import { once } from 'node:events';
import { request as startHttpRequest } from 'node:http';

import { authApi } from '@crewdocket/domain/api/auth';
import { companyApi } from '@crewdocket/domain/api/company';
import { exportsApi } from '@crewdocket/domain/api/exports';
import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { PdfRenderer } from '@crewdocket/server/pdf/renderer';
import { noop, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createAssignedAppointment, createCompany, submitReport } from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { createPhoto } from '@/test/support/photos';
import { setUpTestServer } from '@/test/support/vitestServer';

const BLOCKED_SESSIONS_QUERY = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

const server = await setUpTestServer();

/** Declares 5 MB, and sends only `sentText`. */
async function startPartialUpload({ accessToken }, sentText) {
  const upload = startHttpRequest(`${server.url}/api/company/logo`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${accessToken}`,
      expect: '100-continue',
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 5_000_000,
    },
  }).on('error', noop);
  await once(upload, 'continue');
  await new Promise((resolve) => upload.write(sentText, resolve));
  return upload;
}

test("one company's blocked transactions leave connections for the others", async () => {
  const [busyManager, quietManager] = [await createCompany(server), await createCompany(server)];
  const lockHolder = await connectToDatabase(server.config.DATABASE_URL);
  await lockHolder.query(
    `begin; select from companies where id = '${busyManager.company.id}' for update`,
  );
  const blockedWrites = countOutcomes(
    range(20).map(() => busyManager.request(companyApi.regenerateJoinCode, {})),
  );
  await expect
    .poll(() => queryDatabase(server.config.DATABASE_URL, BLOCKED_SESSIONS_QUERY))
    .toHaveLength(8);

  const quietOutcome = await getOutcome(quietManager.request(authApi.getAccount, {}));
  await lockHolder.end();

  expect(quietOutcome).toBe('ok');
  expect(await blockedWrites).toEqual({ ok: 20 });
});

test("a company's third ZIP waits unstarted, and another company's does not", async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await submitReport(employee, appointment);
  const renderReport = vi
    .spyOn(PdfRenderer.prototype, 'renderReport')
    .mockReturnValue(new Promise(noop));
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    renderReport.mockRestore();
  });
  const downloadZip = (client) =>
    client.request(exportsApi.getReportsZip, { query: {} }, { signal: controller.signal });

  void countOutcomes(range(5).map(() => downloadZip(manager)));
  await vi.waitUntil(() => renderReport.mock.calls.length >= 2, { timeout: 20_000 });

  expect(await getOutcome(downloadZip(await createCompany(server)))).toBe('ok');
  expect(renderReport).toHaveBeenCalledTimes(2);
});

test.each([
  ['before the file', '--x'],
  [
    'inside the file',
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
  ],
])("uploads that break off %s give back the company's capacity", async (_name, sentText) => {
  const manager = await createCompany(server);
  const uploads = await Promise.all(range(14).map(() => startPartialUpload(manager, sentText)));
  await manager.request(authApi.getAccount, {});
  uploads.forEach((upload) => upload.destroy());

  const { file } = await createPhoto();

  expect(await getOutcome(manager.request(companyApi.setLogo, { file }, { timeoutMs: 8000 }))).toBe(
    'ok',
  );
});
