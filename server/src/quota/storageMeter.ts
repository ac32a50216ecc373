// A request only compares and counts in memory. The stored bytes are measured in the background,
// as often as the counted writes could have used up the company's room.
import type { StorageUsage } from '@crewdocket/domain/api/storage';
import { createApiError } from '@crewdocket/domain/errors';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { measureStorage } from './measureStorage';
import type { WriteKind } from './writeKinds';
import type { Dependencies } from '../context';

/** Five times what one request can store, because other server processes write too. */
const ASSUMED_WRITE_BYTES: Record<WriteKind, number> = {
  upload: 100_000_000,
  office: 100_000_000,
  field: 5_000_000,
  small: 10_000,
  essential: 100_000_000,
};

/** A measurement reads all of a company's rows, so a full company must not cause one per tap. */
const MIN_MEASUREMENT_STEP_BYTES = 50_000_000;

/** How much a full company can still grow in a day. Real records need about a tenth of it. */
const DAILY_EXCESS_BYTES = {
  office: 10_000_000,
  field: 100_000_000,
  small: 200_000_000,
  essential: Infinity,
};

export interface MeteredCompany {
  companyId: string;
  storageQuotaBytes: number | null;
}

interface Measurement {
  usedBytes: number;
  /** Under the quota of that time. */
  wasFull: boolean;
  measuredAtMs: number;
}

interface MeterState {
  latest: Measurement;
  /** The measurement that found the company full, renewed every 24 hours. Else `latest`. */
  baseline: Measurement;
  /** The assumed size of the writes admitted since the latest measurement started. */
  unmeasuredBytes: number;
  runningMeasurement?: Promise<void>;
}

const NO_MEASUREMENT: Measurement = { usedBytes: 0, wasFull: false, measuredAtMs: -Infinity };

function hasRoom({ latest, baseline }: MeterState, quotaBytes: number, kind: WriteKind): boolean {
  if (kind === 'upload') {
    return latest.usedBytes < quotaBytes;
  }
  return latest.usedBytes < baseline.usedBytes + DAILY_EXCESS_BYTES[kind];
}

export class StorageMeter {
  private readonly states = new Map<string, MeterState>();

  constructor(
    private readonly dependencies: Pick<
      Dependencies,
      'database' | 'backgroundTasks' | 'getCurrentTime'
    >,
  ) {}

  /** Counts one write, or throws `storage_full`. */
  admitWrite({ companyId, storageQuotaBytes }: MeteredCompany, kind: WriteKind): void {
    if (storageQuotaBytes === null) {
      return;
    }
    const state = this.refreshState(companyId, storageQuotaBytes);
    if (!hasRoom(state, storageQuotaBytes, kind)) {
      throw createApiError('storage_full');
    }
    state.unmeasuredBytes += ASSUMED_WRITE_BYTES[kind];
  }

  isFull({ companyId, storageQuotaBytes }: MeteredCompany): boolean {
    return (
      storageQuotaBytes !== null &&
      !hasRoom(this.refreshState(companyId, storageQuotaBytes), storageQuotaBytes, 'upload')
    );
  }

  /** Waits for a measurement that is due, so call it outside transactions. */
  async getUsage({ companyId, storageQuotaBytes }: MeteredCompany): Promise<StorageUsage | null> {
    if (storageQuotaBytes === null) {
      return null;
    }
    // A measurement that is already running may have started before the latest write.
    await this.states.get(companyId)?.runningMeasurement;
    const state = this.refreshState(companyId, storageQuotaBytes);
    await state.runningMeasurement;
    return { usedBytes: state.latest.usedBytes, quotaBytes: storageQuotaBytes };
  }

  /** Starts a measurement if one is due, and returns the state without waiting for it. */
  private refreshState(companyId: string, quotaBytes: number): MeterState {
    const { backgroundTasks, getCurrentTime } = this.dependencies;
    const state = this.states.get(companyId) ?? {
      latest: NO_MEASUREMENT,
      baseline: NO_MEASUREMENT,
      unmeasuredBytes: 0,
    };
    this.states.set(companyId, state);

    const { usedBytes, measuredAtMs } = state.latest;
    const isDue =
      state.unmeasuredBytes > Math.max(quotaBytes - usedBytes, MIN_MEASUREMENT_STEP_BYTES) ||
      getCurrentTime().getTime() - measuredAtMs >= millisecondsInHour;
    if (isDue && state.runningMeasurement === undefined) {
      const measurement = this.measureCompany(companyId, quotaBytes, state).finally(() => {
        state.runningMeasurement = undefined;
      });
      state.runningMeasurement = measurement;
      backgroundTasks.startTask(() => measurement);
    }
    return state;
  }

  private async measureCompany(
    companyId: string,
    quotaBytes: number,
    state: MeterState,
  ): Promise<void> {
    const { database, getCurrentTime } = this.dependencies;
    const { unmeasuredBytes, latest: previous } = state;
    const usedBytes = (await database.runInCompany(companyId, measureStorage)).get(companyId) ?? 0;
    const measuredAtMs = getCurrentTime().getTime();
    state.unmeasuredBytes -= unmeasuredBytes;
    state.latest = { usedBytes, wasFull: usedBytes >= quotaBytes, measuredAtMs };
    // The photos that filled the quota, or came before it was lowered, are no excess.
    if (!previous.wasFull || measuredAtMs - state.baseline.measuredAtMs >= millisecondsInDay) {
      state.baseline = state.latest;
    }
  }
}
