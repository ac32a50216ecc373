import { companyApi } from '@crewdocket/domain/api/company';
import { expect, test } from 'vitest';

import { createCompany } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

test.for([
  ['Europe/Oslo', 'NO'],
  ['Asia/Calcutta', 'IN'],
  ['UTC', ''],
])('a new company in %s gets the country "%s"', async ([timeZone, expectedCountry]) => {
  const { company } = await createCompany(server, { timeZone });

  expect(company.country).toBe(expectedCountry);
});

test.for([
  ['Europe/Oslo', 1],
  ['America/New_York', 0],
  ['Africa/Cairo', 6],
  ['UTC', 1],
])('a new company in %s starts its week on day %i', async ([timeZone, expectedDay]) => {
  const { company } = await createCompany(server, { timeZone });

  expect(company.weekStartsOn).toBe(expectedDay);
});

test('the country, phone number and e-mail address can be edited', async () => {
  const manager = await createCompany(server);
  const body = { country: 'BE', phone: '02 555 01 23', email: 'office@example.com' };

  await manager.request(companyApi.update, { body });

  expect(await manager.request(companyApi.get, {})).toMatchObject(body);
});

test.for([
  ['country', 'France'],
  ['country', 'QQ'],
  ['email', 'office'],
])('the %s "%s" is refused', async ([name, value]) => {
  const manager = await createCompany(server);

  const update = manager.request(companyApi.update, { body: { [name]: value } });

  await expect(update).rejects.toMatchObject({ fields: { [name]: expect.any(String) } });
});
