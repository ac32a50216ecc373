import type { Activity } from '@crewdocket/domain/schemas/activity';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { PriorityTag, StatusChip } from '@/components/ui/StatusChip';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePlannerUrl } from '@/hooks/console/planner/usePlannerUrl';
import { useChangeActivityStatus, useDeleteActivity } from '@/hooks/console/planner/workMutations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { generateId } from '@/lib/console/generateId';
import { getDisplayedStatus } from '@/lib/console/planner/workItem';
import { showErrorToast, showToast } from '@/lib/toasts';

import { AssigneeList } from './AssigneeList';
import { FactCard, TextSection } from './DetailParts';
import { DetailsPanel } from './DetailsPanel';

/** By current status. */
const STATUS_ACTIONS = {
  open: { status: 'done', label: 'Mark done', icon: 'check', message: 'Activity marked done' },
  done: { status: 'open', label: 'Reopen', icon: 'rotate-ccw', message: 'Activity reopened' },
} as const;

const DELETE_CONFIRMATION = {
  title: 'Delete this activity?',
  message: 'It disappears from the planner and from the phones. This cannot be undone.',
  confirmLabel: 'Delete activity',
  cancelLabel: 'Keep it',
  destructive: true,
};

export function ActivityDetails({ activity }: { activity: Activity }) {
  const { id, appointmentId, appointmentHeading } = activity;
  const now = useCurrentTime();
  const formatter = useFormatter();
  const { openPanel, closePanel } = usePlannerUrl();
  const { confirm, confirmDialog } = useConfirmDialog();
  const changeStatus = useChangeActivityStatus();
  const deleteActivity = useDeleteActivity();
  const statusAction = STATUS_ACTIONS[activity.status];

  function toggleStatus(): void {
    changeStatus.mutate(
      { params: { id }, body: { status: statusAction.status, changeId: generateId() } },
      { onSuccess: () => showToast(statusAction.message), onError: showErrorToast },
    );
  }

  async function confirmDeletion(): Promise<void> {
    if (await confirm(DELETE_CONFIRMATION)) {
      await deleteActivity.mutateAsync({ params: { id } });
      showToast('Activity deleted');
      closePanel();
    }
  }

  return (
    <DetailsPanel item={activity} onDelete={() => void confirmDeletion().catch(showErrorToast)}>
      <Row>
        <Row fill>
          <StatusChip status={getDisplayedStatus(activity, now)} />
          <PriorityTag priority={activity.priority} />
        </Row>
        <Button
          small
          variant="secondary"
          label={statusAction.label}
          icon={statusAction.icon}
          loading={changeStatus.isPending}
          onPress={toggleStatus}
        />
      </Row>
      <FactCard
        facts={[
          {
            icon: 'clock',
            label: 'Due',
            value: formatter.formatInstant(activity.dueAt, 'dateTime'),
          },
          { icon: 'folder', label: 'Project', value: activity.projectName },
          { icon: 'calendar', label: 'Appointment', value: appointmentHeading?.title },
          { icon: 'briefcase', label: 'Client', value: appointmentHeading?.client },
        ]}
      />
      {appointmentId !== null && appointmentHeading !== null && (
        <Button
          label="Open the appointment"
          variant="secondary"
          onPress={() => openPanel({ appointment: appointmentId })}
        />
      )}
      <TextSection title="Description" text={activity.description} />
      <AssigneeList assignees={activity.assignees} />
      {confirmDialog}
    </DetailsPanel>
  );
}
