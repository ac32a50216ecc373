import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { companyApi } from '@crewdocket/domain/api/company';
import { healthApi } from '@crewdocket/domain/api/health';
import { Database } from '@crewdocket/server/db/database';
import { connectToDatabase, migrateDatabase } from '@crewdocket/server/db/migrate';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { getDatabaseUrl } from '@/dev/server/databases';
import { queryDatabase, terminateConnections } from '@/test/support/databaseQueries';
import { createCompany } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { createEmptyDatabase } from '@/test/support/testDatabase';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const databaseUrl = server.config.DATABASE_URL;
server.app.log.level = 'silent';

function addParameter(url, name, value) {
  const result = new URL(url);
  result.searchParams.set(name, value);
  return result.href;
}

describe('a database that is set to read-only', async () => {
  const manager = await createCompany(server);
  const getHealth = () => getOutcome(server.backend.request(healthApi.check, {}));
  const getWriteOutcome = () => getOutcome(manager.request(companyApi.regenerateJoinCode, {}));

  function setReadOnly(value) {
    const writableUrl = addParameter(
      databaseUrl,
      'options',
      '-c default_transaction_read_only=off',
    );
    const name = new URL(databaseUrl).pathname.slice(1);
    return queryDatabase(
      writableUrl,
      `alter database ${name} set default_transaction_read_only = ${value}`,
    );
  }

  async function reconnectReadOnly() {
    await setReadOnly('on');
    onTestFinished(() => setReadOnly('off'));
    await terminateConnections(databaseUrl);
    await expect.poll(() => getOutcome(manager.request(companyApi.get, {}))).toBe('ok');
  }

  test('is not written to', async () => {
    await reconnectReadOnly();

    expect(await getWriteOutcome()).toBe('unavailable');
  });

  test('fails the health check', async () => {
    await reconnectReadOnly();

    expect(await getHealth()).toBe('unavailable');
  });

  test('is used again once it is writable, without a restart', async () => {
    await reconnectReadOnly();

    await setReadOnly('off');

    await expect.poll(getWriteOutcome).toBe('ok');
  });

  test('is named at the start', async () => {
    await reconnectReadOnly();

    await expect(migrateDatabase(databaseUrl)).rejects.toThrow('is read-only. Set DATABASE_URL');
  });
});

test('the health check fails when PostgreSQL cannot allocate a file', async () => {
  const { app, backend } = await server.startInstance();
  app.log.level = 'silent';
  const diskFull = Object.assign(new pg.DatabaseError('No space left', 0, 'error'), {
    code: '53100',
  });
  const query = vi
    .spyOn(pg.Pool.prototype, 'query')
    .mockImplementation(async ({ text = '' }) =>
      text.includes('create temporary table') ? Promise.reject(diskFull) : { rows: [] },
    );
  onTestFinished(() => query.mockRestore());

  expect(await getOutcome(backend.request(healthApi.check, {}))).toBe('unavailable');
});

test("an options parameter in the address adds to the server's own settings", async () => {
  const database = new Database(addParameter(databaseUrl, 'options', '-c work_mem=7MB'));
  onTestFinished(() => database.close());

  const { rows } = await database.unscoped.execute(
    `select current_setting('work_mem') as added, current_setting('random_page_cost') as own`,
  );

  expect(rows).toEqual([{ added: '7MB', own: '1.1' }]);
});

describe('a start that fails names the remedy for', () => {
  /** Accepts PostgreSQL's request for TLS, then hands over to a listener with its own certificate. */
  async function startSelfSignedListener() {
    const tlsListener = new SMTPServer({ secure: true }).on('error', noop).listen(0, '127.0.0.1');
    const listener = createServer((socket) => {
      socket.on('error', noop).once('data', () => {
        const upstream = connect(tlsListener.address().port, '127.0.0.1').on('error', noop);
        socket.write('S');
        socket.pipe(upstream).pipe(socket);
        socket.on('close', () => upstream.destroy());
      });
    }).listen(0, '127.0.0.1');
    onTestFinished(() => {
      listener.close();
      tlsListener.close();
    });
    await once(listener, 'listening');
    return `postgres://role@127.0.0.1:${listener.address().port}/crewdocket`;
  }

  test("a provider's own certificate", async () => {
    const url = addParameter(await startSelfSignedListener(), 'sslmode', 'verify-full');

    await expect(connectToDatabase(url)).rejects.toThrow('sslrootcert=/path/to/ca.pem');
  });

  test('a missing certificate file', async () => {
    const url = addParameter(databaseUrl, 'sslrootcert', 'missing.pem');

    await expect(connectToDatabase(url)).rejects.toThrow(/Cannot use DATABASE_URL .*missing\.pem/);
  });

  test('a missing database', async () => {
    const url = getDatabaseUrl('crewdocket_missing');

    await expect(connectToDatabase(url)).rejects.toThrow('Create the database');
  });

  test('a public schema that belongs to another role', async () => {
    const { url, drop } = await createEmptyDatabase();
    onTestFinished(drop);
    await queryDatabase(url, 'alter schema public owner to current_user');

    const start = migrateDatabase(addParameter(url, 'options', '-c role=pg_database_owner'));

    await expect(start).rejects.toThrow('ALTER SCHEMA public OWNER TO');
  });
});
