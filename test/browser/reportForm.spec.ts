import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import sharp from 'sharp';

import { createAssignedAppointment, submitReport } from '@/test/support/factories';
import { createPhoto } from '@/test/support/photos';
import { ALL_KIND_FIELDS, buildField } from '@/test/support/templateFields';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, signInAs } from './support/phone';
import {
  drawStroke,
  openReportForm,
  pressSubmit,
  signReport,
  startDraft,
  takePhoto,
  waitForReport,
} from './support/reportForm';

test('Required fields block submit', async ({ server, openPhone }) => {
  const fields = ALL_KIND_FIELDS.map((field) => ({
    ...field,
    required: field.kind === 'signature',
  }));
  const { page, manager } = await startDraft(server, openPhone, fields);

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByRole('alert')).toHaveText('A signature is required');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessible(page);
  expect((await manager.request(reportsApi.list, { query: {} })).items).toEqual([]);
});

test('Offline submit is sent once', async ({ server, openPhone, openConsole }) => {
  const { page, manager, appointment } = await startDraft(server, openPhone);
  await page.context().setOffline(true);
  await page.getByLabel('Work done').fill('Replaced the valve');

  await pressSubmit(page);
  await expect(page.getByText('Queued.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Received by the office.')).toBeVisible();

  const consolePage = await openConsole(manager, '/console/reports');
  await expect(consolePage.getByText(appointment.title)).toHaveCount(1);
});

test('Template change leaves drafts alone', async ({ server, openPhone }) => {
  const { page, manager } = await startDraft(server, openPhone);
  await page.getByLabel('Work done').fill('Replaced the valve');

  const body = { fields: [buildField('Flue reading')] };
  const newTemplate = await manager.request(templatesApi.create, { body });
  await page.waitForFunction((id) => JSON.stringify(localStorage).includes(id), newTemplate.id);
  await page.reload();

  await expect(page.getByLabel('Work done')).toHaveValue('Replaced the valve');
  await expect(page.getByText('Flue reading')).toBeHidden();
  await pressSubmit(page);
  expect((await waitForReport(manager)).templateVersion).toBe(1);
});

test('answers of all nine kinds survive a restart and arrive', async ({ server, openPhone }) => {
  const { page, manager } = await startDraft(server, openPhone, ALL_KIND_FIELDS);
  await takePhoto(page);
  await expect(page.getByLabel('Photo 1 of 1')).toBeVisible();
  await page.getByLabel('Serial').fill('007');
  await page.getByLabel('Pressure').fill('12,5');
  await page.getByLabel('Next service').fill('2028-03-01');
  await page.getByLabel('Left at').fill('14:30');
  await page.getByRole('radio', { name: 'No' }).click();
  await page.getByRole('radio', { name: 'Oil' }).click();
  await page.getByLabel('Work done').fill('valve');
  await signReport(page);

  await page.reload();
  await pressSubmit(page);

  expect((await waitForReport(manager)).values).toMatchObject({
    serial: '007',
    work_done: 'valve',
    pressure: 12.5,
    next_service: '2028-03-01',
    left_at: '14:30',
    solved: false,
    fuel: 'Oil',
    photos: [expect.any(String)],
    signature: { strokes: [expect.any(Array)] },
  });
});

test('text, a photo and a signature take at most 12 taps offline', async ({
  server,
  openPhone,
}) => {
  const { employee, appointment } = await createAssignedAppointment(server);
  const page = await signInAs(openPhone, employee);
  await page.context().setOffline(true);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await openReportForm(page, appointment.title);
  await page.getByLabel('Work done').click();
  await page.keyboard.type('valve');
  await takePhoto(page);
  await signReport(page);
  await pressSubmit(page);

  await expect(page.getByText('Queued.')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(12);
});

test('a photo with EXIF orientation 6 arrives upright at 1200 × 1600', async ({
  server,
  openPhone,
}) => {
  const { page, manager } = await startDraft(server, openPhone, [buildField('Photos', 'photo')]);
  const { bytes } = await createPhoto({ width: 4000, height: 3000 });
  const buffer = await sharp(bytes).withMetadata({ orientation: 6 }).toBuffer();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await (await fileChooser).setFiles({ name: 'boiler.jpg', mimeType: 'image/jpeg', buffer });
  await pressSubmit(page);

  const { id, values } = await waitForReport(manager);
  const params = { id, hash: values.photos[0] };
  const photo = await manager.request(reportsApi.getPhoto, { params, query: {} });
  const { width, height, orientation } = await sharp(await photo.arrayBuffer()).metadata();
  expect({ width, height, orientation }).toEqual({ width: 1200, height: 1600 });
});

test('long strokes in any direction draw ink and move nothing', async ({ server, openPhone }) => {
  const { page } = await startDraft(server, openPhone);
  await page.getByText('Tap to sign').click();
  const area = page.getByLabel('Signing area');
  const initialBounds = await area.boundingBox();

  await drawStroke(page, [0.01, 0.5], [0.5, 0.5], [0.99, 0.5]);
  await drawStroke(page, [0.99, 0.6], [0.5, 0.6], [0.01, 0.6]);
  await drawStroke(page, [0.5, 0.01], [0.5, 0.5], [0.5, 0.99]);
  await drawStroke(page, [0.6, 0.99], [0.6, 0.5], [0.6, 0.01]);

  const fourStrokesOfThreePoints = /^(M\d+ \d+L\d+( \d+){5}){4}$/;
  await expect(area.locator('path').first()).toHaveAttribute('d', fourStrokesOfThreePoints);
  expect(await area.boundingBox()).toEqual(initialBounds);
  await expectAccessible(page);
});

test('every stroke is kept across a rotation', async ({ server, openPhone }) => {
  const fields = [buildField('Signature', 'signature')];
  const { page, manager } = await startDraft(server, openPhone, fields);
  await page.getByText('Tap to sign').click();
  await drawStroke(page, [0.1, 0.1], [0.9, 0.9]);
  const ink = page.getByLabel('Signing area').locator('path').first();
  await expect(ink).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(ink).toBeInViewport({ ratio: 0.9 });
  await drawStroke(page, [0.1, 0.5], [0.9, 0.5]);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await pressSubmit(page);

  expect((await waitForReport(manager)).values.signature.strokes).toHaveLength(2);
});

test('a report from another phone is opened and shared as a PDF', async ({ server, openPhone }) => {
  const { employee, appointment } = await createAssignedAppointment(server);
  const { hash, file } = await createPhoto();
  const values = { work_done: 'Replaced the valve', photos: [hash] };
  const { id } = await submitReport(employee, appointment, { values });
  await employee.request(reportsApi.uploadPhoto, { params: { id }, file });
  const page = await signInAs(openPhone, employee);

  await chooseFromMenu(page, 'My reports');
  await expect(page.getByText('Received by the office')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /No\. 1/ }).click();
  await expect(page.getByAltText('Report photo')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  expect((await download).suggestedFilename()).toBe('Report-1-Hotel-Marina.pdf');
});
