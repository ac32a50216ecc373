// The offset and what it means for the queued entries are one record, so a kill cannot part them.
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import type { EngineContext } from '../engineContext';
import type { StoredRecords } from '../storage/recordStorage';
import type { UserStorage } from '../storage/userStorage';

/** A record, so that it survives a sign-out together with the outbox. */
const CLOCK_KEY = 'record.clock';

const clockStateSchema = z.object({
  /** The server's time minus the device's. */
  offsetMs: z.number(),
  /** The right times of the entries that were queued under an earlier offset. */
  adjustments: z.record(z.string(), z.object({ at: instantSchema, isDoubtful: z.boolean() })),
});
export type ClockState = z.infer<typeof clockStateSchema>;

const UNADJUSTED_CLOCK: ClockState = { offsetMs: 0, adjustments: {} };

export async function readClockState(storage: UserStorage): Promise<ClockState> {
  return (await storage.readEntry(CLOCK_KEY, clockStateSchema)) ?? UNADJUSTED_CLOCK;
}

/** Writes nothing when the state is stored already. */
export async function saveClockState({ store, storage }: EngineContext): Promise<void> {
  const { clock } = store.getState();
  if (clock !== UNADJUSTED_CLOCK) {
    await storage.writeEntry(CLOCK_KEY, clock);
  }
}

/** A report that is submitted again has a new sequence number, and a new time. */
export function getAdjustmentKey(id: string, sequence: number): string {
  return `${id}.${sequence}`;
}

export function applyAdjustments(
  { actions, reports }: Pick<StoredRecords, 'actions' | 'reports'>,
  { adjustments }: ClockState,
): Pick<StoredRecords, 'actions' | 'reports'> {
  return {
    actions: actions.map((action) => {
      const { at, isDoubtful } = adjustments[getAdjustmentKey(action.id, action.sequence)] ?? {};
      return at
        ? { ...action, performedAt: at, clockReading: undefined, isTimeDoubtful: isDoubtful }
        : action;
    }),
    reports: reports.map((report) => {
      const { at } = adjustments[getAdjustmentKey(report.localId, report.sequence)] ?? {};
      return at && report.status === 'queued'
        ? { ...report, submittedAt: at, updatedAt: at }
        : report;
    }),
  };
}
