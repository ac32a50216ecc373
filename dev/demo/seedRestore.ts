import { randomUUID } from 'node:crypto';

import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { templatesApi } from '@crewdocket/domain/api/templates';

import type { DemoCompany } from './demoCompany';
import { drawSignature } from './drawings';
import { listReports } from './listReports';
import { sendTap, submitReport } from './progress';
import type { Slot } from './roster';
import { getClientFields } from './seedClients';

async function sendLostWork({ manager, employees: { ivy }, clients }: DemoCompany, slot: Slot) {
  const { id: appointmentId } = await ivy.request(recoveryApi.restoreAppointment, {
    body: {
      ...slot,
      ...getClientFields(clients.farm),
      id: randomUUID(),
      title: 'Boiler losing pressure',
      client: clients.farm.name,
      status: 'done',
    },
  });
  await sendTap(ivy, { type: 'start', kind: 'work', appointmentId, at: slot.startsAt });
  await sendTap(ivy, { type: 'stop', kind: 'work', appointmentId, at: slot.endsAt });

  const template = await ivy.request(templatesApi.getCurrent, {});
  const [newestReport] = await listReports(manager);
  const number = newestReport.number + 1;
  await submitReport(ivy, {
    appointmentId,
    templateId: template.id,
    templateVersion: template.version,
    pressureBar: 1.25,
    values: {
      work_done: 'Recharged the expansion vessel and topped up the system.',
      pressure: 1.25,
      solved: true,
      appliance: 'Oil boiler',
      signature: drawSignature(2),
    },
    submittedAt: slot.endsAt,
    lostReceipt: { number, highestNumber: number, receivedAt: slot.endsAt },
  });
}

/** A restored backup lacked one evening's appointment, which its phone sent back next morning. */
export function seedRestore(company: DemoCompany): void {
  const { employees, timeline, roster } = company;
  const slot = roster.reserveSlot(employees.ivy, -2, [17.5, 18.5]);
  timeline.addStep(timeline.getInstant(-1, 7), () => sendLostWork(company, slot));
}
