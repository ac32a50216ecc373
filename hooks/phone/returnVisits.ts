import { useEngineState } from '@/contexts/phone/PhoneEngineContext';

/** Undefined unless the appointment was booked to follow an earlier one. */
export function useReturnVisit(appointmentId: string) {
  return useEngineState(({ replica, browsedReplica }) =>
    [...replica.records.returnVisits, ...browsedReplica.records.returnVisits].find(
      ({ id }) => id === appointmentId,
    ),
  );
}
