// What a crew does on its phones for one appointment.
import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { reportsApi } from '@crewdocket/domain/api/reports';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { TapInput } from '@crewdocket/domain/schemas/clockFact';
import type { LostReceipt, ReportSummary, ReportValues } from '@crewdocket/domain/schemas/report';
import { computeSha256 } from '@crewdocket/server/auth/secrets';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { memoize } from 'es-toolkit';

import type { ApiClient } from './apiClient';
import type { DemoCompany } from './demoCompany';
import { drawGaugePhoto } from './drawings';
import { sendAutomaticMail } from './mail';

export interface DemoReport {
  templateId: string;
  templateVersion: number;
  values: ReportValues;
  /** What the gauge in the report's photo reads. */
  pressureBar: number;
}

interface DemoSubmission extends DemoReport {
  appointmentId: string;
  submittedAt: string;
  lostReceipt?: LostReceipt;
}

interface ProgressOptions {
  report: DemoReport;
  /** Varies the minutes by which the recorded times differ from the planned ones. */
  variant?: number;
  onDone?: (report: ReportSummary) => Promise<void> | void;
}

const getGaugePhoto = memoize(drawGaugePhoto);

export function sendTap(employee: ApiClient, tap: Omit<TapInput, 'changeId'>) {
  return employee.request(hoursApi.recordTap, { body: { ...tap, changeId: randomUUID() } });
}

async function changeStatus(crew: ApiClient[], id: string, status: 'in_progress' | 'done') {
  for (const employee of crew) {
    await employee.request(appointmentsApi.changeStatus, { params: { id }, body: { status } });
  }
}

export async function submitReport(
  author: ApiClient,
  { pressureBar, values, ...fields }: DemoSubmission,
): Promise<ReportSummary> {
  const photo = await getGaugePhoto(pressureBar);
  const photos = [computeSha256(photo)];
  const report = await author.request(reportsApi.submit, {
    body: { ...fields, localId: randomUUID(), values: { ...values, photos } },
  });
  await author.request(reportsApi.uploadPhoto, {
    params: { id: report.id },
    file: new Blob([new Uint8Array(photo)]),
  });
  return report;
}

/** Opening it the day before, On my way, Start, Submit and Mark done, each if its time has come. */
export function addProgressSteps(
  { manager, employees, clients, timeline }: DemoCompany,
  appointment: Appointment,
  { report, variant = 1, onDone }: ProgressOptions,
): void {
  const { id, assigneeIds, editedAt } = appointment;
  const crew = Object.values(employees).filter(({ user }) => assigneeIds.includes(user.id));
  const [author] = crew;
  if (author === undefined) {
    throw new Error(`Appointment ${id} is assigned to no demo employee`);
  }
  const client = Object.values(clients).find((each) => each.id === appointment.clientId);
  const seenAt = max([subDays(appointment.startsAt, 1), timeline.currentTime]);
  const arrivedAt = addMinutes(appointment.startsAt, variant % 9);
  const departedAt = subMinutes(arrivedAt, 14 + ((variant * 7) % 17));
  const finishedAt = addMinutes(appointment.endsAt, (variant * 5) % 13);

  const travel = { kind: 'travel', appointmentId: id, at: departedAt.toISOString() } as const;
  for (const employee of crew) {
    timeline.addStep(seenAt, () =>
      employee.request(appointmentsApi.markSeen, { params: { id }, body: { editedAt } }),
    );
    timeline.addStep(departedAt, () => sendTap(employee, { ...travel, type: 'start' }));
  }
  timeline.addStep(arrivedAt, () => changeStatus(crew, id, 'in_progress'));
  timeline.addStep(finishedAt, async () => {
    const submittedAt = finishedAt.toISOString();
    const summary = await submitReport(author, { ...report, appointmentId: id, submittedAt });
    await changeStatus(crew, id, 'done');
    if (client?.getsAutomaticMail) {
      await sendAutomaticMail(manager, summary.id);
    }
    await onDone?.(summary);
  });
}
