import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { Database } from '@crewdocket/server/db/database';
import { afterAll, describe, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  submitReport,
} from '@/test/support/factories';
import { copyReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem } from '@/test/support/workItems';

/** More than the search samples, and more than it takes from the index. */
const COPY_COUNT = 2100;

const server = await setUpTestServer();
const { DATABASE_URL } = server.config;

/** Ids with a higher `idPrefix` count as newer. */
function copyItem(table, item, idPrefix = '0') {
  return queryDatabase(
    DATABASE_URL,
    `insert into ${table}
     select copy.* from ${table} original, generate_series(1, $2) as step,
       json_populate_record(original, json_build_object('id', $3 || lpad(step::text, 31, '0'))) as copy
     where original.id = $1`,
    [item.id, COPY_COUNT, idPrefix],
  );
}

async function createLargeCompany() {
  const scenario = await createAssignedAppointment(server);
  await copyItem('appointments', scenario.appointment);
  await copyItem('activities', await createActivity(scenario.manager, [scenario.employee]));
  await copyReport(server, await submitReport(scenario.employee, scenario.appointment), COPY_COUNT);
  await queryDatabase(DATABASE_URL, 'vacuum analyze appointments, activities, reports');
  return scenario;
}

async function searchIds(client, endpoints, search) {
  const { items } = await client.request(endpoints.list, { query: { search } });
  return items.map(({ id }) => id);
}

const smallCompany = await createAssignedAppointment(server);
const largeCompany = await createLargeCompany();

// Both companies get the same texts, so each test also shows that it finds only its own.
describe.each([
  ['a small company', smallCompany],
  ['a large company', largeCompany],
])('in %s', (_name, { manager, employee, appointment }) => {
  test.each([
    ['inside a word', 'Heizkesselwartung', 'KESSEL'],
    ['without accents', 'Détartrage', 'detart'],
    ['in any order', 'Flush radiators', 'radiators flush'],
    ['without spaces', '更换锅炉阀门', '锅炉阀'],
    ['of two letters', 'Unit QZ', 'qz'],
    ['of a sign and two digits', 'Flat #15', '#15'],
    ['with a backslash', 'Folder plans\\north', 'plans\\n'],
  ])('finds text %s', async (_case, title, search) => {
    const { id } = await createAppointment(manager, [employee], { title });

    expect(await searchIds(manager, appointmentsApi, search)).toEqual([id]);
  });

  test.each(['boi%r', 'boi_er'])('treats the wildcard in %s as text', async (search) => {
    expect(await searchIds(manager, appointmentsApi, search)).toEqual([]);
  });

  test("combines the item's text with its project's", async () => {
    const project = await manager.request(projectsApi.create, { body: { name: 'Lighthouse' } });
    await createActivity(manager, [employee], { title: 'Order lamps' });
    const { id } = await createActivity(manager, [employee], {
      title: 'Order lamps',
      projectId: project.id,
    });

    expect(await searchIds(manager, activitiesApi, 'lighthouse lamps')).toEqual([id]);
  });

  test('finds an appointment by its edited title', async () => {
    const original = await createAppointment(manager, [employee]);

    await editItem(manager, original, { title: 'Chimney sweep' });

    expect(await searchIds(manager, appointmentsApi, 'chimney')).toEqual([original.id]);
  });

  test('omits a deleted appointment', async () => {
    await deleteItem(manager, await createAppointment(manager, [employee], { title: 'Gutter' }));

    expect(await searchIds(manager, appointmentsApi, 'gutter')).toEqual([]);
  });

  test('finds a report by its number and an answer', async () => {
    const values = { work_done: 'Serial XK-4471' };
    const { id, number } = await submitReport(employee, appointment, { values });

    expect(await searchIds(manager, reportsApi, `${number} xk-44`)).toEqual([id]);
  });
});

test('finds text that is common only among old appointments', async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await copyItem('appointments', appointment, '0');
  await copyItem(
    'appointments',
    await createAppointment(manager, [employee], { title: 'Pump' }),
    'f',
  );
  const query = { search: 'boiler', order: 'desc', limit: 1 };
  const latest = await createAppointment(manager, [employee], {
    startsAt: '2028-01-01T09:00:00Z',
    endsAt: '2028-01-01T10:00:00Z',
  });

  const { items } = await manager.request(appointmentsApi.list, { query });

  expect(items).toEqual([latest]);
});

describe.each([
  ['appointment_search', 'appointments', 'appointments_search_idx'],
  ['phone_search', 'appointments', 'appointments_phone_idx'],
  ['activity_search', 'activities', 'activities_search_idx'],
  ['report_search', 'reports', 'reports_search_idx'],
])('the view %s', (view, table, indexName) => {
  const database = new Database(DATABASE_URL);
  afterAll(() => database.close());

  async function queryAsCompany({ manager }, text) {
    const { rows } = await database.runInCompany(manager.company.id, (tx) => tx.execute(text));
    return rows;
  }

  test('holds only the rows that row-level security allows', async () => {
    const expectedRows = await queryAsCompany(smallCompany, `select id from ${table} order by 1`);

    const rows = await queryAsCompany(smallCompany, `select id from ${view} order by 1`);

    expect(rows).toEqual(expectedRows);
  });

  test('refuses a write', async () => {
    const deletion = queryAsCompany(smallCompany, `delete from ${view}`);

    await expect(deletion).rejects.toHaveProperty(
      'cause.message',
      `permission denied for view ${view}`,
    );
  });

  test('is searched through the trigram index', async () => {
    const query = `explain select id from ${view} where search_text like '%xylophone%'`;

    const plan = await queryAsCompany(largeCompany, query);

    expect(JSON.stringify(plan)).toContain(indexName);
  });
});
