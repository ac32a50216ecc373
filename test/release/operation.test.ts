import { reportsApi } from '@crewdocket/domain/api/reports';
import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { describe, expect, onTestFinished, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createAssignedAppointment, submitReport } from '@/test/support/factories';
import { openRawSocket, requestHubToken, subscribeToHub } from '@/test/support/hubClients';

import { createReleaseEnvironment } from './support/environment';

const BLOCKED_SESSIONS_QUERY = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

test('SIGTERM closes the hub, finishes a running request and exits with code 0', async () => {
  const { databaseUrl, startProcess } = await createReleaseEnvironment();
  const server = await startProcess();
  const { employee, appointment } = await createAssignedAppointment(server);
  const { connectionStates } = await subscribeToHub(server, employee);
  const lockHolder = await connectToDatabase(databaseUrl);
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin; lock table reports');
  const submission = submitReport(employee, appointment);
  await expect.poll(() => queryDatabase(databaseUrl, BLOCKED_SESSIONS_QUERY)).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => connectionStates.at(-1)).toBe(false);
  await lockHolder.query('commit');

  expect(await submission).toMatchObject({ number: 1 });
  expect(await exitCode).toBe(0);
});

describe('the log', () => {
  test('has one JSON line per request, with the route pattern in place of the URL', async () => {
    const { startProcess } = await createReleaseEnvironment();
    const server = await startProcess({ LOG_LEVEL: 'info' });

    await fetch(`${server.url}/api/reports/123`);

    await server.stop();
    const entries = server.outputLines.map((line) => JSON.parse(line));
    expect(entries.filter((entry) => 'reqId' in entry)).toMatchObject([
      { req: { method: 'GET', route: '/api/reports/:id' }, status: 401 },
    ]);
  });

  test('holds no password, token, query string or answer, even for a failed query', async () => {
    const { databaseUrl, startProcess } = await createReleaseEnvironment();
    const server = await startProcess({ LOG_LEVEL: 'info' });
    const { employee, appointment } = await createAssignedAppointment(server);
    const hubToken = await requestHubToken(employee);
    const answer = 'confidential';
    await queryDatabase(databaseUrl, 'alter table reports add constraint refuse_all check (false)');

    await openRawSocket(server, hubToken);
    await employee.request(reportsApi.list, { query: { search: answer } });
    const submission = submitReport(employee, appointment, { values: { work_done: answer } });
    await expect(submission).rejects.toMatchObject({ status: 500 });

    await server.stop();
    const log = server.outputLines.join('\n');
    const { accessToken, refreshToken, credentials } = employee;
    const secrets = [accessToken, refreshToken, hubToken, credentials.password, answer];
    expect(log).toContain('refuse_all');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
