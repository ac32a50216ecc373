import { agendaApi } from '@crewdocket/domain/api/agenda';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
} from '@/test/support/factories';
import { createSeries, listAppointments } from '@/test/support/series';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

test('an agenda of several batches arrives whole and in order', async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const repeat = { unit: 'day', interval: 1, count: 60 };
  await Promise.all(range(3).map(() => createSeries(manager, [employee], { repeat })));
  const pastSpan = { startsAt: getTestInstant({ days: -2 }), endsAt: getTestInstant({ days: -1 }) };
  await createAppointment(manager, [employee], pastSpan);
  const activity = await createActivity(manager, [employee]);
  await manager.request(appointmentsApi.delete, { params: { id: appointment.id } });

  const query = { from: TEST_START, to: getTestInstant({ days: 100 }), includeOverdue: true };
  const agenda = await employee.request(agendaApi.get, { query });

  expect(agenda.appointments).toHaveLength(181);
  expect(agenda).toEqual({
    appointments: await listAppointments(manager, { limit: 200 }),
    activities: [activity],
    deletedAppointmentIds: [appointment.id],
  });
});
