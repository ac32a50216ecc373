import { PendingPanel } from '@/components/console/PendingPanel';
import { useAccount } from '@/contexts/AccountContext';
import { useCopiedValues } from '@/hooks/console/planner/useCopiedValues';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useActivity } from '@/hooks/console/planner/workQueries';
import { useUsers } from '@/hooks/console/users';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createNewActivityValues, toActivityFormValues } from '@/lib/console/planner/activityForm';
import { getDefaultInstant } from '@/lib/console/planner/defaultTimes';
import { getDefaultAssigneeIds } from '@/lib/console/planner/workForm';

import { ActivityDetails } from './details/ActivityDetails';
import { ActivityForm } from './form/ActivityForm';
import { SavedItemPanel } from './SavedItemPanel';

function NewActivityPanel() {
  const { timeZone } = useAccount().company;
  const { params, closePanel } = usePlannerParams();
  const dueAt = getDefaultInstant('activity', params.date, useCurrentTime(), timeZone);
  const users = useUsers();

  if (!users.isFetched) {
    return <PendingPanel title="New activity" query={users} onClose={closePanel} />;
  }
  const assigneeIds = getDefaultAssigneeIds(users.data);
  const prefill = { dueAt, assigneeIds, projectId: params.projectId };
  return (
    <ActivityForm newValues={createNewActivityValues(prefill, timeZone)} onClose={closePanel} />
  );
}

function SavedActivityPanel({ id }: { id: string }) {
  const { timeZone } = useAccount().company;
  const { copyValues, isReady } = useCopiedValues();
  return (
    <SavedItemPanel
      isFormReady={isReady}
      title="Activity"
      query={useActivity(id)}
      renderDetails={(activity) => <ActivityDetails activity={activity} />}
      renderForm={(source, formProps) => (
        <ActivityForm
          {...formProps}
          newValues={copyValues(toActivityFormValues(source, timeZone))}
        />
      )}
    />
  );
}

export function ActivityPanel({ id }: { id: string }) {
  return id === 'new' ? <NewActivityPanel /> : <SavedActivityPanel id={id} />;
}
