import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { companyApi } from '@crewdocket/domain/api/company';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { Client } from '@crewdocket/domain/schemas/client';
import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import { buildInstallation, buildQuoteVisit } from '@crewdocket/domain/starterTemplates/oneOffWork';
import { buildHeatingService } from '@crewdocket/domain/starterTemplates/routineWork';

import type { ApiClient } from './apiClient';
import { drawSignature } from './drawings';
import { getClientFields } from './seedClients';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';
import { getCyclicItem } from './seedWork';

/** The day before the regular work of the demo begins. */
const SERVICE_DAY_OFFSET = -8;

export const HEATING_SERVICE_VALUES: ReportValues = {
  work_done: 'Serviced the boiler. The fan bearing is noisy, so check it next time.',
  model: 'Calora 24 Combi',
  serial_number: 'CL24-19-004817',
  year_built: 2019,
  pressure: 1.4,
  co: 42,
  co2: 9.1,
  checks: ['Burner cleaned', 'Flue joints sound', 'Tightness test passed', 'Controls working'],
  is_safe: true,
  material_rows: [
    { item: 'Electrode set', quantity: 1 },
    { item: 'Burner seal', quantity: 2 },
  ],
  signed_by: 'Ana Moss',
  signature: drawSignature(0),
};

async function reportService(
  author: ApiClient,
  { id, endsAt }: Appointment,
  template: NamedTemplate,
  values: ReportValues,
) {
  const report = await author.request(reportsApi.submit, {
    body: {
      localId: randomUUID(),
      appointmentId: id,
      templateId: template.currentVersionId,
      templateVersion: template.currentVersion,
      submittedAt: endsAt,
      values: { ...HEATING_SERVICE_VALUES, ...values },
    },
  });
  await author.request(appointmentsApi.changeStatus, { params: { id }, body: { status: 'done' } });
  return report;
}

/** Further templates, a flagged and a corrected report, and return visits that show them. */
export async function seedServiceReports(
  { manager, employees }: DemoTeam,
  clients: Client[],
  clock: SeedClock,
): Promise<void> {
  const template = await manager.request(templatesApi.createNamed, {
    body: buildHeatingService(TRANSLATORS.en),
  });
  for (const body of [buildInstallation(TRANSLATORS.en), buildQuoteVisit(TRANSLATORS.en)]) {
    await manager.request(templatesApi.createNamed, { body });
  }
  await manager.request(companyApi.update, { body: { sharesEarlierReports: true } });

  async function performService(index: number, startHour: number, values: ReportValues) {
    const author = getCyclicItem(employees, index);
    const bookService = (dayOffset: number) =>
      manager.request(appointmentsApi.create, {
        body: {
          ...getClientFields(getCyclicItem(clients, index)),
          ...clock.getTimeSpan(dayOffset, startHour, startHour + 1),
          title: template.name,
          namedTemplateId: template.id,
          assigneeIds: [author.user.id],
        },
      });

    await bookService(1);
    const appointment = await bookService(SERVICE_DAY_OFFSET);
    clock.setTime(appointment.startsAt);
    await author.request(appointmentsApi.changeStatus, {
      params: appointment,
      body: { status: 'in_progress' },
    });
    clock.setTime(appointment.endsAt);
    return reportService(author, appointment, template, values);
  }

  await performService(0, 16.5, { co: 450 });
  const { id } = await performService(1, 17.5, { pressure: 4.1 });
  await manager.request(reportsApi.correct, {
    params: { id },
    body: { revision: 1, values: { pressure: 1.4 }, reason: 'The digits were swapped' },
  });
}
