import { useAccount } from '@/contexts/AccountContext';
import { usePlannerUrl } from '@/hooks/console/planner/usePlannerUrl';
import { useActivity } from '@/hooks/console/planner/workQueries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createNewActivityValues, toActivityFormValues } from '@/lib/console/planner/activityForm';
import { getDefaultInstant } from '@/lib/console/planner/defaultTimes';

import { ActivityDetails } from './details/ActivityDetails';
import { ActivityForm } from './form/ActivityForm';
import { SavedItemPanel } from './SavedItemPanel';

function NewActivityPanel() {
  const { timeZone } = useAccount().company;
  const { params, closePanel } = usePlannerUrl();
  const dueAt = getDefaultInstant('activity', params.date, useCurrentTime(), timeZone);
  const newValues = createNewActivityValues({ dueAt, projectId: params.projectId }, timeZone);
  return <ActivityForm newValues={newValues} onClose={closePanel} />;
}

function SavedActivityPanel({ id }: { id: string }) {
  const { timeZone } = useAccount().company;
  return (
    <SavedItemPanel
      title="Activity"
      query={useActivity(id)}
      renderDetails={(activity) => <ActivityDetails activity={activity} />}
      renderForm={(source, formProps) => (
        <ActivityForm {...formProps} newValues={toActivityFormValues(source, timeZone)} />
      )}
    />
  );
}

export function ActivityPanel({ id }: { id: string }) {
  return id === 'new' ? <NewActivityPanel /> : <SavedActivityPanel id={id} />;
}
