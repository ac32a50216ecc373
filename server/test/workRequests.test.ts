import { randomUUID } from 'node:crypto';

import { agendaApi } from '@crewdocket/domain/api/agenda';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { planningApi } from '@crewdocket/domain/api/planning';
import { workRequestsApi } from '@crewdocket/domain/api/workRequests';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { reportNoAccess, requestReturnVisit } from '@/test/support/phoneAppointments';
import { createSeries, listAppointments } from '@/test/support/series';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem, listAlerts } from '@/test/support/workItems';
import {
  bookWorkRequest,
  createWorkRequest,
  deleteWorkRequest,
  editWorkRequest,
  listOpenRequests,
  postponeAppointment,
} from '@/test/support/workRequests';

const server = await setUpTestServer();
const WEEK = { from: TEST_START, to: getTestInstant({ days: 7 }) };
let manager, employee, appointment, request;

beforeEach(async () => {
  ({ manager, employee, appointment } = await createAssignedAppointment(server));
});

function bookRequest(overrides = {}) {
  return bookWorkRequest(manager, request, [employee], overrides);
}

function getLinkedRequests({ id }) {
  return manager.request(workRequestsApi.listLinked, { params: { id } });
}

describe('a request', () => {
  const SITE = { address: '18 Mill Lane', lat: 51.1, lng: 0.9 };

  beforeEach(async () => {
    request = await createWorkRequest(manager, { ...SITE, notes: 'Part 0020 1438' });
  });

  test('that is created again stays one', async () => {
    await createWorkRequest(manager, { id: request.id, title: 'Other' });

    expect(await listOpenRequests(manager)).toEqual([request]);
  });

  test('gives its details to the appointment', async () => {
    expect(await bookRequest()).toMatchObject({
      ...SITE,
      title: 'Replace fan',
      client: 'Birch Dental',
      notes: 'Part 0020 1438',
    });
  });

  test('leaves the list once it is booked', async () => {
    await bookRequest();

    expect(await listOpenRequests(manager)).toEqual([]);
  });

  test('that two managers book at once makes one appointment', async () => {
    expect(await countOutcomes([bookRequest(), bookRequest()])).toEqual({ ok: 1, conflict: 1 });
    expect(await listAppointments(manager, { search: 'fan' })).toHaveLength(1);
  });

  test('answers a repeated booking with the same appointment', async () => {
    const id = randomUUID();

    expect(await bookRequest({ id })).toEqual(await bookRequest({ id }));
  });

  test('stays open when its booking is refused', async () => {
    expect(await getOutcome(bookRequest({ id: appointment.id }))).toBe('invalid_input');
    expect(await listOpenRequests(manager)).toEqual([request]);
  });

  test.each([
    ['booking', () => bookRequest()],
    ['edit', () => editWorkRequest(manager, request, { title: 'Other' })],
  ])("refuses a %s that missed someone else's edit", async (_name, sendStale) => {
    await editWorkRequest(manager, request, { reason: 'waiting_for_parts' });

    expect(await getOutcome(sendStale())).toBe('stale_revision');
  });

  test('cannot be deleted once it is booked', async () => {
    await bookRequest();

    await expect(deleteWorkRequest(manager, request)).rejects.toThrow('already been booked');
  });

  test('drops its coordinates with its address', async () => {
    const edited = await editWorkRequest(manager, request, { address: '9 Dock Road' });

    expect(edited).toMatchObject({ lat: null, lng: null });
  });

  test('can be booked after its client was deleted', async () => {
    const client = await manager.request(clientsApi.create, { body: { name: 'Birch Dental' } });
    request = await editWorkRequest(manager, request, { clientId: client.id });
    await manager.request(clientsApi.delete, { params: { id: client.id } });

    expect(await bookRequest()).toMatchObject({ clientId: null, client: 'Birch Dental' });
  });
});

describe('a return visit', () => {
  let colleague;

  beforeEach(async () => {
    colleague = await createEmployee(manager, { displayName: 'Sara Conti' });
    appointment = await createAppointment(manager, [employee, colleague]);
    await requestReturnVisit(employee, appointment, { note: 'Fan' });
    [request] = await listOpenRequests(manager);
  });

  test('and its first visit link to each other', async () => {
    const returnVisit = await bookRequest();

    expect((await getLinkedRequests(returnVisit)).origin.sourceAppointment.id).toBe(appointment.id);
    expect((await getLinkedRequests(appointment)).followUp.appointment.id).toBe(returnVisit.id);
  });

  test("that is booked takes a late colleague's note, and no second request opens", async () => {
    const returnVisit = await bookRequest();

    await requestReturnVisit(colleague, appointment, { note: 'Seal' });

    expect(await listOpenRequests(manager)).toEqual([]);
    expect((await getLinkedRequests(returnVisit)).origin.followUpNotes).toMatchObject([
      { authorName: 'Luca Bell', text: 'Fan' },
      { authorName: 'Sara Conti', text: 'Seal' },
    ]);
  });

  test("that was deleted opens again for a late colleague's note", async () => {
    await deleteWorkRequest(manager, request);

    await requestReturnVisit(colleague, appointment, { note: 'Seal' });

    expect(await listOpenRequests(manager)).toMatchObject([{ id: request.id }]);
  });

  test("can be edited while a colleague's note arrives", async () => {
    await requestReturnVisit(colleague, appointment, { note: 'Seal' });

    const edited = await editWorkRequest(manager, request, { notes: 'Ordered' });

    expect(edited).toMatchObject({ notes: 'Ordered', followUpNotes: { length: 2 } });
  });
});

test('reopening a visit that had no access withdraws its request', async () => {
  await reportNoAccess(employee, appointment);

  await changeStatus(manager, appointment, 'planned');

  expect(await listOpenRequests(manager)).toEqual([]);
});

describe('a postponed appointment', () => {
  let undo;

  beforeEach(async () => {
    ({ undo } = await postponeAppointment(manager, appointment));
    [request] = await listOpenRequests(manager);
  });

  test('becomes a request of its length', () => {
    expect(request).toMatchObject({
      title: 'Boiler service',
      reason: 'postponed',
      durationMinutes: 60,
    });
  });

  test('leaves the board', async () => {
    const schedule = await manager.request(agendaApi.getSchedule, { query: WEEK });

    expect(schedule.appointments).toEqual([]);
  });

  test('is cancelled on the phone, which therefore keeps its draft', async () => {
    expect(await employee.request(agendaApi.get, { query: WEEK })).toMatchObject({
      appointments: [{ status: 'cancelled' }],
      deletedAppointmentIds: [],
    });
  });

  test('is the one that booking brings back, with an alert', async () => {
    expect(await bookRequest()).toMatchObject({ id: appointment.id, status: 'planned' });
    expect(await listAlerts(employee, appointment)).toMatchObject([
      { kind: 'assigned', scheduledAt: getTestInstant({ days: 1, hours: 1 }) },
      { kind: 'cancelled' },
      { kind: 'assigned' },
    ]);
  });

  test('that was deleted is booked as a new one', async () => {
    await deleteItem(manager, appointment);
    const id = randomUUID();

    expect(await bookRequest({ id })).toMatchObject({ id, title: 'Boiler service' });
  });

  test.each([
    ['Undo', () => manager.request(planningApi.applyBulkChange, { body: undo })],
    ['Reopen', () => changeStatus(manager, appointment, 'planned')],
  ])('has no open request after %s', async (_name, reopen) => {
    await reopen();

    expect(await listOpenRequests(manager)).toEqual([]);
  });

  test('stays one request when a late phone asks for another visit', async () => {
    await requestReturnVisit(employee, appointment);

    expect(await listOpenRequests(manager)).toMatchObject([
      { id: request.id, followUpNotes: [{ text: 'New fan needed' }] },
    ]);
  });
});

test.each([
  ['started', () => changeStatus(employee, appointment, 'in_progress')],
  ['reported', () => submitReport(employee, appointment).then(() => appointment)],
])('an appointment that was %s cannot be postponed', async (_name, beginWork) => {
  await expect(postponeAppointment(manager, await beginWork())).rejects.toThrow('has begun');
});

test('a booked request comes back with its reason, its date and the later edits', async () => {
  request = await createWorkRequest(manager, { reason: 'no_access', dueDate: '2027-03-19' });
  const booked = await editItem(manager, await bookRequest(), { notes: 'Ring first' });

  await postponeAppointment(manager, booked);

  expect(await listOpenRequests(manager)).toMatchObject([
    { id: request.id, reason: 'no_access', dueDate: '2027-03-19', notes: 'Ring first' },
  ]);
});

test('a visit of a series that is postponed and booked again is still in its series', async () => {
  const { appointment: appointment } = await createSeries(manager, [employee]);
  await postponeAppointment(manager, appointment);
  [request] = await listOpenRequests(manager);

  expect(await bookRequest()).toMatchObject({ id: appointment.id, seriesId: appointment.seriesId });
});
