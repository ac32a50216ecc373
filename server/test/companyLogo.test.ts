import { companyApi } from '@crewdocket/domain/api/company';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createCompany } from '@/test/support/factories';
import { createPhoto } from '@/test/support/photos';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

/** A square of `color` in the bottom right corner of a transparent image. */
function createTransparentPng(width, height, color = 'navy') {
  const square = { create: { width: 8, height: 8, channels: 3, background: color } } as const;
  return sharp({ create: { width, height, channels: 4, background: 'transparent' } })
    .composite([{ input: square, gravity: 'southeast' }])
    .png()
    .toBuffer();
}

function setLogo(manager, bytes) {
  return manager.request(companyApi.setLogo, { file: new Blob([bytes]) });
}

async function getLogo(manager) {
  const file = await manager.request(companyApi.getLogo, {});
  return sharp(await file.arrayBuffer());
}

test('a new logo replaces the old one, as a reduced JPEG', async () => {
  const manager = await createCompany(server);
  await setLogo(manager, await createTransparentPng(10, 10));

  await setLogo(manager, await createTransparentPng(1800, 400));

  const logo = await getLogo(manager);
  expect(await logo.metadata()).toMatchObject({ format: 'jpeg', width: 900, height: 200 });
});

test('transparency becomes white', async () => {
  const manager = await createCompany(server);

  await setLogo(manager, await createTransparentPng(16, 16));

  const logo = await getLogo(manager);
  expect([...(await logo.raw().toBuffer())].slice(0, 3)).toEqual([255, 255, 255]);
});

test('a white logo on a transparent ground is refused with the reason', async () => {
  const upload = setLogo(await createCompany(server), await createTransparentPng(16, 16, 'white'));

  await expect(upload).rejects.toThrow('it would not show on a white page');
});

test.each([
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', async () => (await createPhoto()).bytes.subarray(0, 400)],
  ['an empty file', async () => ''],
])('%s is refused', async (_description, createBytes) => {
  const upload = setLogo(await createCompany(server), await createBytes());

  await expect(upload).rejects.toThrow('A logo must be a PNG, JPEG or WebP image.');
});

test('a very wide image is refused although it has few pixels', async () => {
  const upload = setLogo(await createCompany(server), await createTransparentPng(20_001, 10));

  await expect(upload).rejects.toThrow('at most 20,000 pixels wide');
});

test('a removed logo is gone', async () => {
  const manager = await createCompany(server);
  await setLogo(manager, await createTransparentPng(10, 10));

  await manager.request(companyApi.removeLogo, {});

  await expect(getLogo(manager)).rejects.toMatchObject({ status: 404 });
});
