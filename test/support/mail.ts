import { mailApi } from '@crewdocket/domain/api/mail';
import { reportsApi } from '@crewdocket/domain/api/reports';

import { generateEmail } from './accounts';
import { createClient } from './clients';
import { createAppointment, createEmployee, submitReport } from './factories';

/** An employee's appointment for a new client, who has an e-mail address unless overridden. */
export async function createClientAppointment(manager, clientFields = {}) {
  const employee = await createEmployee(manager);
  const client = await createClient(manager, { email: generateEmail(), ...clientFields });
  const appointment = await createAppointment(manager, [employee], {
    clientId: client.id,
    clientName: client.name,
  });
  return { manager, employee, client, appointment };
}

export async function createClientReport(manager, clientFields = {}, reportFields = {}) {
  const fixture = await createClientAppointment(manager, clientFields);
  const report = await submitReport(fixture.employee, fixture.appointment, reportFields);
  return { ...fixture, report };
}

export function mailReport({ manager, client, report }, overrides = {}) {
  const body = { to: client.email, ...overrides };
  return manager.request(reportsApi.mail, { params: { id: report.id }, query: {}, body });
}

export async function listMails({ manager, report }) {
  return (await manager.request(mailApi.list, { params: { id: report.id } })).items;
}
