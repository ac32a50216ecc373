import { reportsApi } from '@crewdocket/domain/api/reports';
import { LIMITS } from '@crewdocket/domain/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createAssignedAppointment, createEmployee } from '@/test/support/factories';
import { createPhoto, describePhoto } from '@/test/support/photos';
import { submitPhotoReport, uploadPhoto } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const scenario = await createAssignedAppointment(server);
const colleague = await createEmployee(scenario.manager);
const photo = await createPhoto({ width: 1600, height: 1200 });

function downloadPhoto(reader, report, size = 'full') {
  const params = { id: report.id, hash: photo.hash };
  return reader.request(reportsApi.getPhoto, { params, query: { size } });
}

describe('uploading a photo', () => {
  test('leaves the other photos listed as missing', async () => {
    const otherPhoto = await createPhoto({ color: 'red' });
    const report = await submitPhotoReport(scenario, [photo, otherPhoto], 0);

    const receipt = await uploadPhoto(scenario.employee, report, photo);

    expect(receipt.missingPhotos).toEqual([otherPhoto.hash]);
  });

  test('parallel and later repeats store one photo', async () => {
    const report = await submitPhotoReport(scenario, [photo], 0);
    const sendPhoto = () => uploadPhoto(scenario.employee, report, photo);

    const receipts = [...(await Promise.all([sendPhoto(), sendPhoto()])), await sendPhoto()];

    expect(receipts.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 1, 1]);
  });

  test('bytes that the report does not list are refused', async () => {
    const report = await submitPhotoReport(scenario, [photo], 0);

    const upload = uploadPhoto(scenario.employee, report, await createPhoto({ color: 'red' }));

    await expect(upload).rejects.toThrow('This photo is not part of the report.');
  });

  test.each([
    ['a truncated JPEG', () => photo.bytes.subarray(0, photo.bytes.length / 2)],
    ['an empty file', () => Buffer.alloc(0)],
    ['a PNG', () => sharp(photo.bytes).png().toBuffer()],
    ['a JPEG of 1601 px', () => sharp(photo.bytes).resize(1601).toBuffer()],
  ])('%s is refused', async (_description, createBytes) => {
    const submission = submitPhotoReport(scenario, [describePhoto(await createBytes())]);

    await expect(submission).rejects.toMatchObject({ code: 'invalid_photo' });
  });

  test('a file over the size limit is refused with that limit', async () => {
    const submission = submitPhotoReport(scenario, [
      describePhoto(Buffer.alloc(LIMITS.photoBytes + 1)),
    ]);

    await expect(submission).rejects.toThrow('This file is larger than the limit of 5 MB.');
  });

  test("to a colleague's report is refused", async () => {
    const report = await submitPhotoReport(scenario, [photo], 0);

    await expect(uploadPhoto(colleague, report, photo)).rejects.toMatchObject({ status: 404 });
  });
});

describe('downloading a photo', () => {
  test('returns the uploaded bytes', async () => {
    const file = await downloadPhoto(scenario.manager, await submitPhotoReport(scenario, [photo]));

    expect(describePhoto(Buffer.from(await file.arrayBuffer())).hash).toBe(photo.hash);
  });

  test('returns a thumbnail on request', async () => {
    const file = await downloadPhoto(
      scenario.manager,
      await submitPhotoReport(scenario, [photo]),
      'thumbnail',
    );

    expect(await sharp(await file.arrayBuffer()).metadata()).toMatchObject({
      width: 400,
      height: 300,
    });
  });

  test("from a colleague's report is refused", async () => {
    const report = await submitPhotoReport(scenario, [photo]);

    await expect(downloadPhoto(colleague, report)).rejects.toMatchObject({ status: 404 });
  });
});
