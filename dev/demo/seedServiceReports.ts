import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { workRequestsApi } from '@crewdocket/domain/api/workRequests';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import type { Client } from '@crewdocket/domain/schemas/client';
import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import { buildInstallation, buildQuoteVisit } from '@crewdocket/domain/starterTemplates/oneOffWork';
import { buildHeatingService } from '@crewdocket/domain/starterTemplates/routineWork';

import type { DemoCompany } from './demoCompany';
import { drawSignature } from './drawings';
import { addProgressSteps, type DemoReport } from './progress';
import type { Slot } from './roster';
import { getClientFields } from './seedClients';

interface ServiceContext extends DemoCompany {
  template: NamedTemplate;
}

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

function buildReport({ template }: ServiceContext, values: ReportValues): DemoReport {
  return {
    templateId: template.currentVersionId,
    templateVersion: template.currentVersion,
    values: { ...HEATING_SERVICE_VALUES, ...values },
    pressureBar: 1.4,
  };
}

function bookService({ manager, template }: ServiceContext, client: Client, slot: Slot) {
  const fields = { title: template.name, namedTemplateId: template.id };
  return manager.request(appointmentsApi.create, {
    body: { ...fields, ...slot, ...getClientFields(client) },
  });
}

async function seedCorrectedService(context: ServiceContext): Promise<void> {
  const { manager, employees, clients, timeline, roster } = context;
  const slot = roster.reserveSlot(employees.sara, -3, [14, 16]);
  addProgressSteps(context, await bookService(context, clients.dentist, slot), {
    report: buildReport(context, { pressure: 4.1 }),
    onDone: ({ id }) =>
      timeline.addStep(timeline.getInstant(-2, 9), () =>
        manager.request(reportsApi.correct, {
          params: { id },
          body: { revision: 1, values: { pressure: 1.4 }, reason: 'The digits were swapped' },
        }),
      ),
  });
}

async function bookReturnVisit(context: ServiceContext, sourceId: string, slot: Slot) {
  const { manager, template } = context;
  const { followUp } = await manager.request(workRequestsApi.listLinked, {
    params: { id: sourceId },
  });
  if (followUp === null) {
    throw new Error(`Appointment ${sourceId} has no follow-up request`);
  }
  const { id, revision } = followUp;
  const appointment = await manager.request(workRequestsApi.book, {
    params: { id },
    body: { ...slot, title: 'Replace boiler fan', namedTemplateId: template.id, revision },
  });
  await manager.request(activitiesApi.create, {
    body: {
      title: 'Leave the new contract',
      appointmentId: appointment.id,
      dueAt: context.timeline.getInstant(1, 17).toISOString(),
      assigneeIds: slot.assigneeIds,
    },
  });
  addProgressSteps(context, appointment, {
    report: buildReport(context, {
      work_done: 'Replaced the fan. The readings are normal again.',
      material_rows: [{ item: 'Fan 0020 1438', quantity: 1 }],
    }),
  });
}

/** Yesterday's service found a fault, and the office booked the return visit for today. */
async function seedFlaggedService(context: ServiceContext): Promise<void> {
  const { employees, clients, timeline, roster } = context;
  const slot = roster.reserveSlot(employees.luca, -1, [14, 16]);
  const returnSlot = roster.reserveSlot(employees.luca, 0, [10.5, 12.5]);
  addProgressSteps(context, await bookService(context, clients.hotel, slot), {
    report: buildReport(context, {
      work_done: 'Serviced the boiler. The fan is failing.',
      co: 450,
    }),
    async onDone({ appointmentId }) {
      await employees.luca.request(phoneAppointmentsApi.requestReturnVisit, {
        params: { id: appointmentId },
        body: { note: 'New fan needed, part 0020 1438.' },
      });
      timeline.addStep(timeline.getInstant(-1, 16.5), () =>
        bookReturnVisit(context, appointmentId, returnSlot),
      );
    },
  });
}

/** Further templates, a flagged and a corrected report, and later appointments that show them. */
export async function seedServiceReports(company: DemoCompany): Promise<void> {
  const { manager, employees, clients, roster } = company;
  const template = await manager.request(templatesApi.createNamed, {
    body: buildHeatingService(TRANSLATORS.en),
  });
  for (const body of [buildInstallation(TRANSLATORS.en), buildQuoteVisit(TRANSLATORS.en)]) {
    await manager.request(templatesApi.createNamed, { body });
  }

  const context = { ...company, template };
  await seedCorrectedService(context);
  await seedFlaggedService(context);
  await bookService(context, clients.dentist, roster.reserveSlot(employees.luca, 1, [10.5, 12.5]));
}
