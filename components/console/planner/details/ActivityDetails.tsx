import type { Activity } from '@crewdocket/domain/schemas/activity';

import { DetailList } from '@/components/console/DetailList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useDeleteActivity } from '@/hooks/console/planner/workMutations';
import { showErrorToast, showToast } from '@/lib/toasts';

import { AssigneeList } from './AssigneeList';
import { DetailsPanel } from './DetailsPanel';
import { TextSection } from './TextSection';
import { WorkStatusBar } from './WorkStatusBar';

const DELETE_CONFIRMATION = {
  title: 'Delete this activity?',
  message: 'It disappears from the planner and from the phones. This cannot be undone.',
  confirmLabel: 'Delete activity',
  cancelLabel: 'Keep it',
  destructive: true,
};

export function ActivityDetails({ activity }: { activity: Activity }) {
  const { id, appointmentId, appointmentHeading } = activity;
  const formatter = useFormatter();
  const { openPanel, closePanel } = usePlannerParams();
  const { confirm, confirmDialog } = useConfirmDialog();
  const deleteActivity = useDeleteActivity();

  async function confirmDeletion(): Promise<void> {
    if (await confirm(DELETE_CONFIRMATION)) {
      await deleteActivity.mutateAsync({ params: { id } });
      showToast('Activity deleted');
      closePanel();
    }
  }

  return (
    <DetailsPanel item={activity} onDelete={() => void confirmDeletion().catch(showErrorToast)}>
      <WorkStatusBar item={activity} />
      <Card>
        <DetailList
          details={[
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
      </Card>
      {appointmentId !== null && appointmentHeading !== null && (
        <Button
          label="Open the appointment"
          variant="secondary"
          onPress={() => openPanel({ appointment: appointmentId })}
        />
      )}
      <TextSection title="Description" text={activity.description} />
      <AssigneeList item={activity} />
      {confirmDialog}
    </DetailsPanel>
  );
}
