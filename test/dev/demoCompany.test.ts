import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { dashboardApi } from '@crewdocket/domain/api/dashboard';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { mailApi } from '@crewdocket/domain/api/mail';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { storageApi } from '@crewdocket/domain/api/storage';
import { usersApi } from '@crewdocket/domain/api/users';
import { sortBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { signInToConsole } from '@/dev/demo/apiClient';
import { DEMO_MANAGER, DEMO_PASSWORD } from '@/dev/demo/people';
import { seedDemoCompany } from '@/dev/demo/seed';
import { createLocalConfig } from '@/dev/server/localConfig';
import { createMigratedDatabase } from '@/test/support/testDatabase';
import { startTestServer } from '@/test/support/testServer';

/** A Sunday morning in the local time zone, which the demo company takes as its own. */
const PRESENT = new Date('2027-02-14T11:00:00');
const MONTH = { from: '2027-02-01T00:00:00.000Z', to: '2027-03-01T00:00:00.000Z' };

const database = await createMigratedDatabase();
// Before the server starts, which would otherwise take the seed's mail jobs from the shared queue.
await seedDemoCompany(createLocalConfig(database.url), PRESENT);
const server = await startTestServer({ database });
afterAll(() => server.stop());
server.clock.setTime(PRESENT.toISOString());
const manager = await signInToConsole(server.url, { ...DEMO_MANAGER, password: DEMO_PASSWORD });

test('reports are numbered in the order of their submission', async () => {
  const { items } = await manager.request(reportsApi.list, { query: { limit: 200 } });

  const submissionTimes = sortBy(items, ['number']).map(({ submittedAt }) => submittedAt);

  expect(submissionTimes.length).toBeGreaterThan(50);
  expect(submissionTimes).toEqual(submissionTimes.toSorted());
});

test('a phone has been seen since its running clock started', async () => {
  const { runningEntries } = await manager.request(hoursApi.getSummary, { query: MONTH });
  const { items: devices } = await manager.request(devicesApi.list, { query: {} });

  const activeDevices = devices.filter(({ status }) => status === 'active');
  const unseenClocks = runningEntries.filter(({ userId, startedAt }) =>
    activeDevices.some((device) => device.userId === userId && device.lastSeenAt < startedAt),
  );

  expect(runningEntries).not.toEqual([]);
  expect(unseenClocks).toEqual([]);
});

test('nobody has two appointments at once', async () => {
  const { items } = await manager.request(appointmentsApi.list, {
    query: { ...MONTH, limit: 200 },
  });

  const clashes = items.filter(({ startsAt, assigneeIds }, index) =>
    items
      .slice(0, index)
      .filter((earlier) => earlier.endsAt > startsAt)
      .some((earlier) => earlier.assigneeIds.some((id) => assigneeIds.includes(id))),
  );

  expect(clashes).toEqual([]);
});

test('Needs attention shows the special cases', async () => {
  const attention = await manager.request(dashboardApi.getAttention, {});

  expect(attention).toMatchObject({
    unstartedAppointments: [],
    uncoveredTimeOff: [{ displayName: 'Omar Hale' }],
    flaggedReports: [{ client: 'Hotel Marina' }],
    phoneAppointments: { length: 2 },
    newRequests: { length: 3 },
    hoursToCheckCount: 2,
    pendingDevices: [{ ownerName: 'Jon Marsh' }],
  });
});

test('one mail has failed', async () => {
  const { mailProblems } = await manager.request(dashboardApi.getAttention, {});

  const failedMails = mailProblems.filter(({ status }) => status === 'failed');

  expect(failedMails).toMatchObject([{ report: { client: 'Birch Dental' } }]);
});

test('automatic mail went out when its report arrived', async () => {
  const { items } = await manager.request(reportsApi.list, { query: { search: 'Elm Court' } });
  const { id, receivedAt } = items.at(-1);

  const { items: mails } = await manager.request(mailApi.list, { params: { id } });

  expect(mails).toMatchObject([{ status: 'sent', sentAt: receivedAt }]);
});

test('a leaver has work to hand over', async () => {
  const { leavers } = await manager.request(usersApi.listLeavers, {});

  expect(leavers).toMatchObject([{ displayName: 'Nina Ford', unfinishedCount: 2 }]);
});

test('a phone has sent back a report under its first number', async () => {
  const { notice } = await manager.request(recoveryApi.getNotice, {});

  expect(notice).toMatchObject({ appointmentCount: 1, reportCount: 1, renumberedCount: 0 });
});

test('the company has a storage quota', async () => {
  const { usage } = await manager.request(storageApi.getUsage, {});

  expect(usage).toMatchObject({ quotaBytes: 10_000_000_000 });
});
