import { reportsApi } from '@crewdocket/domain/api/reports';
import { LIMITS } from '@crewdocket/domain/limits';
import { PdfRenderer } from '@crewdocket/server/pdf/renderer';
import { createWorkerPool } from '@crewdocket/server/workerPool';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { SOURCE_WORKERS } from '@/dev/server/sourceWorkers';
import { createAssignedAppointment } from '@/test/support/factories';
import { createPhoto, describePhoto } from '@/test/support/photos';
import { submitPhotoReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

/** A JPEG padded with trailing zeros to the largest accepted size. */
async function createLargePhoto(color) {
  const { bytes } = await createPhoto({ color });
  return describePhoto(Buffer.concat([bytes], LIMITS.photoBytes));
}

test('photos that exceed the size limit together are reduced to fit it', async () => {
  const scenario = await createAssignedAppointment(server);
  const photos = await Promise.all(['red', 'green', 'blue'].map(createLargePhoto));
  const { id } = await submitPhotoReport(scenario, photos);

  const pdf = await scenario.manager.request(reportsApi.getPdf, { params: { id }, query: {} });

  expect(pdf.size).toBeGreaterThan(2 * LIMITS.photoBytes);
  expect(pdf.size).toBeLessThan(LIMITS.pdfPhotoBytes);
});

test('a full queue refuses the next job at once', async () => {
  const renderer = new PdfRenderer(SOURCE_WORKERS.pdf);
  onTestFinished(() => renderer.close());
  const runStalledTransaction = Object.assign(() => new Promise(() => undefined), {
    companyId: 'busy',
  });

  const jobs = range(1000).map(() => renderer.renderReport(runStalledTransaction, '', 'en'));

  await expect(Promise.race(jobs)).rejects.toMatchObject({ status: 503 });
});

test('a job that outlasts its timeout is aborted', async () => {
  const pool = createWorkerPool(SOURCE_WORKERS.pdf, { threadCount: 1, timeoutMs: 0 });
  onTestFinished(() => pool.close());

  await expect(pool.runJob({})).rejects.toMatchObject({ name: 'AbortError' });
});
