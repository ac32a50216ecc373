import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { listDownloadedRecords } from '@/lib/phone/replica/replica';

/** Undefined unless the appointment was booked to follow an earlier one. */
export function useReturnVisit(appointmentId: string) {
  return useEngineState((state) =>
    listDownloadedRecords('returnVisits', state).find(({ id }) => id === appointmentId),
  );
}
