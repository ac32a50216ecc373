import { agendaApi } from '@crewdocket/domain/api/agenda';
import { appointmentSummarySchema } from '@crewdocket/domain/schemas/appointment';
import { beforeEach, expect, test } from 'vitest';

import {
  createActivity,
  createAppointment,
  createCompany,
  createEmployee,
} from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem } from '@/test/support/workItems';

const RANGE = { from: getTestInstant({ hours: 0 }), to: getTestInstant({ hours: 24 }) };
const EMPTY_AGENDA = { appointments: [], activities: [], deletedAppointmentIds: [] };

const server = await setUpTestServer();
const manager = await createCompany(server);

let employee;
beforeEach(async () => {
  employee = await createEmployee(manager);
});

function getAgenda(query = {}) {
  return employee.request(agendaApi.get, { query: { ...RANGE, ...query } });
}

function planAppointment(startHour, endHour) {
  return createAppointment(manager, [employee], {
    startsAt: getTestInstant({ hours: startHour }),
    endsAt: getTestInstant({ hours: endHour }),
  });
}

test("an agenda holds none of other people's work", async () => {
  await createAppointment(manager, [manager]);
  await createActivity(manager, [manager]);

  expect(await getAgenda()).toEqual(EMPTY_AGENDA);
});

test('a range holds every appointment that overlaps it, by start time', async () => {
  const acrossEnd = await planAppointment(23, 25);
  const acrossStart = await planAppointment(-1, 1);
  const longest = await planAppointment(1 - 366 * 24, 1);

  expect((await getAgenda()).appointments).toEqual([longest, acrossStart, acrossEnd]);
});

test('a range leaves out appointments that only touch its bounds', async () => {
  await planAppointment(-1, 0);
  await planAppointment(24, 25);

  expect(await getAgenda()).toEqual(EMPTY_AGENDA);
});

test('a range holds an activity due at its start but not one due at its end', async () => {
  const dueAtStart = await createActivity(manager, [employee], { dueAt: RANGE.from });
  await createActivity(manager, [employee], { dueAt: RANGE.to });

  expect((await getAgenda()).activities).toEqual([dueAtStart]);
});

test('moved work leaves its old range without counting as deleted', async () => {
  const startsAt = getTestInstant({ days: 2 });
  const endsAt = getTestInstant({ days: 3 });

  await editItem(manager, await planAppointment(1, 2), { startsAt, endsAt });
  await editItem(manager, await createActivity(manager, [employee]), { dueAt: endsAt });

  expect(await getAgenda()).toEqual(EMPTY_AGENDA);
});

test('a reassigned appointment leaves the agenda without counting as deleted', async () => {
  await editItem(manager, await planAppointment(1, 2), { assigneeIds: [manager.user.id] });

  expect(await getAgenda()).toEqual(EMPTY_AGENDA);
});

test('a deletion is reported whatever the range, also to a former assignee', async () => {
  const appointment = await planAppointment(500, 501);
  await editItem(manager, appointment, { assigneeIds: [manager.user.id] });

  await deleteItem(manager, appointment);

  expect(await getAgenda()).toEqual({ ...EMPTY_AGENDA, deletedAppointmentIds: [appointment.id] });
});

test.each([
  [365, 1],
  [367, 0],
])('%i days after a deletion, the number of deleted ids is %i', async (dayCount, expectedCount) => {
  const appointment = await planAppointment(1, 2);
  server.clock.setTime(getTestInstant({ days: -dayCount }));
  await deleteItem(manager, appointment);
  server.clock.setTime(getTestInstant());

  expect((await getAgenda()).deletedAppointmentIds).toHaveLength(expectedCount);
});

test("includeOverdue adds the user's own earlier open activities", async () => {
  const dueAt = getTestInstant({ days: -3 });
  const overdue = await createActivity(manager, [employee], { dueAt });
  const inRange = await createActivity(manager, [employee]);
  await createActivity(manager, [manager], { dueAt });
  await changeStatus(manager, await createActivity(manager, [employee], { dueAt }), 'done');

  expect((await getAgenda({ includeOverdue: true })).activities).toEqual([overdue, inRange]);
});

test('includeOverdue adds an appointment that ends exactly where the range starts', async () => {
  const appointment = await planAppointment(-1, 0);
  server.clock.setTime(getTestInstant({ minutes: 1 }));

  expect((await getAgenda({ includeOverdue: true })).appointments).toEqual([appointment]);
});

test('includeOverdue adds earlier unfinished work, and lists nothing twice', async () => {
  const overdue = await planAppointment(-48, -47);
  const acrossStart = await planAppointment(-1, 1);
  await changeStatus(manager, await planAppointment(-30, -29), 'cancelled');
  server.clock.setTime(getTestInstant({ hours: 2 }));

  const { appointments } = await getAgenda({ includeOverdue: true });

  expect(appointments).toEqual([overdue, acrossStart]);
});

test("the console's schedule holds everyone's work that was not deleted", async () => {
  const query = { from: getTestInstant({ hours: 1000 }), to: getTestInstant({ hours: 1024 }) };
  const appointment = await planAppointment(1001, 1002);
  const activity = await createActivity(manager, [manager], { dueAt: query.from });
  await deleteItem(manager, await planAppointment(1003, 1004));

  const schedule = await manager.request(agendaApi.getSchedule, { query });

  const summary = appointmentSummarySchema.parse(appointment);
  expect(schedule).toEqual({ appointments: [summary], activities: [activity] });
});
