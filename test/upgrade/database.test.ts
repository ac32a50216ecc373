import { companyApi } from '@crewdocket/domain/api/company';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { computeSha256 } from '@crewdocket/server/auth/secrets';
import { Database } from '@crewdocket/server/db/database';
import { refileReports } from '@crewdocket/server/reports/filing';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import consoleReads from './fixtures/1.1.0/consoleReads.json';
import { signInAsManager, startUpgradedServer } from './support/release110';

async function hashFile(file) {
  return computeSha256(Buffer.from(await file.arrayBuffer()));
}

test.for(['marta', 'nora'])('%s reads everything that release 1.1.0 returned', async (username) => {
  const server = await startUpgradedServer();
  const { accessToken } = await signInAsManager(server, username);
  const headers = { authorization: `Bearer ${accessToken}` };

  for (const { path, body } of consoleReads.filter((read) => read.username === username)) {
    const response = await fetch(server.url + path, { headers });
    expect(await response.json(), path).toMatchObject(body);
  }
});

test("a company's documents stay in English", async () => {
  const manager = await signInAsManager(await startUpgradedServer());

  expect(await manager.request(companyApi.get, {})).toMatchObject({ documentLanguage: 'en' });
});

test('a photo keeps its bytes', async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const { items } = await manager.request(reportsApi.list, { query: { invoiced: true } });
  const { id, values } = await manager.request(reportsApi.get, { params: { id: items[0].id } });
  const [hash] = values.photos;

  const photo = await manager.request(reportsApi.getPhoto, { params: { id, hash }, query: {} });

  expect(await hashFile(photo)).toBe(hash);
});

test('the versions and reports belong to one default template', async () => {
  const manager = await signInAsManager(await startUpgradedServer());

  const { items } = await manager.request(templatesApi.listNamed, {});
  const { count } = await manager.request(reportsApi.count, {
    query: { namedTemplateId: items[0].id },
  });

  expect(items).toMatchObject([{ name: 'Work report', isDefault: true, currentVersion: 2 }]);
  expect(count).toBe(2);
});

test('stored reports are filed exactly as the server files them', async () => {
  const server = await startUpgradedServer();
  const { company } = await signInAsManager(server);
  const database = new Database(server.config.DATABASE_URL);

  const notifications = await database.runInCompany(company.id, async (tx) => {
    await refileReports({ tx, companyId: company.id }, sql`true`);
    return tx.pendingNotifications;
  });
  await database.close();

  expect(notifications).toEqual([]);
});

test('the logo keeps its bytes', async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const { logoHash } = await manager.request(companyApi.get, {});

  expect(await hashFile(await manager.request(companyApi.getLogo, {}))).toBe(logoHash);
});

test('a company gets the country of its time zone', async () => {
  const { company } = await signInAsManager(await startUpgradedServer(), 'nora');

  expect(company).toMatchObject({ timeZone: 'America/New_York', country: 'US' });
});
