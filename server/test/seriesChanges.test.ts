import { agendaApi } from '@crewdocket/domain/api/agenda';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';
import { describe, expect, test } from 'vitest';

import { createCompany, createEmployee, submitReport } from '@/test/support/factories';
import { createSeries, editFollowing, listAppointments } from '@/test/support/series';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem } from '@/test/support/workItems';

const server = await setUpTestServer();

const TUESDAY_MORNING = { startsAt: '2027-03-23T08:00:00Z', endsAt: '2027-03-23T10:00:00Z' };

async function setUpSeries() {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  await createSeries(manager, [employee]);
  return { manager, employee, appointments: await listAppointments(manager) };
}

function startAppointment(employee, { id }) {
  const body = { status: 'in_progress' };
  return employee.request(appointmentsApi.changeStatus, { params: { id }, body });
}

async function listFieldValues(manager, fieldName) {
  return (await listAppointments(manager)).map((appointment) => appointment[fieldName]);
}

async function listAlerts(employee, kind) {
  const { items } = await employee.request(alertsApi.list, { query: {} });
  return items.filter((alert) => alert.kind === kind);
}

describe('editing this and the following visits', () => {
  test('leaves earlier visits alone', async () => {
    const { manager, appointments } = await setUpSeries();

    await editFollowing(manager, appointments[2], { notes: 'Side door' });

    expect(await listFieldValues(manager, 'notes')).toEqual(['', '', 'Side door', 'Side door']);
  });

  test("keeps a later visit's own value of a field that was not edited", async () => {
    const { manager, appointments } = await setUpSeries();
    await editItem(manager, appointments[2], { address: 'Mill Lane' });

    await editFollowing(manager, appointments[0], { title: 'Pump check' });

    const matches = await listAppointments(manager, { search: 'pump mill' });
    expect(matches).toMatchObject([
      { id: appointments[2].id, title: 'Pump check', address: 'Mill Lane' },
    ]);
  });

  test('copies both coordinates when only one was edited', async () => {
    const { manager, appointments } = await setUpSeries();
    const first = await editItem(manager, appointments[0], { lat: 51, lng: 1 });

    await editFollowing(manager, first, { lat: 52 });

    expect(await listAppointments(manager)).toMatchObject(Array(4).fill({ lat: 52, lng: 1 }));
  });

  test("moves them in the phone's agenda, at the same local time", async () => {
    const { manager, employee, appointments } = await setUpSeries();

    await editFollowing(manager, appointments[0], TUESDAY_MORNING);

    const query = { from: '2027-03-30T00:00:00Z', to: '2027-03-31T00:00:00Z' };
    expect((await employee.request(agendaApi.get, { query })).appointments).toMatchObject([
      { startsAt: '2027-03-30T07:00:00.000Z', endsAt: '2027-03-30T09:00:00.000Z' },
    ]);
  });

  test('makes one alert for a move', async () => {
    const { manager, employee, appointments } = await setUpSeries();

    await editFollowing(manager, appointments[0], TUESDAY_MORNING);

    const alerts = await listAlerts(employee, 'moved');
    expect(alerts).toMatchObject([{ itemId: appointments[0].id, itemCount: 4 }]);
  });

  test('reassigns them, with one alert for each person', async () => {
    const { manager, employee, appointments } = await setUpSeries();
    const colleague = await createEmployee(manager);

    await editFollowing(manager, appointments[1], { assigneeIds: [colleague.user.id] });

    expect(await listAppointments(manager, { assigneeId: colleague.user.id })).toHaveLength(3);
    expect(await listAlerts(colleague, 'assigned')).toMatchObject([{ itemCount: 3 }]);
    expect(await listAlerts(employee, 'unassigned')).toMatchObject([{ itemCount: 3 }]);
  });

  test('turns Seen back into Not seen', async () => {
    const { manager, employee, appointments } = await setUpSeries();
    const { id, editedAt } = appointments[3];
    await employee.request(appointmentsApi.markSeen, { params: { id }, body: { editedAt } });

    await editFollowing(manager, appointments[0], { notes: 'Side door' });

    expect((await listAppointments(manager))[3].assignees).toMatchObject([{ seen: false }]);
  });

  test('refuses a repeat of the request as stale, so nothing moves twice', async () => {
    const { manager, appointments } = await setUpSeries();
    await editFollowing(manager, appointments[0], TUESDAY_MORNING);

    const repeat = editFollowing(manager, appointments[0], TUESDAY_MORNING);

    await expect(repeat).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test('is refused from a visit that has started', async () => {
    const { manager, employee, appointments } = await setUpSeries();
    await startAppointment(employee, appointments[0]);

    const edit = editFollowing(manager, appointments[0], TUESDAY_MORNING);

    await expect(edit).rejects.toMatchObject({ status: 409, code: 'conflict' });
  });
});

test('cancelling the following visits makes one alert, even when repeated', async () => {
  const { manager, employee, appointments } = await setUpSeries();
  const params = { id: appointments[1].id };

  await manager.request(seriesApi.cancelFollowing, { params });
  await manager.request(seriesApi.cancelFollowing, { params });

  const statuses = await listFieldValues(manager, 'status');
  expect(statuses).toEqual(['planned', 'cancelled', 'cancelled', 'cancelled']);
  expect(await listAlerts(employee, 'cancelled')).toMatchObject([{ itemCount: 3 }]);
});

test('deleting the following visits tells the phone which ones are gone', async () => {
  const { manager, employee, appointments } = await setUpSeries();

  await manager.request(seriesApi.deleteFollowing, { params: { id: appointments[2].id } });

  const query = { from: '2027-03-01T00:00:00Z', to: '2027-05-01T00:00:00Z' };
  const agenda = await employee.request(agendaApi.get, { query });
  expect(agenda.appointments).toEqual(appointments.slice(0, 2));
  expect(new Set(agenda.deletedAppointmentIds)).toEqual(
    new Set([appointments[2].id, appointments[3].id]),
  );
});

test.each([
  ['updateFollowing', { revision: 1, title: 'Pump check', ...TUESDAY_MORNING }],
  ['cancelFollowing', undefined],
  ['deleteFollowing', undefined],
])('%s leaves started and reported visits as they are', async (endpointName, body) => {
  const { manager, employee, appointments } = await setUpSeries();
  await startAppointment(employee, appointments[1]);
  await submitReport(employee, appointments[2]);
  const workedAppointments = (await listAppointments(manager)).slice(1, 3);

  const params = { id: appointments[0].id };
  const { visitCount } = await manager.request(seriesApi[endpointName], { params, body });

  expect(visitCount).toBe(2);
  expect(await listAppointments(manager)).toEqual(expect.arrayContaining(workedAppointments));
});
