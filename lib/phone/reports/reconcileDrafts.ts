import { createMessage } from '@crewdocket/domain/i18n/message';
import { hasSignature } from '@crewdocket/domain/rules/answers';
import type { Schedule } from '@crewdocket/domain/schemas/agenda';
import { getHeading, type Heading } from '@crewdocket/domain/schemas/heading';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { EngineContext } from '../engineContext';
import { addNotice } from '../notices';
import { isBlankDraft, type LocalReport } from './localReport';
import { findPinnedTemplate } from './pinnedTemplates';
import { removeReport, saveReportEdit } from './reportRecords';

function listDrafts({ store }: EngineContext): LocalReport[] {
  const { reports, blankDrafts } = store.getState();
  return [...reports.filter(({ status }) => status === 'draft'), ...blankDrafts];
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
  const drafts = listDrafts(context).filter(({ appointmentId }) =>
    deletedIds.includes(appointmentId),
  );
  for (const draft of drafts) {
    if (!isBlankDraft(draft)) {
      const message = createMessage('notice.draftRemoved', { title: draft.heading.title });
      await addNotice(context, draft.localId, message);
    }
    await removeReport(context, draft.localId);
  }
}

async function refreshHeading(
  context: EngineContext,
  draft: LocalReport,
  agenda: Schedule,
): Promise<void> {
  const heading = findHeading(agenda, draft.appointmentId);
  if (heading !== undefined && !isEqual(heading, draft.heading) && !mayBeSigned(context, draft)) {
    await saveReportEdit(context, { ...draft, heading });
  }
}

/** A draft whose template cannot be read may be signed. */
function mayBeSigned(context: EngineContext, { templateId, values }: LocalReport): boolean {
  const template = findPinnedTemplate(context, templateId);
  return template === undefined || hasSignature(template.fields, values);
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
