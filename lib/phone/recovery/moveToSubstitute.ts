import { mapValues } from 'es-toolkit/object/mapValues';

import { commandSchema, getOrderingKeys, type OutboxAction } from '../commands/commands';
import type { EngineContext } from '../engineContext';
import { updateAction } from '../outbox/actionRecords';
import { saveReportEdit } from '../reports/reportRecords';

/** Points the user's work on the appointment `lostId` to the server's substitute for it. */
export async function moveToSubstitute(
  context: EngineContext,
  lostId: string,
  substituteId: string,
): Promise<void> {
  function moveCopy({ appointment }: Pick<OutboxAction, 'appointment'>) {
    return appointment && { ...appointment, id: substituteId };
  }

  function moveAction(action: OutboxAction): OutboxAction {
    const command = mapValues(action.command, (value) => (value === lostId ? substituteId : value));
    return { ...action, command: commandSchema.parse(command), appointment: moveCopy(action) };
  }

  const { sentActions, actions } = context.store.getState();
  for (const action of [...sentActions, ...actions]) {
    if (getOrderingKeys(action).includes(lostId)) {
      await updateAction(context, action.id, moveAction);
    }
  }

  const movedReports = context.store
    .getState()
    .reports.filter(({ appointmentId }) => appointmentId === lostId)
    .map((report) => ({ ...report, appointmentId: substituteId, appointment: moveCopy(report) }));
  await Promise.all(movedReports.map((report) => saveReportEdit(context, report)));
}
