import { devicesApi } from '@crewdocket/domain/api/devices';
import { describe, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { replacePhone, setDeviceStatus } from '@/test/support/devices';
import { createEmployee } from '@/test/support/factories';

import { createCompanyFixture } from './support/fixtures';
import { sendRequest } from './support/requests';
import { buildSamples, ROUTES, setUpRouteTable } from './support/routeTable';

// These lists are not derived from the contract, so opening a route takes a deliberate edit here.
const PUBLIC_ROUTES = [
  'accounts.findDeletedAccounts',
  'accounts.requestResetCode',
  'accounts.resetPassword',
  'auth.getSignUpStatus',
  'auth.join',
  'auth.login',
  'auth.logout',
  'auth.refresh',
  'auth.signUp',
  'documentation.getOpenApi',
  'health.check',
  'invitations.accept',
  'invitations.preview',
];
const UNGATED_PHONE_ROUTES = [
  'accounts.changePassword',
  'accounts.deleteAccount',
  'auth.getAccount',
  'devices.getCurrent',
  'devices.register',
];
const GATED_PHONE_ROUTES = [
  'activities.changeStatus',
  'activities.markSeen',
  'agenda.get',
  'alerts.list',
  'alerts.markRead',
  'appointments.changeStatus',
  'appointments.markSeen',
  'appointments.startClock',
  'appointments.stopClock',
  'attachments.getContent',
  'hours.recordTap',
  'hub.negotiate',
  'phoneAppointments.create',
  'phoneAppointments.edit',
  'phoneAppointments.reportNoAccess',
  'phoneAppointments.requestReturnVisit',
  'phoneAppointments.withdraw',
  'recovery.findMissing',
  'recovery.restoreAppointment',
  'recovery.restoreTemplate',
  'reports.get',
  'reports.getPdf',
  'reports.getPhoto',
  'reports.list',
  'reports.markPhotosLost',
  'reports.submit',
  'reports.uploadPhoto',
  'sync.compareDigests',
  'sync.compareVersions',
  'sync.getRecords',
  'templates.get',
  'templates.getCurrent',
];

const MANAGER_PHONE_ROUTES = ['phoneAppointments.searchClients'];
const PHONE_ROUTES = [...UNGATED_PHONE_ROUTES, ...GATED_PHONE_ROUTES, ...MANAGER_PHONE_ROUTES];

const managerPhoneRoutes = ROUTES.filter(({ name }) => MANAGER_PHONE_ROUTES.includes(name));
const protectedRoutes = ROUTES.filter(({ name }) => !PUBLIC_ROUTES.includes(name));
const gatedRoutes = ROUTES.filter(({ name }) => GATED_PHONE_ROUTES.includes(name));
const consoleRoutes = protectedRoutes.filter(({ name }) => !PHONE_ROUTES.includes(name));
const jsonReadRoutes = ROUTES.filter(
  ({ endpoint }) => endpoint.method === 'GET' && endpoint.response,
);

async function createBlockedPhones({ databaseUrl }, { manager, pendingPhone }) {
  const suspendedPhone = await createEmployee(manager);
  await manager.request(devicesApi.update, {
    params: { id: suspendedPhone.device.id },
    body: { status: 'suspended' },
  });
  const expiredPhone = await createEmployee(manager);
  await queryDatabase(
    databaseUrl,
    `update devices set licence_expires_at = now() - interval '1 day' where id = $1`,
    [expiredPhone.device.id],
  );
  return {
    device_pending: pendingPhone,
    device_suspended: suspendedPhone,
    licence_expired: expiredPhone,
  };
}

const { server, snapshot, fixture, replacedPhone, blockedPhones } = await setUpRouteTable(
  async (server) => {
    const fixture = await createCompanyFixture(server);
    const replacedPhone = await createEmployee(fixture.manager);
    await replacePhone({ manager: fixture.manager, employee: replacedPhone });
    return {
      fixture,
      replacedPhone,
      blockedPhones: await createBlockedPhones(server, fixture),
    };
  },
);

async function getErrorCode(route, accessToken) {
  const [sample] = buildSamples(route, fixture);
  const { error } = await sendRequest(server, { ...sample, accessToken });
  return error?.code;
}

describe('the sample requests', () => {
  test.each(ROUTES)('of $name succeed', async (route) => {
    for (const sample of buildSamples(route, fixture)) {
      const { error } = await sendRequest(server, sample);

      expect(error).toBeUndefined();
      await snapshot.restore();
    }
  });

  test.each(jsonReadRoutes)('of $name return exactly the declared properties', async (route) => {
    for (const sample of buildSamples(route, fixture)) {
      const body = JSON.parse((await sendRequest(server, sample)).bytes.toString());

      expect(body).toEqual(route.endpoint.response.parse(body));
    }
  });

  test.each(ROUTES)('of $name set every parameter and field', (route) => {
    const samples = buildSamples(route, fixture);

    for (const part of ['params', 'query', 'body']) {
      const sampleKeys = samples.flatMap(({ input }) => Object.keys(input[part] ?? {}));
      const schemaKeys = Object.keys(route.endpoint[part]?.shape ?? {});
      expect(sampleKeys).toEqual(expect.arrayContaining(schemaKeys));
    }
  });
});

test.each(protectedRoutes)('$name refuses a request without a token', async (route) => {
  expect(await getErrorCode(route, undefined)).toBe('unauthenticated');
});

test.each(consoleRoutes)("$name refuses an employee's and a manager's phone", async (route) => {
  expect(await getErrorCode(route, fixture.employee.accessToken)).toBe('forbidden');
  expect(await getErrorCode(route, fixture.managerPhone.accessToken)).toBe('forbidden');
});

describe.each(managerPhoneRoutes)('$name', (route) => {
  test("refuses an employee's phone", async () => {
    expect(await getErrorCode(route, fixture.employee.accessToken)).toBe('forbidden');
  });

  test("refuses a manager's suspended phone", async () => {
    const { manager, managerPhone } = fixture;
    await setDeviceStatus(manager, managerPhone.device, 'suspended');

    expect(await getErrorCode(route, managerPhone.accessToken)).toBe('device_suspended');
  });
});

describe('a replaced phone', () => {
  const isOutboxRoute = ({ name, endpoint }) =>
    name === 'devices.getCurrent' ||
    (GATED_PHONE_ROUTES.includes(name) && endpoint.method !== 'GET' && !/^(hub|sync)\./.test(name));

  test.each(protectedRoutes.filter(isOutboxRoute))('may call $name', async (route) => {
    // The samples name another person's work.
    expect(await getErrorCode(route, replacedPhone.accessToken)).toBeOneOf([
      undefined,
      'not_found',
    ]);
  });

  test.each(protectedRoutes.filter((route) => !isOutboxRoute(route)))(
    'is refused $name',
    async (route) => {
      const errorCode = await getErrorCode(route, replacedPhone.accessToken);

      expect(errorCode).toBeOneOf(['device_retired', 'forbidden']);
    },
  );
});

describe.each(Object.entries(blockedPhones))('%s', (expectedCode, { accessToken }) => {
  test.each(gatedRoutes)('blocks $name', async (route) => {
    expect(await getErrorCode(route, accessToken)).toBe(expectedCode);
  });
});
