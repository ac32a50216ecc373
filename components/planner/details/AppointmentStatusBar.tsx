import { isClosedStatus, isOverdue } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useChangeAppointmentStatus } from '@/hooks/console/planner/workMutations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { generateId } from '@/lib/console/generateId';
import { showErrorToast, showToast } from '@/lib/toasts';

const MARK_DONE = {
  status: 'done',
  label: 'Mark done',
  icon: 'check',
  message: 'Appointment marked done',
} as const;

const REOPEN = {
  status: 'planned',
  label: 'Reopen',
  icon: 'rotate-ccw',
  message: 'Appointment reopened',
} as const;

interface AppointmentStatusBarProps {
  appointment: Appointment;
  onCancel: () => void;
}

export function AppointmentStatusBar({ appointment, onCancel }: AppointmentStatusBarProps) {
  const now = useCurrentTime();
  const changeStatus = useChangeAppointmentStatus();
  const isClosed = isClosedStatus(appointment.status);
  const { status, label, icon, message } = isClosed ? REOPEN : MARK_DONE;

  function saveStatus(): void {
    changeStatus.mutate(
      { params: { id: appointment.id }, body: { status, changeId: generateId() } },
      { onSuccess: () => showToast(message), onError: showErrorToast },
    );
  }

  return (
    <Row wrap justify="space-between">
      <Row>
        <StatusChip status={appointment.status} />
        {isOverdue(appointment, now) && <StatusChip status="overdue" />}
      </Row>
      <Row wrap>
        <Button
          small
          variant="secondary"
          label={label}
          icon={icon}
          loading={changeStatus.isPending}
          onPress={saveStatus}
        />
        {!isClosed && (
          <Button small variant="secondary" label="Cancel appointment" onPress={onCancel} />
        )}
      </Row>
    </Row>
  );
}
