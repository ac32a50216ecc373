import type { Schedule } from '@crewdocket/domain/schemas/agenda';
import { getHeading, type Heading } from '@crewdocket/domain/schemas/heading';
import { signatureSchema } from '@crewdocket/domain/schemas/report';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { EngineContext } from '../engineContext';
import { addNotice } from '../notices';
import type { LocalReport } from './localReport';
import { removeReport, saveReportEdit } from './reportRecords';

function listDrafts({ store }: EngineContext): LocalReport[] {
  return store.getState().reports.filter(({ status }) => status === 'draft');
}

function findHeading(agenda: Schedule, appointmentId: string): Heading | undefined {
  const appointment = agenda.appointments.find(({ id }) => id === appointmentId);
  if (appointment !== undefined) {
    return getHeading(appointment);
  }
  const activity = agenda.activities.find((item) => item.appointmentId === appointmentId);
  return activity?.appointmentHeading ?? undefined;
}

async function removeDeletedDrafts(context: EngineContext, deletedIds: string[]): Promise<void> {
  for (const { localId, appointmentId, heading } of listDrafts(context)) {
    if (deletedIds.includes(appointmentId)) {
      const message = `The office deleted “${heading.title}”, so your draft report was removed.`;
      await addNotice(context, localId, message);
      await removeReport(context, localId);
    }
  }
}

async function refreshHeading(
  context: EngineContext,
  draft: LocalReport,
  agenda: Schedule,
): Promise<void> {
  const heading = findHeading(agenda, draft.appointmentId);
  if (heading !== undefined && !isEqual(heading, draft.heading) && !isSigned(draft)) {
    await saveReportEdit(context, { ...draft, heading });
  }
}

function isSigned({ values }: LocalReport): boolean {
  return Object.values(values).some((value) => signatureSchema.safeParse(value).success);
}

/**
 * Removes the drafts of appointments that the server lists as deleted. The other drafts follow
 * their appointment's heading until they are signed.
 */
export async function reconcileDrafts(context: EngineContext): Promise<void> {
  const { records } = context.store.getState().replica;
  const deletedIds = records.deletedAppointments.map(({ id }) => id);
  await context.enqueueRecordTask(() => removeDeletedDrafts(context, deletedIds));
  await Promise.all(listDrafts(context).map((draft) => refreshHeading(context, draft, records)));
}
