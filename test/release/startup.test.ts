import { describe, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany } from '@/test/support/factories';
import { runFailingStart } from '@/test/support/releaseProcess';
import { startDatabaseProxy } from '@/test/support/tcpProxy';

import { createReleaseEnvironment } from './support/environment';

describe('a first start', () => {
  test('migrates an empty database and adds no demo data', async () => {
    const { databaseUrl, startProcess } = await createReleaseEnvironment();

    const { url } = await startProcess();

    expect((await fetch(`${url}/api/health`)).status).toBe(200);
    expect(await queryDatabase(databaseUrl, 'select name from companies')).toEqual([]);
  });

  test('serves the console with precompressed, immutable scripts', async () => {
    const { startProcess } = await createReleaseEnvironment();
    const { url } = await startProcess();

    const page = await (await fetch(`${url}/console/reports`)).text();

    const [, scriptPath] = /<script src="([^"]+)"/.exec(page);
    for (const encoding of ['br', 'gzip']) {
      const response = await fetch(url + scriptPath, {
        method: 'HEAD',
        headers: { 'accept-encoding': encoding },
      });
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-encoding': encoding,
        'cache-control': expect.stringContaining('immutable'),
        vary: expect.stringMatching(/accept-encoding/i),
      });
    }
  });

  test('sends mail through SMTP_URL', async () => {
    const { smtpListener, startProcess } = await createReleaseEnvironment();

    const { user } = await createCompany(await startProcess());

    await expect.poll(() => smtpListener.messages).toMatchObject([{ recipients: [user.email] }]);
  });
});

describe('a start that fails', () => {
  test('names every invalid setting without printing its value', async () => {
    const { settings } = await createReleaseEnvironment();
    const invalidSettings = { TOKEN_SECRET: 'short', PUBLIC_URL: '', TRUST_PROXY: 'yes' };

    const result = await runFailingStart({ ...settings, ...invalidSettings });

    expect(result).toEqual({
      exitCode: 1,
      outputLines: [
        'Invalid settings:',
        '  TOKEN_SECRET: must have at least 32 characters',
        '  PUBLIC_URL: must be the http(s) address that users open',
        '  TRUST_PROXY: must be comma-separated IP addresses or CIDR ranges',
      ],
    });
  });

  test('names a temporary directory that is not writable', async () => {
    const { settings } = await createReleaseEnvironment();

    const result = await runFailingStart({ ...settings, TMPDIR: '/no/such/directory' });

    expect(result).toEqual({ exitCode: 1, outputLines: [expect.stringContaining('Set TMPDIR')] });
  });

  test('prints one line for an unreachable database', async () => {
    const { databaseUrl, settings } = await createReleaseEnvironment();
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.disconnect();

    const result = await runFailingStart({ ...settings, DATABASE_URL: proxy.url });

    await proxy.stop();
    expect(result).toEqual({
      exitCode: 1,
      outputLines: [expect.stringContaining('Cannot connect to PostgreSQL at 127.0.0.1')],
    });
  });

  test('prints one line for a port in use', async () => {
    const { settings, smtpListener } = await createReleaseEnvironment();

    const result = await runFailingStart({ ...settings, PORT: new URL(smtpListener.url).port });

    expect(result).toEqual({
      exitCode: 1,
      outputLines: [expect.stringContaining('Free the port, or change PORT or HOST.')],
    });
  });
});
