import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  deactivateEmployee,
  PHONE_RETIREMENTS,
  replacePhone,
  setDeviceStatus,
} from '@/test/support/devices';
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

describe('a deactivated person who signs in', () => {
  let fixture;

  function signIn(overrides = {}) {
    const { credentials, installationId } = fixture.employee;
    return server.backend.request(authApi.login, {
      body: { ...credentials, installationId, ...overrides },
    });
  }

  beforeEach(async () => {
    fixture = await createAssignedAppointment(server);
    await deactivateEmployee(fixture);
  });

  test('on their phone can read nothing', async () => {
    const { accessToken } = await signIn();

    const request = server.backend.request(reportsApi.list, { query: {} }, { accessToken });

    expect(await getOutcome(request)).toBe('device_retired');
  });

  test.each([
    ['on another phone', { installationId: 'another-installation' }],
    ['from no known phone', { installationId: undefined }],
    ['to the console', { client: 'console' }],
  ])('%s is refused', async (_description, overrides) => {
    expect(await getOutcome(signIn(overrides))).toBe('forbidden');
  });

  test('after the period is refused', async () => {
    server.clock.setTime(getTestInstant({ days: 15 }));

    expect(await getOutcome(signIn())).toBe('forbidden');
  });

  test('after Remove is refused', async () => {
    await setDeviceStatus(fixture.manager, fixture.employee.device, 'removed');

    expect(await getOutcome(signIn())).toBe('forbidden');
  });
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
