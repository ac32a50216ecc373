import { attachCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { useState } from 'react';

import { pickEditedFields } from '@/lib/console/editedFields';
import type { AppointmentOrSeriesInput } from '@/lib/console/planner/appointmentForm';

import { useBookWorkRequest } from './workRequests';

/**
 * Returns the function with which the appointment form books `request`. It sends only the details
 * that the form changed, so it keeps what another manager has edited since the form opened.
 */
export function useRequestBooking(request: WorkRequest | undefined) {
  const { mutateAsync } = useBookWorkRequest();
  const [initialRequest] = useState(request);
  if (request === undefined) {
    return undefined;
  }

  return (booking: AppointmentOrSeriesInput) => {
    const { startsAt, endsAt, assigneeIds } = booking;
    const edits = attachCoordinates(pickEditedFields(initialRequest, booking), booking);
    return mutateAsync({
      params: { id: request.id },
      body: { ...edits, startsAt, endsAt, assigneeIds, revision: request.revision },
    });
  };
}
