import { PendingPanel } from '@/components/console/PendingPanel';
import { useAccount } from '@/contexts/AccountContext';
import { useClient } from '@/hooks/console/clients';
import { useCopiedValues } from '@/hooks/console/planner/useCopiedValues';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useAppointment, useSeriesSummary } from '@/hooks/console/planner/workQueries';
import { useProjects } from '@/hooks/console/projects';
import { useUsers } from '@/hooks/console/users';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  createNewAppointmentValues,
  copyAppointmentValues,
} from '@/lib/console/planner/appointmentForm';
import { getDefaultInstant } from '@/lib/console/planner/defaultTimes';
import { getDefaultAssigneeIds } from '@/lib/console/planner/workForm';

import { AppointmentDetails } from './details/AppointmentDetails';
import { AppointmentForm } from './form/AppointmentForm';
import { SavedItemPanel } from './SavedItemPanel';

function NewAppointmentPanel() {
  const now = useCurrentTime();
  const { timeZone } = useAccount().company;
  const { params, closePanel } = usePlannerParams();
  const { personId, projectId } = params;
  const users = useUsers();
  const projects = useProjects();
  const project = projects.data?.find(({ id }) => id === projectId);
  const client = useClient(params.clientId ?? project?.clientId ?? null);

  const isProjectLoading = projectId !== undefined && !projects.isFetched;
  if (!users.isFetched || isProjectLoading || (client.isLoading && !client.isFetched)) {
    return <PendingPanel title="New appointment" query={client} onClose={closePanel} />;
  }
  const startsAt = params.startsAt ?? getDefaultInstant('appointment', params.date, now, timeZone);
  const assigneeIds = personId === undefined ? getDefaultAssigneeIds(users.data) : [personId];
  const prefill = { startsAt, assigneeIds, projectId, client: client.data };
  return (
    <AppointmentForm
      newValues={createNewAppointmentValues(prefill, timeZone)}
      onClose={closePanel}
    />
  );
}

function SavedAppointmentPanel({ id }: { id: string }) {
  const { timeZone } = useAccount().company;
  const { params, closePanel } = usePlannerParams();
  const { copyValues, isReady } = useCopiedValues();
  const appointment = useAppointment(id);
  const series = useSeriesSummary({ id, seriesId: appointment.data?.seriesId ?? null });
  const isRuleReady =
    !series.isEnabled || (series.data !== undefined && series.isFetchedAfterMount);
  if (params.mode !== undefined && series.isLoadingError) {
    return <PendingPanel title="Appointment" query={series} onClose={closePanel} />;
  }

  return (
    <SavedItemPanel
      isFormReady={isReady && isRuleReady}
      title="Appointment"
      query={appointment}
      renderDetails={(appointment) => <AppointmentDetails appointment={appointment} />}
      renderForm={(source, formProps) => (
        <AppointmentForm
          {...formProps}
          series={series.data}
          newValues={copyValues(copyAppointmentValues(source, timeZone, series.data))}
        />
      )}
    />
  );
}

export function AppointmentPanel({ id }: { id: string }) {
  return id === 'new' ? <NewAppointmentPanel /> : <SavedAppointmentPanel id={id} />;
}
