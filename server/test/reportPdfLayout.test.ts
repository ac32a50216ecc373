import { reportsApi } from '@crewdocket/domain/api/reports';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { drawSignature } from '@/dev/demo/drawings';
import { createAppointment, submitReport } from '@/test/support/factories';
import { extractPageTexts } from '@/test/support/pdf';
import { createPhoto } from '@/test/support/photos';
import {
  createServiceAppointment,
  submitPhotoReport,
  submitServiceReport,
  uploadPhoto,
} from '@/test/support/reportFixtures';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus } from '@/test/support/workItems';

const server = await setUpTestServer();
const scenario = await createServiceAppointment(server);
const { manager, employee, appointment } = scenario;

async function printPages({ id }, query = {}) {
  return extractPageTexts(await manager.request(reportsApi.getPdf, { params: { id }, query }));
}

test.each([
  ['en-GB', { width: 40, height: 30 }],
  ['en-GB', { width: 30, height: 40 }],
  ['en-US', { width: 30, height: 40 }],
])('a flagged heating service prints on one page in %s with photos of %j', async (locale, size) => {
  const photos = await Promise.all(
    ['red', 'green', 'blue'].map((color) => createPhoto({ ...size, color })),
  );
  const report = await submitServiceReport(scenario, {
    co: 450,
    photos: photos.map(({ hash }) => hash),
  });
  await Promise.all(photos.map((photo) => uploadPhoto(employee, report, photo)));

  expect(await printPages(report, { locale })).toEqual([
    expect.stringContaining('CO is 450 ppm. Normal is up to 200 ppm.'),
  ]);
});

test('a signature shares its page with some of the work, wherever the page ends', async () => {
  for (const lineCount of range(34, 48, 2)) {
    const values = {
      work_done: 'Step\n'.repeat(lineCount),
      signed_by: 'Ana',
      signature: drawSignature(0),
    };

    const pages = await printPages(await submitReport(employee, appointment, { values }));

    expect(pages.at(-1)).toMatch(/Step.*Client signature/s);
  }
});

test('a long table repeats its titles on each page', async () => {
  const rows = range(100).map((index) => ({ item: `Part ${index}`, quantity: 1 }));

  const pages = await printPages(await submitServiceReport(scenario, { material_rows: rows }));

  expect(pages.length).toBeGreaterThan(2);
  expect(pages.filter((text) => !text.includes('Item Quantity'))).toEqual([]);
});

test('the visit is the time on the clock, although the report was written a day later', async () => {
  const earlierAppointment = await createAppointment(manager, [employee]);
  await changeStatus(employee, earlierAppointment, 'in_progress', {
    at: getTestInstant({ hours: -24 }),
  });
  const report = await submitReport(employee, earlierAppointment);
  await changeStatus(employee, earlierAppointment, 'done', { at: getTestInstant({ hours: -22 }) });

  expect((await printPages(report))[0]).toContain('Visit\n9 March 2027\n09:00 – 11:00');
});

test('a photo that was given up is not awaited', async () => {
  const photo = await createPhoto();
  const report = await submitPhotoReport(scenario, [photo], 0);

  await employee.request(reportsApi.markPhotosLost, {
    params: { id: report.id },
    body: { hashes: [photo.hash] },
  });

  expect((await printPages(report))[0]).toContain('PHOTOS\n1 of 1 photo could not be sent');
});
