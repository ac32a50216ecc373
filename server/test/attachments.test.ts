import { randomBytes } from 'node:crypto';

import { clientsApi } from '@crewdocket/domain/api/clients';
import { seriesApi } from '@crewdocket/domain/api/series';
import { LIMITS } from '@crewdocket/domain/limits';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  attachFile,
  createPdfBlob,
  deleteFile,
  downloadFile,
  listFileNames,
} from '@/test/support/attachments';
import { mergeClients } from '@/test/support/clients';
import {
  createAppointment,
  createAssignedAppointment,
  submitReport,
} from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { createOnPhone, requestReturnVisit } from '@/test/support/phoneAppointments';
import { createSeries, listAppointments } from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem } from '@/test/support/workItems';
import { bookWorkRequest, listOpenRequests } from '@/test/support/workRequests';

const server = await setUpTestServer();
let manager, employee, appointment;

beforeEach(async () => {
  ({ manager, employee, appointment } = await createAssignedAppointment(server));
});

function attachToAppointment(options) {
  return attachFile(manager, 'appointment', appointment, options);
}

async function createImage(format) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return new Blob([await image.toFormat(format).toBuffer()]);
}

function encodeNoise(format, options) {
  const raw = { width: 400, height: 300, channels: 3 };
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  return sharp(pixels, { raw }).toFormat(format, options).toBuffer();
}

function createClient(name) {
  return manager.request(clientsApi.create, { body: { name } });
}

async function readBytes(blob) {
  return Buffer.from(await blob.arrayBuffer());
}

describe('an upload', () => {
  test.each([
    ['jpeg', 'Meter.JPEG', 'Meter.JPEG'],
    ['png', 'Meter.pdf', 'Meter.pdf.png'],
    ['webp', '../Meter\u202Eexe', '.._Meter_exe.webp'],
  ])('of a %s named %j is stored as %j', async (format, name, expectedName) => {
    const attachment = await attachToAppointment({ name, file: await createImage(format) });

    expect(attachment).toMatchObject({ name: expectedName, contentType: `image/${format}` });
  });

  test.each([
    ['nothing', () => new Blob([])],
    ['HTML', () => new Blob(['<html>%PDF-1.7 %%EOF</html>'])],
    ['an SVG', () => new Blob(['<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'])],
    ['half a PDF', () => createPdfBlob().slice(0, 12)],
    ['a GIF', () => createImage('gif')],
  ])('of %s is refused, whatever its name', async (_name, createFile) => {
    const upload = attachToAppointment({ name: 'Layout.pdf', file: await createFile() });

    expect(await getOutcome(upload)).toBe('invalid_file');
  });

  test.each([
    ['jpeg', { progressive: false }],
    ['jpeg', { progressive: true }],
    ['png', { progressive: false }],
    ['png', { progressive: true }],
    ['webp', {}],
  ])('of a truncated %s with %j is refused', async (format, options) => {
    const content = await encodeNoise(format, options);

    const upload = attachToAppointment({ file: new Blob([content.subarray(0, -2000)]) });

    expect(await getOutcome(upload)).toBe('invalid_file');
  });

  test.each([
    [5000, 'ok'],
    [4000, 'invalid_file'],
  ])('of %d bytes of a linearized PDF of 5000 gets %s', async (byteCount, expected) => {
    const start = '%PDF-1.7\n1 0 obj\n<< /Linearized 1 /L 5000 /N 1 >>\nendobj\n%%EOF\n';

    const upload = attachToAppointment({ file: new Blob([start.padEnd(byteCount)]) });

    expect(await getOutcome(upload)).toBe(expected);
  });

  test('of a complete PDF that declares too great a length is accepted', async () => {
    const start = '%PDF-1.7\n1 0 obj\n<< /Linearized 1 /L 5000 /N 1 >>\nendobj\n';

    const upload = attachToAppointment({ file: new Blob([start.padEnd(4000), '%%EOF\n']) });

    expect(await getOutcome(upload)).toBe('ok');
  });

  test('of a PNG that is damaged in the middle is refused', async () => {
    const content = (await encodeNoise('png')).fill(0, 100_000, 101_000);

    const upload = attachToAppointment({ file: new Blob([content]) });

    expect(await getOutcome(upload)).toBe('invalid_file');
  });

  test('of an image that is too large to decode is accepted', async () => {
    const image = sharp({ create: { width: 4000, height: 3200, channels: 3, background: 'teal' } });
    const file = new Blob([await image.jpeg({ progressive: true }).toBuffer()]);

    expect(await attachToAppointment({ file })).toMatchObject({ contentType: 'image/jpeg' });
  });

  test('of the largest size comes back whole', async () => {
    const file = createPdfBlob(randomBytes(LIMITS.attachmentBytes - createPdfBlob('').size));

    const download = await downloadFile(employee, await attachToAppointment({ file }));

    expect((await readBytes(download)).equals(await readBytes(file))).toBe(true);
  });

  test('above the largest size is refused', async () => {
    const file = createPdfBlob(Buffer.alloc(LIMITS.attachmentBytes));

    expect(await getOutcome(attachToAppointment({ file }))).toBe('payload_too_large');
  });

  test('that is repeated stores one file', async () => {
    await Promise.all([attachToAppointment(), attachToAppointment()]);

    expect(await listFileNames(manager, 'appointment', appointment)).toEqual(['Layout.pdf']);
  });

  test('beside eleven others leaves ten files', async () => {
    const uploads = range(12).map((index) => attachToAppointment({ name: `${index}.pdf` }));

    expect(await countOutcomes(uploads)).toEqual({ ok: 10, conflict: 2 });
  });
});

describe('a download', () => {
  test.each([
    [{ offset: 1, length: 3 }, 'PDF'],
    [{ offset: 20, length: 100 }, '%%EOF\n'],
    [{ offset: 100 }, ''],
  ])('of the slice %j is %j', async (slice, expected) => {
    const download = await downloadFile(manager, await attachToAppointment(), slice);

    expect(await download.text()).toBe(expected);
  });

  test('is never displayed by a browser', async () => {
    const { id } = await attachToAppointment({ name: "O'Brien (1).pdf" });

    const { headers } = await fetch(`${server.url}/api/attachments/${id}/content`, {
      headers: { authorization: `Bearer ${manager.accessToken}` },
    });

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': "attachment; filename*=UTF-8''O%27Brien%20%281%29.pdf",
    });
  });
});

describe('an assignee', () => {
  test.each([
    [
      'is taken off the appointment',
      () => editItem(manager, appointment, { assigneeIds: [manager.user.id] }),
    ],
    ['has the appointment cancelled', () => changeStatus(manager, appointment, 'cancelled')],
  ])('who %s cannot fetch its file', async (_name, endAccess) => {
    const attachment = await attachToAppointment();

    await endAccess();

    expect(await getOutcome(downloadFile(employee, attachment))).toBe('not_found');
  });

  test.each([
    [6, 'ok'],
    [8, 'not_found'],
  ])('who fetches a file %i days after finishing gets %s', async (days, expected) => {
    const attachment = await attachToAppointment();
    await submitReport(employee, appointment);
    await changeStatus(employee, appointment, 'done');

    server.clock.setTime(getTestInstant({ days }));

    expect(await getOutcome(downloadFile(employee, attachment))).toBe(expected);
  });

  test.each([-200, 200])('can fetch the file of unfinished work %i days away', async (days) => {
    const span = { startsAt: getTestInstant({ days }), endsAt: getTestInstant({ days, hours: 1 }) };
    await editItem(manager, appointment, span);

    expect(await getOutcome(downloadFile(employee, await attachToAppointment()))).toBe('ok');
  });
});

describe("a client's file", () => {
  let client, attachment;

  beforeEach(async () => {
    client = await createClient('Hotel Marina');
    attachment = await attachFile(manager, 'client', client);
  });

  test("is open to the assignees of the client's appointments", async () => {
    await createAppointment(manager, [employee], { clientId: client.id });

    expect(await getOutcome(downloadFile(employee, attachment))).toBe('ok');
  });

  test('is closed to someone whose appointment only has the same name', async () => {
    expect(await getOutcome(downloadFile(employee, attachment))).toBe('not_found');
  });

  test('is closed to a former assignee who creates an appointment for the client', async () => {
    const earlier = await createAppointment(manager, [employee], { clientId: client.id });
    await changeStatus(manager, earlier, 'cancelled');

    await createOnPhone(employee, { clientId: client.id });

    expect(await getOutcome(downloadFile(employee, attachment))).toBe('not_found');
  });

  test('moves with a merge', async () => {
    const kept = await createClient('Marina Hotel');

    await mergeClients({ manager, client: kept, duplicate: client });

    expect(await listFileNames(manager, 'client', kept)).toEqual(['Layout.pdf']);
  });

  test('that both records have stays once after a merge', async () => {
    const kept = await createClient('Marina Hotel');
    await attachFile(manager, 'client', kept);

    await mergeClients({ manager, client: kept, duplicate: client });

    expect(await listFileNames(manager, 'client', kept)).toEqual(['Layout.pdf']);
  });

  test('is deleted with the client', async () => {
    await manager.request(clientsApi.delete, { params: { id: client.id } });

    expect(await getOutcome(downloadFile(manager, attachment))).toBe('not_found');
  });
});

describe('in a series', () => {
  let first, second, attachment;

  beforeEach(async () => {
    await createSeries(manager, [employee]);
    [, first, second] = await listAppointments(manager);
    attachment = await attachFile(manager, 'series', { id: first.seriesId }, { name: 'Plan.pdf' });
  });

  test("a visit shows the series' file, and not the first visit's own", async () => {
    await attachFile(manager, 'appointment', first);

    expect(await listFileNames(manager, 'appointment', second)).toEqual(['Plan.pdf']);
  });

  test('the file outlasts the first visit', async () => {
    await deleteItem(manager, first);

    expect(await getOutcome(downloadFile(employee, attachment))).toBe('ok');
  });

  test('the file is deleted with the last visit', async () => {
    await manager.request(seriesApi.deleteFollowing, { params: { id: first.id } });

    expect(await getOutcome(downloadFile(manager, attachment))).toBe('not_found');
  });
});

describe('a return visit', () => {
  async function bookReturnVisit(source, requestFileName) {
    await requestReturnVisit(employee, source);
    const [request] = await listOpenRequests(manager);
    await attachFile(manager, 'work_request', request, { name: requestFileName });
    return bookWorkRequest(manager, request, [employee]);
  }

  test('shows the files of every visit and request before it', async () => {
    await attachToAppointment();

    const third = await bookReturnVisit(await bookReturnVisit(appointment, 'Fan.pdf'), 'Seal.pdf');

    expect(await listFileNames(manager, 'appointment', third)).toEqual([
      'Layout.pdf',
      'Fan.pdf',
      'Seal.pdf',
    ]);
  });

  test('keeps the file of a first visit that is deleted', async () => {
    const attachment = await attachToAppointment();
    await bookReturnVisit(appointment, 'Fan.pdf');

    await deleteItem(manager, appointment);

    expect(await getOutcome(downloadFile(employee, attachment))).toBe('ok');
  });
});

test.each([
  ['the file', (attachment) => deleteFile(manager, attachment)],
  ['its appointment', () => deleteItem(manager, appointment)],
])('deleting %s removes the content', async (_name, remove) => {
  const attachment = await attachToAppointment();

  await remove(attachment);

  expect(await getOutcome(downloadFile(manager, attachment))).toBe('not_found');
});
