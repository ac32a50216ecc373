// Asks the server which of the phone's records it lacks.
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import type { Inventory } from '@crewdocket/domain/schemas/recovery';
import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { copyAppointment, type StoredAppointment } from './appointmentCopy';
import { applyActions, getOrderingKeys } from '../commands/commands';
import type { EngineContext, EngineState } from '../engineContext';

/** The newest copy of each appointment that the user has worked on. */
export function listAppointmentCopies({ store, userId }: EngineContext): StoredAppointment[] {
  const state = store.getState();
  const actions = [...state.sentActions, ...state.actions];
  const entries = [
    ...actions.map((action) => ({ ...action, ids: getOrderingKeys(action) })),
    ...state.reports.map((report) => ({ ...report, ids: [report.appointmentId] })),
  ];
  const copies = orderBy(entries, ['sequence'], ['desc']).flatMap(
    ({ ids, appointment }) => copyAppointment(state, ids) ?? appointment ?? [],
  );
  // An appointment that one of the actions creates returns when that action is sent.
  const createdIds = actions
    .flatMap((action) => applyActions('appointments', [], [action], userId))
    .map(({ id }) => id);
  return uniqBy(copies, ({ id }) => id).filter(({ id }) => !createdIds.includes(id));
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
