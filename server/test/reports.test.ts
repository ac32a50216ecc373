import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { usersApi } from '@crewdocket/domain/api/users';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  buildSubmission,
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

describe('submitting a report', () => {
  test('five parallel posts of one localId store one report, and all receive its id', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const body = await buildSubmission(employee, appointment);

    const receipts = await Promise.all(
      range(5).map(() => employee.request(reportsApi.submit, { body })),
    );

    const { items } = await manager.request(reportsApi.list, { query: {} });
    expect(items).toHaveLength(1);
    expect(receipts.map(({ id }) => id)).toEqual(Array(5).fill(items[0].id));
  });

  test('parallel reports receive consecutive numbers', async () => {
    const { employee, appointment } = await createAssignedAppointment(server);

    const reports = await Promise.all(range(8).map(() => submitReport(employee, appointment)));

    expect(reports.map(({ number }) => number).sort()).toEqual(range(1, 9));
  });

  test('a refused report costs the parallel ones of other appointments nothing', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    const appointments = await Promise.all(
      range(6).map(() => createAppointment(manager, [employee])),
    );

    const results = await Promise.allSettled(
      appointments.map((appointment, index) =>
        submitReport(employee, appointment, { values: { work_done: index === 2 ? '' : 'Valve' } }),
      ),
    );

    expect(results.map(({ value }) => value?.number).sort()).toEqual([1, 2, 3, 4, 5, undefined]);
  });

  test('a missing required answer is refused by field', async () => {
    const { employee, appointment } = await createAssignedAppointment(server);

    const submission = submitReport(employee, appointment, { values: { work_done: '  ' } });

    await expect(submission).rejects.toMatchObject({
      status: 400,
      fields: { 'values.work_done': 'An answer is required' },
    });
  });

  test('a report is validated against its own template version', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const body = await buildSubmission(employee, appointment);
    const fields = [{ key: 'pressure', label: 'Pressure', kind: 'number', required: true }];
    await manager.request(templatesApi.create, { body: { fields } });

    const report = await employee.request(reportsApi.submit, { body });

    expect(report).toMatchObject({ templateVersion: 1, values: body.values });
  });

  test('a report is accepted after its appointment was deleted', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await manager.request(appointmentsApi.delete, { params: { id: appointment.id } });

    const report = await submitReport(employee, appointment);

    expect(report).toMatchObject({
      appointmentId: appointment.id,
      heading: { title: appointment.title },
    });
  });

  test('the assignee of a linked activity can report', async () => {
    const { manager, appointment } = await createAssignedAppointment(server);
    const colleague = await createEmployee(manager);
    await createActivity(manager, [colleague], { appointmentId: appointment.id });

    const report = await submitReport(colleague, appointment);

    expect(report.authorId).toBe(colleague.user.id);
  });

  test('someone who was never assigned cannot report', async () => {
    const { manager, appointment } = await createAssignedAppointment(server);
    const colleague = await createEmployee(manager);

    await expect(submitReport(colleague, appointment)).rejects.toMatchObject({ status: 404 });
  });

  test("a report keeps the author's name after a rename", async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const { id } = await submitReport(employee, appointment);

    await manager.request(usersApi.update, {
      params: { id: employee.user.id },
      body: { displayName: 'Luca Conti' },
    });

    const report = await manager.request(reportsApi.get, { params: { id } });
    expect(report.authorName).toBe('Luca Bell');
  });
});

describe('listing reports', () => {
  test('an employee lists only their own', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const colleague = await createEmployee(manager);
    await submitReport(employee, appointment);

    const { items } = await colleague.request(reportsApi.list, {
      query: { authorId: employee.user.id },
    });

    expect(items).toEqual([]);
  });

  test('the cursor continues where the previous page ended', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    for (const index of range(3)) {
      await submitReport(employee, appointment, { localId: `report-${index}` });
    }

    const firstPage = await manager.request(reportsApi.list, { query: { limit: 2 } });
    const secondPage = await manager.request(reportsApi.list, {
      query: { limit: 2, cursor: firstPage.nextCursor },
    });

    expect(firstPage.items).toMatchObject([{ number: 3 }, { number: 2 }]);
    expect(secondPage).toMatchObject({ items: [{ number: 1 }], nextCursor: null });
  });

  test('search matches answers regardless of case and accents', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await submitReport(employee, appointment);
    const { id } = await submitReport(employee, appointment, {
      values: { work_done: 'Détartrage' },
    });

    const { items } = await manager.request(reportsApi.list, { query: { search: 'DETART' } });

    expect(items).toMatchObject([{ id }]);
  });
});
