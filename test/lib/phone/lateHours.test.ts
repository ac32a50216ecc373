import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { expect, test } from 'vitest';

import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem } from '@/test/support/workItems';

import { createPhoneScenario, queueReport } from './support/scenarios';

const server = await setUpTestServer();

/** Start and Mark done reach the server after the office gave the appointment to someone else. */
async function syncAfterReassignment() {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
  await queueReport(phone, appointment);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);
  await editItem(manager, appointment, { assigneeIds: [manager.user.id] });
  await phone.engine.sync();
  return { manager, appointment, phone };
}

test('hours worked offline on a reassigned appointment reach the office', async () => {
  const { manager } = await syncAfterReassignment();

  const query = { from: getTestInstant({ days: -1 }), to: getTestInstant({ days: 1 }) };
  const { items } = await manager.request(hoursApi.listEntries, { query });
  expect(items).toMatchObject([{ personName: 'Luca Bell', stoppedAt: expect.any(String) }]);
});

test('an appointment that was marked done before it was reassigned is done', async () => {
  const { manager, appointment } = await syncAfterReassignment();

  const { status } = await manager.request(appointmentsApi.get, { params: { id: appointment.id } });
  expect(status).toBe('done');
});

test('one notice says that the appointment is gone and its hours are kept', async () => {
  const { phone } = await syncAfterReassignment();

  expect(phone.noticeTexts).toEqual([
    '“Boiler service” was deleted or is no longer assigned to you. Your hours on it are kept.',
  ]);
});
