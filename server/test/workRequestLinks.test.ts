// A request when the appointments before and after it change.
import { clientsApi } from '@crewdocket/domain/api/clients';
import { seriesApi } from '@crewdocket/domain/api/series';
import { syncApi } from '@crewdocket/domain/api/sync';
import { beforeEach, describe, expect, test } from 'vitest';

import { attachFile, downloadFile, listFileNames } from '@/test/support/attachments';
import { createClient } from '@/test/support/clients';
import { createAssignedAppointment, submitReport } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { reportNoAccess, requestReturnVisit } from '@/test/support/phoneAppointments';
import { createSeries, editFollowing, listAppointments } from '@/test/support/series';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem } from '@/test/support/workItems';
import {
  bookWorkRequest,
  deleteWorkRequest,
  editWorkRequest,
  listOpenRequests,
  postponeAppointment,
} from '@/test/support/workRequests';

const server = await setUpTestServer();
const NEW_SITE = { address: '9 Dock Road', lat: 51.1, lng: 0.9 };

let manager, employee, appointment;

beforeEach(async () => {
  ({ manager, employee, appointment } = await createAssignedAppointment(server));
});

async function getRequest() {
  return (await listOpenRequests(manager))[0];
}

async function bookRequest() {
  return bookWorkRequest(manager, await getRequest(), [employee]);
}

test("a postponed visit is booked at its series' new address", async () => {
  await createSeries(manager, [employee]);
  const [, first, second] = await listAppointments(manager);
  await postponeAppointment(manager, second);

  await editFollowing(manager, first, NEW_SITE);

  expect(await bookRequest()).toMatchObject({ id: second.id, ...NEW_SITE });
});

describe.each([
  ['cancelled', ({ id }) => manager.request(seriesApi.cancelFollowing, { params: { id } })],
  ['deleted', ({ id }) => manager.request(seriesApi.deleteFollowing, { params: { id } })],
  [
    'shortened',
    (anchor) => editFollowing(manager, anchor, { repeat: { unit: 'week', interval: 1, count: 2 } }),
  ],
])('a series that is %s from its second appointment', (_name, endSeries) => {
  test('keeps only the earlier postponed appointment to schedule', async () => {
    await createSeries(manager, [employee]);
    const [, first, second, , fourth] = await listAppointments(manager);
    await postponeAppointment(manager, first);
    await postponeAppointment(manager, fourth);

    await endSeries(second);

    expect(await listOpenRequests(manager)).toMatchObject([{ appointment: { id: first.id } }]);
  });
});

describe('the request of a postponed appointment', () => {
  beforeEach(async () => {
    await postponeAppointment(manager, appointment);
  });

  test("keeps its own address, without the appointment's new coordinates", async () => {
    await editWorkRequest(manager, await getRequest(), { address: '4 Quay Road' });

    await editItem(manager, appointment, NEW_SITE);

    expect(await getRequest()).toMatchObject({ address: '4 Quay Road', lat: null });
  });

  test('follows when the typed client is linked to a record', async () => {
    const { id } = await createClient(manager);
    const groups = [{ clientName: appointment.clientName, address: appointment.address }];

    await manager.request(clientsApi.linkAppointments, { params: { id }, body: { groups } });

    expect(await bookRequest()).toMatchObject({ clientId: id });
  });

  test('shows that an offline phone started the work', async () => {
    await changeStatus(employee, appointment, 'in_progress');

    expect(await getRequest()).toMatchObject({ hasLateWork: true });
  });

  test("brings a late note to the assignee's phone", async () => {
    await requestReturnVisit(employee, appointment);
    const { id } = await bookRequest();

    const { entries } = await employee.request(syncApi.getRecords, {
      params: { collection: 'returnVisits' },
      body: { from: TEST_START, to: getTestInstant({ days: 7 }), ids: [id] },
    });

    expect(entries).toMatchObject([{ record: { followUpNotes: [{ text: 'New fan needed' }] } }]);
  });

  test('passes on the files of the appointment if that is deleted', async () => {
    await attachFile(manager, 'appointment', appointment);
    await deleteItem(manager, appointment);

    const booked = await bookRequest();

    expect(await listFileNames(manager, 'appointment', booked)).toEqual(['Layout.pdf']);
  });
});

describe('the request after No access', () => {
  beforeEach(async () => {
    await reportNoAccess(employee, appointment, { at: getTestInstant({ hours: -2 }) });
  });

  test("follows a correction of the appointment's address", async () => {
    await editItem(manager, appointment, NEW_SITE);

    expect(await getRequest()).toMatchObject(NEW_SITE);
  });

  test('is withdrawn when the appointment is corrected and reopened', async () => {
    await editItem(manager, appointment, NEW_SITE);

    await changeStatus(manager, appointment, 'planned');

    expect(await listOpenRequests(manager)).toEqual([]);
  });

  test.each([
    ['a note for another visit', () => requestReturnVisit(employee, appointment)],
    ['a file', async () => attachFile(manager, 'work_request', await getRequest())],
  ])('that has gained %s stays when the appointment is reopened', async (_name, addToRequest) => {
    await addToRequest();

    await changeStatus(manager, appointment, 'planned');

    expect(await listOpenRequests(manager)).toHaveLength(1);
  });

  test.each([
    ['an earlier', false, -3],
    ['a later', true, -1],
  ])('with %s report has hasLateWork %s', async (_name, hasLateWork, hours) => {
    await submitReport(employee, appointment, { submittedAt: getTestInstant({ hours }) });

    expect(await getRequest()).toMatchObject({ hasLateWork });
  });
});

describe('once a return visit is booked', () => {
  let returnVisit, files;

  beforeEach(async () => {
    await requestReturnVisit(employee, appointment);
    files = [
      await attachFile(manager, 'appointment', appointment),
      await attachFile(manager, 'work_request', await getRequest()),
    ];
    returnVisit = await bookRequest();
  });

  async function finishReturnVisit() {
    await submitReport(employee, returnVisit);
    await changeStatus(employee, returnVisit, 'done');
  }

  function listDownloadOutcomes() {
    return Promise.all(files.map((file) => getOutcome(downloadFile(manager, file))));
  }

  test.each([
    ['was finished', finishReturnVisit],
    ['had no access', () => reportNoAccess(employee, returnVisit)],
  ])(
    'a note that arrives after it %s is in the one open request',
    async (_name, endAppointment) => {
      await endAppointment();

      await requestReturnVisit(employee, appointment, { note: 'Seal' });

      const requests = await listOpenRequests(manager);
      expect(requests).toMatchObject([{ sourceAppointment: { id: returnVisit.id } }]);
      expect(requests[0].followUpNotes.map(({ text }) => text)).toContain('Seal');
    },
  );

  test("deleting it deletes only the request's file", async () => {
    await deleteItem(manager, returnVisit);

    expect(await listDownloadOutcomes()).toEqual(['ok', 'not_found']);
  });

  test('the files of deleted visits stay until the request after them is deleted', async () => {
    await requestReturnVisit(employee, returnVisit);
    await deleteItem(manager, appointment);
    await deleteItem(manager, returnVisit);
    expect(await listDownloadOutcomes()).toEqual(['ok', 'ok']);

    await deleteWorkRequest(manager, await getRequest());

    expect(await listDownloadOutcomes()).toEqual(['not_found', 'not_found']);
  });
});

test('a late No access opens no request once the return visit is finished', async () => {
  await reportNoAccess(employee, appointment);
  const returnVisit = await bookRequest();
  await submitReport(employee, returnVisit);
  await changeStatus(employee, returnVisit, 'done');

  await reportNoAccess(employee, appointment);

  expect(await listOpenRequests(manager)).toEqual([]);
});
