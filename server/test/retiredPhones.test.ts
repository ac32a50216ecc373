import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { describe, expect, test } from 'vitest';

import { PHONE_RETIREMENTS, replacePhone, setDeviceStatus } from '@/test/support/devices';
import {
  buildSubmission,
  createAssignedAppointment,
  signInOnPhone,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function createUnsentReport() {
  const fixture = await createAssignedAppointment(server);
  const body = await buildSubmission(fixture.employee, fixture.appointment);
  const sendReport = (phone = fixture.employee) => phone.request(reportsApi.submit, { body });
  return { ...fixture, sendReport };
}

describe.each(Object.entries(PHONE_RETIREMENTS))('a phone %s', (_name, retirePhone) => {
  test.each([
    [13, 'ok'],
    [15, 'unauthenticated'],
  ])('that delivers a report after %i days gets %s', async (days, expected) => {
    const fixture = await createUnsentReport();
    await retirePhone(fixture);

    server.clock.setTime(getTestInstant({ days }));

    expect(await getOutcome(fixture.sendReport())).toBe(expected);
  });

  test('learns nothing but the id from a status change', async () => {
    const { employee, appointment, manager } = await createAssignedAppointment(server);
    await retirePhone({ manager, employee });

    const response = await server.app.inject({
      method: appointmentsApi.changeStatus.method,
      url: `/api/appointments/${appointment.id}/status`,
      headers: { authorization: `Bearer ${employee.accessToken}` },
      body: { status: 'in_progress' },
    });

    expect(response.json()).toEqual({ id: appointment.id });
  });

  test('is signed out at once by Remove', async () => {
    const fixture = await createUnsentReport();
    await retirePhone(fixture);

    await setDeviceStatus(
      fixture.manager,
      await fixture.employee.request(devicesApi.getCurrent, {}),
      'removed',
    );

    expect(await getOutcome(fixture.sendReport())).toBe('unauthenticated');
  });

  test('cannot deliver if it was suspended before', async () => {
    const fixture = await createUnsentReport();
    await setDeviceStatus(fixture.manager, fixture.employee.device, 'suspended');

    await retirePhone(fixture);

    expect(await getOutcome(fixture.sendReport())).toBe('unauthenticated');
  });

  test('cannot refresh its session after the period', async () => {
    const fixture = await createAssignedAppointment(server);
    await retirePhone(fixture);
    server.clock.setTime(getTestInstant({ days: 15 }));

    const body = { refreshToken: fixture.employee.refreshToken };

    expect(await getOutcome(server.backend.request(authApi.refresh, { body }))).toBe(
      'unauthenticated',
    );
  });
});

test('a replaced phone that signs in again awaits approval, and still delivers', async () => {
  const fixture = await createUnsentReport();
  await replacePhone(fixture);

  const oldPhone = await signInOnPhone(
    server,
    fixture.employee.credentials,
    fixture.employee.installationId,
  );

  expect(oldPhone.device.status).toBe('pending');
  expect(await getOutcome(fixture.sendReport(oldPhone))).toBe('ok');
});

test('removing a replaced phone leaves its successor signed in', async () => {
  const fixture = await createUnsentReport();
  const newPhone = await replacePhone(fixture);

  await setDeviceStatus(
    fixture.manager,
    await fixture.employee.request(devicesApi.getCurrent, {}),
    'removed',
  );

  expect(await getOutcome(fixture.sendReport(newPhone))).toBe('ok');
});
