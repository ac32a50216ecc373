import { sortBy } from 'es-toolkit/array/sortBy';

import type { EngineContext } from '../engineContext';
import { isWorkCommand, type Command } from './outboxAction';
import { probeServer } from './probeServer';
import { sendAction } from './sendAction';
import { sendReport } from './sendReport';
import type { StoredRecords } from '../storage/recordStorage';

/** A user has one running clock, so its commands are also ordered across appointments. */
const CLOCK_KEY = 'clock';

interface OutboxEntry {
  sequence: number;
  /** An entry is sent only after every earlier entry that shares one of these keys. */
  orderingKeys: string[];
  send: () => Promise<void>;
}

function getOrderingKeys(command: Command): string[] {
  if (!isWorkCommand(command)) {
    return [];
  }
  return command.type === 'completeActivity' ? [command.itemId] : [command.itemId, CLOCK_KEY];
}

function listEntries(context: EngineContext): OutboxEntry[] {
  const { reports, actions } = context.store.getState();
  const reportEntries = reports
    .filter(({ status }) => status === 'queued')
    .map((report) => ({
      sequence: report.sequence,
      orderingKeys: [report.appointmentId],
      send: () => sendReport(context, report),
    }));
  const actionEntries = actions.map((action) => ({
    sequence: action.sequence,
    orderingKeys: getOrderingKeys(action.command),
    send: () => sendAction(context, action),
  }));
  return sortBy([...reportEntries, ...actionEntries], ['sequence']);
}

/** Tries each queued entry once, unless `probeServer` rejects. An entry that fails stays queued. */
export async function sendOutbox(context: EngineContext): Promise<void> {
  const blockedKeys = new Set<string>();
  for (const { orderingKeys, send } of listEntries(context)) {
    const blockLaterEntries = () => orderingKeys.forEach((key) => blockedKeys.add(key));
    if (orderingKeys.some((key) => blockedKeys.has(key))) {
      blockLaterEntries();
    } else {
      await send().catch(() => {
        blockLaterEntries();
        return probeServer(context);
      });
    }
  }
}

/** True while a retry could send something without the user's help. */
export function hasPendingEntries({ reports, actions }: StoredRecords): boolean {
  const hasPendingReport = reports.some(
    ({ status }) => status === 'queued' || status === 'sending',
  );
  return hasPendingReport || actions.length > 0;
}
