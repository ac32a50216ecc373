// Asks the server which of the phone's records it lacks.
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import type { AppointmentCopy, Inventory } from '@crewdocket/domain/schemas/recovery';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { buildCopyFromReport, copyAppointment } from './appointmentCopy';
import { getOrderingKeys } from '../commands/commands';
import type { EngineContext, EngineState } from '../engineContext';

/** The newest copy of each appointment that the user has worked on. */
export function listAppointmentCopies({ store }: EngineContext): AppointmentCopy[] {
  const state = store.getState();
  const actions = [...state.sentActions, ...state.actions];
  const entries = [
    ...actions.map((action) => ({ ...action, ids: getOrderingKeys(action) })),
    ...state.reports.map((report) => ({ ...report, ids: [report.appointmentId] })),
  ];
  const assignedCopies = orderBy(entries, ['sequence'], ['desc'])
    .flatMap(({ ids, appointment }) => copyAppointment(state, ids) ?? appointment ?? [])
    .map((copy) => ({ ...copy, isAssignee: true }));
  const copies = [...assignedCopies, ...state.reports.map(buildCopyFromReport)];
  // Sending these commands again decides whether their appointment exists.
  const excludedIds = actions.flatMap(({ command }) =>
    command.type === 'createAppointment' || command.type === 'withdrawAppointment'
      ? command.itemId
      : [],
  );
  return uniqBy(copies, ({ id }) => id).filter(({ id }) => !excludedIds.includes(id));
}

function buildInventory(context: EngineContext): Inventory {
  const { sentActions, reports, templates } = context.store.getState();
  const appointments = listAppointmentCopies(context);
  return {
    actionIds: sentActions.map(({ id }) => id),
    reports: reports.flatMap(({ receipt }) =>
      receipt ? { id: receipt.id, missingPhotoCount: receipt.missingPhotos.length } : [],
    ),
    assignedAppointmentIds: appointments.filter((copy) => copy.isAssignee).map(({ id }) => id),
    linkedAppointmentIds: appointments.filter((copy) => !copy.isAssignee).map(({ id }) => id),
    templateIds: templates
      .map(({ id }) => id)
      .filter((id) => reports.some(({ templateId }) => templateId === id)),
  };
}

/** The ids of the actions, receipts, appointments and templates that the phone can restore. */
export async function findLostIds(context: EngineContext): Promise<Set<string>> {
  const body = buildInventory(context);
  if (Object.values(body).every((list) => list.length === 0)) {
    return new Set();
  }
  const { missingIds } = await context.api.request(recoveryApi.findMissing, { body });
  return new Set(difference(missingIds, context.store.getState().unrestorableIds));
}

/** Whether the phone has compared its records with the database that the server uses now. */
export function isRecoveryChecked({ device, checkedEpoch }: EngineState): boolean {
  return device !== null && device.databaseEpoch === checkedEpoch;
}
