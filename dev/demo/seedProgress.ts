import { randomUUID } from 'node:crypto';

import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { computeSha256 } from '@crewdocket/server/auth/secrets';
import { addMinutes } from 'date-fns/addMinutes';
import { memoize } from 'es-toolkit';

import type { ApiClient } from './apiClient';
import { JOBS, TEMPLATE_FIELDS } from './content';
import { drawGaugePhoto, drawSignature } from './drawings';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';

const UNREAD_ALERT_COUNT = 2;

const getGaugePhoto = memoize(drawGaugePhoto);

async function submitDemoReport(
  author: ApiClient,
  appointment: Appointment,
  template: ReportTemplate,
  variant: number,
): Promise<void> {
  const pressure = 1 + (variant % 5) / 4;
  const photo = await getGaugePhoto(pressure);
  const report = await author.request(reportsApi.submit, {
    body: {
      localId: randomUUID(),
      appointmentId: appointment.id,
      templateId: template.id,
      templateVersion: template.version,
      submittedAt: appointment.endsAt,
      values: {
        work_done: JOBS.find(({ title }) => title === appointment.title)?.workDone ?? '',
        pressure,
        solved: true,
        appliance: 'Gas boiler',
        photos: [computeSha256(photo)],
        signature: drawSignature(variant),
      },
    },
  });
  await author.request(reportsApi.uploadPhoto, {
    params: { id: report.id },
    file: new Blob([new Uint8Array(photo)]),
  });
}

async function startWork(employee: ApiClient, { id, editedAt }: Appointment): Promise<void> {
  const params = { id };
  await employee.request(appointmentsApi.markSeen, { params, body: { editedAt } });
  await employee.request(appointmentsApi.changeStatus, { params, body: { status: 'in_progress' } });
}

async function finishWork(employee: ApiClient, { id }: Appointment): Promise<void> {
  await employee.request(appointmentsApi.changeStatus, {
    params: { id },
    body: { status: 'done' },
  });
}

async function readOlderAlerts(employee: ApiClient): Promise<void> {
  const { items } = await employee.request(alertsApi.list, { query: {} });
  const ids = items.slice(UNREAD_ALERT_COUNT).map(({ id }) => id);
  await employee.request(alertsApi.markRead, { body: { ids } });
}

/** Replays what has happened so far: start, report, mark done, and invoice the older reports. */
export async function seedProgress(
  { manager, employees }: DemoTeam,
  appointments: Appointment[],
  clock: SeedClock,
): Promise<void> {
  const template = await manager.request(templatesApi.create, {
    body: { fields: TEMPLATE_FIELDS },
  });

  for (const [index, appointment] of appointments.entries()) {
    const crew = employees.filter(({ user }) => appointment.assigneeIds.includes(user.id));
    const [author] = crew;
    if (new Date(appointment.startsAt) < clock.present) {
      // Recorded hours differ from the booked ones by a few minutes.
      clock.setTime(addMinutes(appointment.startsAt, index % 13));
      await Promise.all(crew.map((employee) => startWork(employee, appointment)));
    }
    if (author && new Date(appointment.endsAt) < clock.present) {
      clock.setTime(addMinutes(appointment.endsAt, index % 17));
      await submitDemoReport(author, appointment, template, index);
      await Promise.all(crew.map((employee) => finishWork(employee, appointment)));
    }
  }

  await Promise.all(employees.map(readOlderAlerts));

  const filter = { to: clock.getInstant(-4, 0).toISOString() };
  const selection = { filter, maxNumber: appointments.length };
  await manager.request(reportsApi.setInvoiced, { body: { selection, invoiced: true } });
}
