import type { Heading } from '@crewdocket/domain/schemas/heading';
import { useRouter } from 'expo-router';

import { showErrorToast } from '@/lib/toasts';

import { useReportActions } from './reports';

/** Returns a function that opens the appointment's draft report, creating it if necessary. */
export function useFillReport() {
  const router = useRouter();
  const { openDraft } = useReportActions();

  return function fillReport(appointmentId: string, heading: Heading): void {
    openDraft({ appointmentId, heading }).then(
      (localId) => router.navigate(`/reports/${localId}`),
      showErrorToast,
    );
  };
}
