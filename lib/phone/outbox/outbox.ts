import { sortBy } from 'es-toolkit/array/sortBy';

import { discardWithdrawnCreations, listHeldKeys } from './heldEntries';
import { sendAction } from './sendAction';
import { attemptSend } from './sendErrors';
import { sendReport } from './sendReport';
import { getOrderingKeys } from '../commands/commands';
import type { EngineContext } from '../engineContext';
import type { StoredRecords } from '../storage/recordStorage';

interface OutboxEntry {
  id: string;
  sequence: number;
  /** An entry is sent only after every earlier entry that shares one of these keys. */
  orderingKeys: string[];
  send: () => Promise<void>;
}

function listEntries(context: EngineContext): OutboxEntry[] {
  const { reports, actions } = context.store.getState();
  const reportEntries = reports
    .filter(({ status }) => status === 'queued')
    .map((report) => ({
      id: report.localId,
      sequence: report.sequence,
      orderingKeys: [report.appointmentId],
      send: () => sendReport(context, report),
    }));
  const actionEntries = actions.map((action) => ({
    id: action.id,
    sequence: action.sequence,
    orderingKeys: getOrderingKeys(action),
    send: () => sendAction(context, action),
  }));
  return sortBy([...reportEntries, ...actionEntries], ['sequence']);
}

/** Tries each queued entry once, unless the server is failing. An entry that fails stays queued. */
export async function sendOutbox(context: EngineContext): Promise<void> {
  const blockedKeys = new Set<string>();
  // Only grows, so that an entry which is released during the pass is not overtaken.
  const heldKeys = new Set<string>();
  for (const { id, orderingKeys, send } of listEntries(context)) {
    listHeldKeys(context.store.getState().actions).forEach((key) => heldKeys.add(key));
    // A held tap blocks no other appointment's, because hours do not depend on their arrival.
    if (orderingKeys.some((key) => heldKeys.has(key))) {
      continue;
    }
    const isBlocked = orderingKeys.some((key) => blockedKeys.has(key));
    const isSent = !isBlocked && (await attemptSend(context, id, send));
    if (!isSent) {
      orderingKeys.forEach((key) => blockedKeys.add(key));
    }
  }
  await discardWithdrawnCreations(context);
}

/** True while a retry could send something without the user's help. */
export function hasPendingEntries({ reports, actions }: StoredRecords): boolean {
  const heldKeys = listHeldKeys(actions);
  const isHeld = (key: string) => heldKeys.includes(key);
  const hasPendingReport = reports.some(
    ({ status, appointmentId }) =>
      status === 'sending' || (status === 'queued' && !isHeld(appointmentId)),
  );
  return hasPendingReport || actions.some((action) => !getOrderingKeys(action).some(isHeld));
}
