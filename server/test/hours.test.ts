import { accountsApi } from '@crewdocket/domain/api/accounts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { usersApi } from '@crewdocket/domain/api/users';
import { describe, expect, test } from 'vitest';

import { createSecondManager } from '@/test/support/accounts';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
} from '@/test/support/factories';
import {
  getYesterdayInstant as getInstant,
  recordHours,
  startClock,
  stopClock,
  YESTERDAY,
} from '@/test/support/hours';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem } from '@/test/support/workItems';

const server = await setUpTestServer();

function getSummary(manager, query = YESTERDAY) {
  return manager.request(hoursApi.getSummary, { query });
}

/** A clock that has run since 09:00. */
async function createRunningEntry() {
  const scenario = await createAssignedAppointment(server);
  await startClock(scenario.employee, scenario.appointment, getInstant('09:00'));
  const [{ id, revision }] = (await getSummary(scenario.manager)).runningEntries;
  const correctEntry = (times) =>
    scenario.manager.request(hoursApi.correctEntry, {
      params: { id },
      body: { ...times, revision },
    });
  return { ...scenario, correctEntry };
}

describe('totals', () => {
  test('minutes are totalled by person, project and client', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const colleague = await createEmployee(manager, { displayName: 'Sara Conti' });
    const project = await manager.request(projectsApi.create, {
      body: { name: 'Barn', client: 'Oak Farm' },
    });
    const sharedAppointment = await createAppointment(manager, [employee, colleague], {
      projectId: project.id,
      clientName: '',
    });
    await recordHours(employee, appointment, getInstant('08:00'), getInstant('08:45'));
    await recordHours(employee, sharedAppointment, getInstant('09:00'), getInstant('10:00'));
    await recordHours(colleague, sharedAppointment, getInstant('09:30'), getInstant('10:00'));

    expect(await getSummary(manager)).toMatchObject({
      totalMinutes: 135,
      byPerson: [
        { name: 'Luca Bell', minutes: 105 },
        { name: 'Sara Conti', minutes: 30 },
      ],
      byProject: [
        { name: 'Barn', minutes: 90 },
        { name: '', minutes: 45 },
      ],
      byClient: [
        { name: 'Oak Farm', minutes: 90 },
        { name: 'Hotel Marina', minutes: 45 },
      ],
    });
  });

  test('an entry that crosses the edge of a period is split between the two periods', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await recordHours(employee, appointment, getInstant('11:00'), getInstant('12:30'));

    const morning = await getSummary(manager, { ...YESTERDAY, to: getInstant('12:00') });
    const afternoon = await getSummary(manager, { ...YESTERDAY, from: getInstant('12:00') });

    expect([morning.totalMinutes, afternoon.totalMinutes]).toEqual([60, 30]);
  });

  test('a running clock is listed but not counted', async () => {
    const { manager } = await createRunningEntry();

    expect(await getSummary(manager)).toMatchObject({
      totalMinutes: 0,
      runningEntries: [{ personName: 'Luca Bell', minutes: null }],
    });
  });

  test('the hours of a deleted appointment still count', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await recordHours(employee, appointment, getInstant('09:00'), getInstant('10:00'));

    await manager.request(appointmentsApi.delete, { params: { id: appointment.id } });

    expect(await getSummary(manager)).toMatchObject({ totalMinutes: 60 });
  });
});

describe('hours that a phone sends late', () => {
  function sendStart(employee, { id }, at: string) {
    return employee.request(appointmentsApi.startClock, { params: { id }, body: { at } });
  }

  test.each([
    ['reassigned', (manager, item) => editItem(manager, item, { assigneeIds: [manager.user.id] })],
    ['deleted', deleteItem],
  ])('count after the appointment was %s', async (_change, changeAppointment) => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await changeAppointment(manager, appointment);

    await sendStart(employee, appointment, getInstant('09:00'));
    await stopClock(employee, appointment, getInstant('10:00'));

    expect(await getSummary(manager)).toMatchObject({ totalMinutes: 60 });
  });

  test('are refused from someone who only had a linked activity', async () => {
    const { manager, appointment } = await createAssignedAppointment(server);
    const colleague = await createEmployee(manager);
    await createActivity(manager, [colleague], { appointmentId: appointment.id });

    const start = sendStart(colleague, appointment, getInstant('09:00'));

    await expect(start).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a running clock', () => {
  test('stops when its person is deactivated', async () => {
    const { manager, employee } = await createRunningEntry();

    await manager.request(usersApi.deactivate, { params: { id: employee.user.id } });

    expect(await getSummary(manager)).toMatchObject({ runningEntries: [] });
  });

  test('stops when its person deletes their account', async () => {
    const { manager, employee } = await createRunningEntry();

    await employee.request(accountsApi.deleteAccount, { body: employee.credentials });

    expect(await getSummary(manager)).toMatchObject({ runningEntries: [] });
  });
});

describe('corrections', () => {
  test('a correction names the manager who made it', async () => {
    const { correctEntry } = await createRunningEntry();

    const entry = await correctEntry({ stoppedAt: getInstant('11:00') });

    expect(entry).toMatchObject({ minutes: 120, correctedByName: 'Marta Reed' });
  });

  test("the manager's name is erased with their account", async () => {
    const { manager, correctEntry } = await createRunningEntry();
    const { id } = await correctEntry({ stoppedAt: getInstant('11:00') });
    const secondManager = await createSecondManager(server, manager);

    await manager.request(accountsApi.deleteAccount, { body: manager.credentials });

    const entry = await secondManager.request(hoursApi.getEntry, { params: { id } });
    expect(entry.correctedByName).toBe('Deleted user');
  });

  test('a late Stop from the phone does not undo a correction', async () => {
    const { manager, employee, appointment, correctEntry } = await createRunningEntry();
    await correctEntry({ stoppedAt: getInstant('11:00') });

    await stopClock(employee, appointment, getInstant('22:00'));

    expect(await getSummary(manager)).toMatchObject({ totalMinutes: 120 });
  });

  test('a Stop that arrives while the manager is typing makes the correction a conflict', async () => {
    const { employee, appointment, correctEntry } = await createRunningEntry();
    await stopClock(employee, appointment, getInstant('10:00'));

    const correction = correctEntry({ stoppedAt: getInstant('11:00') });

    await expect(correction).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test.each([
    ['The end must be later than the start', { stoppedAt: getInstant('08:00') }],
    ['The end cannot be in the future', { stoppedAt: getTestInstant({ days: 1 }) }],
    ['Enter the time at which the work ended', { startedAt: getInstant('08:00') }],
  ])('invalid times are refused: %s', async (message, times) => {
    const { correctEntry } = await createRunningEntry();

    await expect(correctEntry(times)).rejects.toMatchObject({ fields: { stoppedAt: message } });
  });

  test("times that overlap the person's other hours are refused", async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await recordHours(employee, appointment, getInstant('08:00'), getInstant('09:00'));
    await recordHours(employee, appointment, getInstant('10:00'), getInstant('11:00'));
    const [{ id, revision }] = (await manager.request(hoursApi.listEntries, { query: YESTERDAY }))
      .items;

    const correction = manager.request(hoursApi.correctEntry, {
      params: { id },
      body: { revision, startedAt: getInstant('08:59') },
    });

    await expect(correction).rejects.toMatchObject({ code: 'conflict' });
  });
});

test('the CSV has local times, and marks a running clock as not counted', async () => {
  const { manager, employee, appointment, correctEntry } = await createRunningEntry();
  await correctEntry({ stoppedAt: getInstant('10:30') });
  await startClock(employee, appointment, getInstant('14:00'));

  const file = await manager.request(hoursApi.exportCsv, { query: YESTERDAY });

  expect((await file.text()).trim().split('\r\n')).toEqual([
    'Person,Job,Client,Project,Start,End,Minutes,Hours,Corrected by,Note,Kind,Description',
    'Luca Bell,Boiler service,Hotel Marina,,2027-03-09 09:00,2027-03-09 10:30,90,1.5,Marta Reed,,Job,',
    'Luca Bell,Boiler service,Hotel Marina,,2027-03-09 14:00,,,,,"Clock still running, not counted",Job,',
  ]);
});

test('the CSV marks a forgotten clock that the next Start ended', async () => {
  const { manager, employee } = await createRunningEntry();
  await startClock(employee, await createAppointment(manager, [employee]), getInstant('22:00'));

  const file = await manager.request(hoursApi.exportCsv, { query: YESTERDAY });

  expect(await file.text()).toContain(
    ',0,0,,Clock ran for over 12 hours. Not counted until confirmed',
  );
});
