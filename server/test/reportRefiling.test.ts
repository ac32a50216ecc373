import { projectsApi } from '@crewdocket/domain/api/projects';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { expect, test } from 'vitest';

import { createClient, mergeClients } from '@/test/support/clients';
import { lockTable, waitUntilBlocked } from '@/test/support/databaseLocks';
import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const databaseUrl = server.config.DATABASE_URL;
const manager = await createCompany(server);
const employee = await createEmployee(manager);

function editProjectClient({ project, client }) {
  const body = { clientId: client.id, revision: 1 };
  return manager.request(projectsApi.update, { params: { id: project.id }, body });
}

function mergeProjectClient({ oldClient, client }) {
  return mergeClients({ manager, client, duplicate: oldClient });
}

test.each([
  ['an edit', editProjectClient],
  ['a merge', mergeProjectClient],
])(
  "a report that is stored during %s of its project's client gets the new client",
  async (_description, changeClient) => {
    const oldClient = await createClient(manager);
    const client = await createClient(manager, { name: 'Oak Farm' });
    const body = { name: 'Refit', clientId: oldClient.id };
    const project = await manager.request(projectsApi.create, { body });
    const projectFields = { projectId: project.id, clientName: '' };
    const appointment = await createAppointment(manager, [employee], projectFields);
    const connection = await lockTable(databaseUrl, 'report_counters');
    const submission = submitReport(employee, appointment);
    await waitUntilBlocked(databaseUrl, '%report_counters%');

    const change = changeClient({ project, oldClient, client });
    await waitUntilBlocked(databaseUrl, '%"projects"%');
    await connection.query('commit');
    const [{ id }] = await Promise.all([submission, change]);

    const report = await manager.request(reportsApi.get, { params: { id } });
    expect(report.clientId).toBe(client.id);
  },
);
