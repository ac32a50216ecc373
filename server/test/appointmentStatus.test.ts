import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem, reloadItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);
const colleague = await createEmployee(manager);

let appointment;
beforeEach(async () => {
  appointment = await createAppointment(manager, [employee, colleague]);
});

describe('marking done', () => {
  test.each(Object.entries({ manager, employee }))(
    'requires a report from the %s',
    async (_role, client) => {
      expect(await getOutcome(changeStatus(client, appointment, 'done'))).toBe('report_required');
    },
  );

  test("is satisfied by a colleague's report", async () => {
    await submitReport(colleague, appointment);

    expect(await changeStatus(employee, appointment, 'done')).toMatchObject({ status: 'done' });
  });

  test('requires no report when the template has no required field', async () => {
    const scenario = await createAssignedAppointment(server);
    const fields = [{ key: 'notes', label: 'Notes', kind: 'text' }];
    await scenario.manager.request(templatesApi.create, { body: { fields } });

    expect(await getOutcome(changeStatus(scenario.employee, scenario.appointment, 'done'))).toBe(
      'ok',
    );
  });

  test('does not follow from submitting a report', async () => {
    await submitReport(employee, appointment);

    expect(await reloadItem(manager, appointment)).toMatchObject({ status: 'planned' });
  });
});

describe('a phone', () => {
  test.each(['planned', 'cancelled'])('cannot set the status to %s', async (status) => {
    expect(await getOutcome(changeStatus(employee, appointment, status))).toBe('forbidden');
  });

  test.each([
    ['done', 'in_progress'],
    ['cancelled', 'in_progress'],
    ['cancelled', 'done'],
  ])('cannot override %s with a late %s', async (status, lateStatus) => {
    await submitReport(employee, appointment);
    await changeStatus(manager, appointment, status);

    expect(await changeStatus(employee, appointment, lateStatus)).toMatchObject({ status });
  });
});

describe('a changeId', () => {
  test("that is repeated cannot undo a manager's reopening", async () => {
    const action = { changeId: randomUUID() };
    await submitReport(employee, appointment);
    await changeStatus(employee, appointment, 'done', action);
    await changeStatus(manager, appointment, 'planned');

    const { status } = await changeStatus(employee, appointment, 'done', action);

    expect(status).toBe('planned');
  });

  test('is not used up by a refused request', async () => {
    const action = { changeId: randomUUID() };
    await expect(changeStatus(employee, appointment, 'done', action)).rejects.toThrow();
    await submitReport(employee, appointment);

    const { status } = await changeStatus(employee, appointment, 'done', action);

    expect(status).toBe('done');
  });
});

describe('the clock', () => {
  test('starts for the caller alone, at the time of the tap', async () => {
    server.clock.setTime(getTestInstant({ hours: 2 }));
    const at = getTestInstant({ hours: 1 });

    const { assignees } = await changeStatus(colleague, appointment, 'in_progress', { at });

    expect(assignees).toMatchObject([
      { startedAt: null, clockStartedAt: null },
      { startedAt: at, clockStartedAt: at },
    ]);
  });

  test("never starts later than the server's time", async () => {
    const at = getTestInstant({ days: 3 });

    const { assignees } = await changeStatus(employee, appointment, 'in_progress', { at });

    expect(Date.parse(assignees[0].startedAt)).toBeLessThanOrEqual(
      server.clock.getTime().getTime(),
    );
  });

  test('is not started by a status change in the console', async () => {
    const { assignees } = await changeStatus(manager, appointment, 'in_progress');

    expect(assignees).toMatchObject([{ startedAt: null }, { startedAt: null }]);
  });

  test('stops without changing the status', async () => {
    await changeStatus(employee, appointment, 'in_progress');

    await employee.request(appointmentsApi.stopClock, { params: { id: appointment.id }, body: {} });

    const { status, assignees } = await reloadItem(manager, appointment);
    expect(status).toBe('in_progress');
    expect(assignees[0].clockStartedAt).toBeNull();
  });
});

describe('Mark done from someone who was taken off', () => {
  const EARLIER_DONE = { status: 'done', allowReassigned: true, at: getTestInstant({ hours: -1 }) };

  function sendStatus({ accessToken }, body) {
    const url = `/api/appointments/${appointment.id}/status`;
    const headers = { authorization: `Bearer ${accessToken}` };
    return server.app.inject({ method: 'PATCH', url, headers, body });
  }

  beforeEach(async () => {
    await submitReport(employee, appointment);
    await editItem(manager, appointment, { assigneeIds: [colleague.user.id] });
    server.clock.setTime(getTestInstant({ minutes: 5 }));
  });

  test('reveals only the id, also when it is repeated', async () => {
    const body = { ...EARLIER_DONE, changeId: randomUUID() };

    const responses = [await sendStatus(employee, body), await sendStatus(employee, body)];

    expect(responses.map((response) => response.json())).toEqual([
      { id: appointment.id },
      { id: appointment.id },
    ]);
  });

  test.each([
    ['without allowReassigned', { allowReassigned: undefined }],
    ['if it was tapped afterwards', { at: getTestInstant({ minutes: 1 }) }],
  ])('gets 404 %s', async (_description, overrides) => {
    expect((await sendStatus(employee, { ...EARLIER_DONE, ...overrides })).statusCode).toBe(404);
  });

  test('cannot be claimed by someone who was never assigned', async () => {
    expect((await sendStatus(await createEmployee(manager), EARLIER_DONE)).statusCode).toBe(404);
  });
});
