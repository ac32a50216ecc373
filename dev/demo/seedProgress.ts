import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { computeSha256 } from '@crewdocket/server/auth/secrets';
import { memoize } from 'es-toolkit';

import type { ApiClient } from './apiClient';
import { JOBS, TEMPLATE_FIELDS } from './content';
import { drawGaugePhoto, drawSignature } from './drawings';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';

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

/** Replays what the employees have done so far: start, report, mark done. */
export async function seedProgress(
  { manager, employees }: DemoTeam,
  appointments: Appointment[],
  clock: SeedClock,
): Promise<void> {
  const template = await manager.request(templatesApi.create, {
    body: { fields: TEMPLATE_FIELDS },
  });

  for (const [index, appointment] of appointments.entries()) {
    const employee = employees.find(({ user }) => appointment.assigneeIds.includes(user.id));
    const params = { id: appointment.id };
    if (employee && new Date(appointment.startsAt) < clock.present) {
      clock.setTime(appointment.startsAt);
      await employee.request(appointmentsApi.markSeen, {
        params,
        body: { editedAt: appointment.editedAt },
      });
      await employee.request(appointmentsApi.changeStatus, {
        params,
        body: { status: 'in_progress' },
      });
    }
    if (employee && new Date(appointment.endsAt) < clock.present) {
      clock.setTime(appointment.endsAt);
      await submitDemoReport(employee, appointment, template, index);
      await employee.request(appointmentsApi.changeStatus, { params, body: { status: 'done' } });
    }
  }
}
