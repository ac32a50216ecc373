import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';

import { PendingPanel } from '@/components/console/PendingPanel';
import { SidePanel } from '@/components/console/SidePanel';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/contexts/AccountContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useWorkRequest } from '@/hooks/console/planner/workRequests';
import { useUsers } from '@/hooks/console/users';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createRequestBookingValues } from '@/lib/console/planner/appointmentForm';
import { getDefaultInstant } from '@/lib/console/planner/defaultTimes';
import { getDefaultAssigneeIds } from '@/lib/console/planner/workForm';

import { WorkRequestDetails } from './WorkRequestDetails';
import { WorkRequestForm } from './WorkRequestForm';
import { WorkRequestList } from './WorkRequestList';
import { AppointmentForm } from '../form/AppointmentForm';

function BookingForm({ request, onClose }: { request: WorkRequest; onClose: () => void }) {
  const { timeZone } = useAccount().company;
  const { date } = usePlannerParams().params;
  const slot = {
    startsAt: getDefaultInstant('appointment', date, useCurrentTime(), timeZone),
    assigneeIds: getDefaultAssigneeIds(useUsers().data),
  };
  const values = createRequestBookingValues(request, slot, timeZone);
  return <AppointmentForm workRequest={request} newValues={values} onClose={onClose} />;
}

function SavedRequestPanel({ id }: { id: string }) {
  const { params, openPanel, closePanel } = usePlannerParams();
  const query = useWorkRequest(id);
  const users = useUsers();
  const request = query.data;
  const showDetails = () => openPanel({ request: id });

  if (request !== undefined && params.mode === undefined) {
    return <WorkRequestDetails request={request} />;
  }
  // A form never starts from a cached version.
  if (request === undefined || !query.isFetchedAfterMount || !users.isFetched) {
    return <PendingPanel title="Request" query={query} onClose={closePanel} />;
  }
  return params.mode === 'book' ? (
    <BookingForm request={request} onClose={showDetails} />
  ) : (
    <WorkRequestForm record={request} onClose={showDetails} />
  );
}

export function WorkRequestPanel({ id }: { id: string }) {
  const { openPanel, closePanel } = usePlannerParams();
  if (id === 'list') {
    const addButton = (
      <Button label="New request" icon="plus" onPress={() => openPanel({ request: 'new' })} />
    );
    return (
      <SidePanel title="To schedule" footer={addButton} onClose={closePanel}>
        <WorkRequestList />
      </SidePanel>
    );
  }
  return id === 'new' ? <WorkRequestForm onClose={closePanel} /> : <SavedRequestPanel id={id} />;
}
