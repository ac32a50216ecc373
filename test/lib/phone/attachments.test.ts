import { randomBytes } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { LIMITS } from '@crewdocket/domain/limits';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { planAttachmentStorage } from '@/lib/phone/attachments/storagePlan';
import { attachFile, createPdfBlob, deleteFile } from '@/test/support/attachments';
import { createEmployee } from '@/test/support/factories';
import { requestReturnVisit } from '@/test/support/phoneAppointments';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem } from '@/test/support/workItems';
import { bookWorkRequest, listOpenRequests } from '@/test/support/workRequests';

import { createPhoneScenario } from './support/scenarios';
import { createSignedInPhone } from './support/testPhone';

const server = await setUpTestServer();
/** Three chunks long. */
const FILE = createPdfBlob(randomBytes(LIMITS.syncBatchBytes).toString('hex'));

function getSpan(days) {
  return { startsAt: getTestInstant({ days }), endsAt: getTestInstant({ days, hours: 1 }) };
}

describe("an appointment's file", () => {
  let manager, employee, appointment, phone, attachment;

  beforeEach(async () => {
    ({ manager, employee, appointment, phone } = await createPhoneScenario(server));
    attachment = await attachFile(manager, 'appointment', appointment, { file: FILE });
  });

  async function expectToOpenWhole() {
    const uri = await phone.engine.attachmentCache.openAttachment(
      phone.state.replica.records.attachments[0],
    );
    const viewedText = await phone.attachmentFiles.files.get(uri).text();
    expect(viewedText === (await FILE.text())).toBe(true);
  }

  /** Returns the offsets of the phone's requests for content, which `send` then answers. */
  function interceptChunks(send = fetch) {
    const offsets = [];
    phone.sendRequest = (url, init) => {
      const offset = new URL(url).searchParams.get('offset');
      if (offset === null) {
        return fetch(url, init);
      }
      offsets.push(Number(offset));
      return send(url, init);
    };
    return offsets;
  }

  test('is fetched ahead, and opens after a restart with no signal', async () => {
    await phone.engine.sync();
    phone.sendRequest = () => Promise.reject(new TypeError('Network request failed'));
    await phone.launch();

    await expectToOpenWhole();
  });

  test('of more than a week ahead is fetched only when it is opened', async () => {
    await editItem(manager, appointment, getSpan(8));
    await phone.engine.sync();

    expect(phone.attachmentFiles.files.size).toBe(0);
    await expectToOpenWhole();
  });

  test('continues where a response was cut off', async () => {
    const headers = { 'content-type': 'application/octet-stream' };
    interceptChunks((url, init) =>
      url.includes('offset=0') ? fetch(url, init) : new Response('Too short', { headers }),
    );
    await phone.engine.sync();
    const offsets = interceptChunks();
    await phone.launch();

    await phone.engine.sync();

    expect(offsets).toEqual([500_000, 1_000_000]);
    await expectToOpenWhole();
  });

  test('that is opened during its download is fetched once', async () => {
    const offsets = interceptChunks();
    await phone.engine.sync({ waitForPhotos: false });

    await expectToOpenWhole();

    expect(offsets).toEqual([0, 500_000, 1_000_000]);
  });

  test('is not fetched onto a nearly full phone', async () => {
    phone.attachmentFiles.getFreeBytes = () => 100_000_000;
    const offsets = interceptChunks();

    await phone.engine.sync();

    expect(offsets).toEqual([]);
  });

  test.each([
    ['the office deletes it', () => deleteFile(manager, attachment)],
    [
      'the work is reassigned',
      () => editItem(manager, appointment, { assigneeIds: [manager.user.id] }),
    ],
    [
      'the phone is suspended',
      () =>
        manager.request(devicesApi.update, {
          params: { id: employee.device.id },
          body: { status: 'suspended' },
        }),
    ],
  ])('leaves the phone when %s', async (_name, endAccess) => {
    await phone.engine.sync();
    await endAccess();

    await phone.engine.sync();

    expect(phone.attachmentFiles.files.size).toBe(0);
  });

  test('leaves the phone at a sign-out in the middle of its download', async () => {
    interceptChunks(async (url, init) => {
      const response = await fetch(url, { ...init, signal: undefined });
      if (url.includes('offset=500000')) {
        await phone.session.signOut();
      }
      return response;
    });

    await phone.engine.sync();

    expect(phone.attachmentFiles.files.size).toBe(0);
  });

  test("reaches the return visit's assignee with the note, which no other phone gets", async () => {
    const colleague = await createEmployee(manager);
    await requestReturnVisit(employee, appointment);
    const [request] = await listOpenRequests(manager);
    const { id } = await bookWorkRequest(manager, request, [colleague]);

    const colleaguePhone = await createSignedInPhone(server, colleague);
    await phone.engine.sync();

    expect(colleaguePhone.state.replica.records).toMatchObject({
      attachments: [{ id: attachment.id, appointmentIds: [id] }],
      returnVisits: [{ id, followUpNotes: [{ text: 'New fan needed' }] }],
    });
    expect(phone.state.replica.records.returnVisits).toEqual([]);
  });
});

describe('with more files than fit', () => {
  const ids = range(3).map((days) => `day ${days}`);
  const input = {
    appointments: ids.map((id, days) => ({ id, status: 'planned', ...getSpan(days) })),
    attachments: ids
      .map((id) => ({ id, appointmentIds: [id], byteCount: LIMITS.phoneAttachmentBytes / 2 }))
      .reverse(),
    storedIds: [],
    now: new Date(TEST_START),
  };

  test('the nearest work gets the room', () => {
    expect(planAttachmentStorage(input).keptIds).toEqual(['day 0', 'day 1']);
  });

  test('the file that was opened last stays', () => {
    const { keptIds } = planAttachmentStorage({ ...input, openedId: 'day 2' });

    expect(keptIds).toEqual(['day 2', 'day 0']);
  });
});
