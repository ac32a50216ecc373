import { findRunningEntry } from '@crewdocket/domain/rules/hours/deriveEntries';
import { getMaxGapMinutes } from '@crewdocket/domain/rules/hours/travelGaps';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';

import { useCurrentTime } from '../useCurrentTime';

export function useRunningEntry() {
  return findRunningEntry(useStoredAgenda().timeEntries);
}

/** A company that counts the gaps between appointments has no use for On my way. */
export function useIsTravelOffered({ id, status }: Appointment): boolean {
  const now = useCurrentTime().toISOString();
  const runningEntry = useRunningEntry();
  const countsGaps = useEngineState(
    ({ replica }) => getMaxGapMinutes(replica.records.clockFacts, now) > 0,
  );
  return !countsGaps && !isClosedStatus(status) && runningEntry?.appointmentId !== id;
}
