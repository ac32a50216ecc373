import { once } from 'node:events';
import { readFile } from 'node:fs/promises';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { authApi } from '@crewdocket/domain/api/auth';
import { documentationApi } from '@crewdocket/domain/api/documentation';
import { healthApi } from '@crewdocket/domain/api/health';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createActivity, createAssignedAppointment, createCompany } from '@/test/support/factories';
import { startDatabaseProxy } from '@/test/support/tcpProxy';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

function postLogin(body, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  return fetch(`${server.url}/api/auth/login`, { method: 'POST', headers, body });
}

function fetchPath(path) {
  return fetch(server.url + path);
}

describe('errors', () => {
  test.each([
    ['a malformed URL', () => fetchPath('/api/reports/%E0%A4'), 'This address is not valid.'],
    ['malformed JSON', () => postLogin('{"username":'), 'The request is not valid JSON.'],
    ['a __proto__ key', () => postLogin('{"__proto__":{}}'), 'The request is not valid JSON.'],
    ['XML', () => postLogin('<a/>', 'text/xml'), 'Send the request as application/json.'],
    [
      'an oversized URL',
      () => fetchPath(`/api/health?${'a'.repeat(10_000_000)}`),
      'The address and headers are larger than the limit of 16 kB.',
    ],
  ])('%s is refused in the API error format', async (_name, sendRequest, message) => {
    const response = await sendRequest();

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ code: 'malformed_request', message });
  });

  test('an unknown address is refused in the API error format', async () => {
    const response = await fetchPath('/api/unknown');

    expect(response.status).toBe(404);
    expect(await response.json()).toMatchObject({ code: 'unknown_route' });
  });

  test.each([1_000_000, 30_000_000])(
    'a body over %i bytes is refused with the limit',
    async (size) => {
      const response = await postLogin(JSON.stringify({ username: 'a'.repeat(size) }));

      expect(response.status).toBe(413);
      expect((await response.json()).message).toContain('1 MB');
    },
  );

  test('a WebSocket upgrade is refused outside the hub', async () => {
    const socket = new WebSocket(`${server.url}/api/health`);

    await expect(once(socket, 'open')).rejects.toThrow('400');
  });

  test('an empty body with a JSON content type counts as no body', async () => {
    const headers = { 'content-type': 'application/json' };

    const response = await fetch(`${server.url}/api/auth/logout`, { method: 'POST', headers });

    expect(response.status).toBe(204);
  });

  test.each([
    [undefined, 'This is required'],
    ['first', 'This value is not valid'],
    [0, 'Use more than 0'],
  ])('the revision %s gets the message "%s"', async (revision, message) => {
    const { manager, appointment } = await createAssignedAppointment(server);

    const update = manager.request(appointmentsApi.update, {
      params: { id: appointment.id },
      body: { revision },
    });

    await expect(update).rejects.toMatchObject({ message, fields: { revision: message } });
  });
});

describe('security headers', () => {
  test("the content policy allows only the server's own scripts, and no framing", async () => {
    const { headers } = await fetchPath('/api/health');

    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
  });

  test.each([
    ['https://example.com', true],
    ['http://example.com', false],
  ])('with PUBLIC_URL %s, HSTS is %s', async (PUBLIC_URL, expected) => {
    const instance = await server.startInstance({ settings: { PUBLIC_URL } });

    const { headers } = await fetch(`${instance.url}/api/health`);

    expect(headers.has('strict-transport-security')).toBe(expected);
  });
});

describe('the database connection', () => {
  async function startDisconnectedInstance() {
    const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
    const { app, backend } = await server.startInstance({
      settings: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' },
    });
    onTestFinished(() => app.close().then(proxy.stop));
    await backend.request(healthApi.check, {});
    proxy.disconnect();
    return { backend, proxy };
  }

  test.each([healthApi.check, authApi.getAccount])(
    '$path responds 503 while the database is unreachable',
    async (endpoint) => {
      const { accessToken } = await createCompany(server);
      const { backend } = await startDisconnectedInstance();

      const response = backend.request(endpoint, {}, { accessToken });

      await expect(response).rejects.toMatchObject({ status: 503, code: 'unavailable' });
    },
  );

  test('requests succeed without a restart when the database returns', async () => {
    const { accessToken, user } = await createCompany(server);
    const { backend, proxy } = await startDisconnectedInstance();
    await expect(backend.request(healthApi.check, {})).rejects.toThrow();

    proxy.restore();

    expect(await backend.request(authApi.getAccount, {}, { accessToken })).toMatchObject({ user });
  });

  test("instants do not depend on the database's date style and time zone", async () => {
    const { DATABASE_URL } = server.config;
    const name = new URL(DATABASE_URL).pathname.slice(1);
    await queryDatabase(DATABASE_URL, `alter database ${name} set datestyle = 'German'`);
    await queryDatabase(DATABASE_URL, `alter database ${name} set timezone = 'Europe/Paris'`);
    const manager = await createCompany(await server.startInstance());
    const dueAt = '1905-02-01T10:00:00.000Z';

    expect(await createActivity(manager, [manager], { dueAt })).toMatchObject({ dueAt });
  });
});

test('a large JSON response is compressed', async () => {
  const response = await fetchPath('/api/openapi.json');

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.json()).toMatchObject({ openapi: '3.1.0' });
});

test('docs/openapi.json equals the document that the API serves', async () => {
  const served = await server.backend.request(documentationApi.getOpenApi, {});

  const committed = JSON.parse(await readFile('docs/openapi.json', 'utf8'));

  expect(committed, 'Run "npm run openapi" after changing the contract').toEqual(served);
});
