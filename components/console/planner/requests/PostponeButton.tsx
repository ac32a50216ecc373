import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { Button } from '@/components/ui/Button';
import { useBulkChange } from '@/hooks/console/planner/useBulkChange';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { buildBulkChange } from '@/lib/console/planner/bulkChanges';
import { showErrorToast } from '@/lib/toasts';

/** Draws nothing once the appointment is started or closed. */
export function PostponeButton({ appointment }: { appointment: Appointment }) {
  const { closePanel } = usePlannerParams();
  const { applyChange, isPending } = useBulkChange();
  if (appointment.status !== 'planned' || isStartedOrReported(appointment)) {
    return null;
  }

  function postponeAppointment(): void {
    const change = buildBulkChange([{ item: appointment, status: 'postponed' }]);
    applyChange(change, 'moved to To schedule').then(closePanel, showErrorToast);
  }

  return (
    <Button
      small
      label="Postpone"
      variant="secondary"
      loading={isPending}
      onPress={postponeAppointment}
    />
  );
}
