import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

import { FormPanel } from '@/components/console/FormPanel';
import { PendingPanel } from '@/components/console/PendingPanel';
import { RecordHistory } from '@/components/console/RecordHistory';
import { Divider } from '@/components/ui/Layout';
import { useApi } from '@/contexts/ApiContext';
import { useCreateTimeOff, useTimeOff, useUpdateTimeOff } from '@/hooks/console/planner/timeOff';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useRecordForm } from '@/hooks/console/useRecordForm';
import { CLOSED_PANEL_PARAMS } from '@/lib/console/planner/plannerParams';
import {
  createNewTimeOffValues,
  timeOffFormSchema,
  toTimeOffFormValues,
} from '@/lib/console/planner/timeOffForm';
import { showToast } from '@/lib/toasts';

import { HolidaysPanel } from './HolidaysPanel';
import { TimeOffActions } from './TimeOffActions';
import { TimeOffFields } from './TimeOffFields';
import { UpcomingTimeOff } from './UpcomingTimeOff';

function TimeOffForm({ record }: { record?: TimeOff }) {
  const api = useApi();
  const { params, replaceParams, closePanel } = usePlannerParams();
  const createTimeOff = useCreateTimeOff();
  const updateTimeOff = useUpdateTimeOff();
  const { control, ...submission } = useRecordForm({
    name: 'timeOff',
    schema: timeOffFormSchema,
    fetchRecord: (id: string) => api.request(timeOffApi.get, { params: { id } }),
    source: record ?? {
      initialValues: createNewTimeOffValues(params.date, params.personId),
      createRecord: (body) => createTimeOff.mutateAsync({ body }),
    },
    toFormValues: toTimeOffFormValues,
    textFieldLabels: { note: 'the note' },
    updateRecord: (id, body) => updateTimeOff.mutateAsync({ params: { id }, body }),
    onSaved: ({ id, userId, firstDate }) => {
      showToast(userId === null ? 'Closed days saved' : 'Time off saved');
      replaceParams({ ...CLOSED_PANEL_PARAMS, cover: id, ...(!record && { date: firstDate }) });
    },
  });

  return (
    <FormPanel
      title={record?.userId === null ? 'Closed days' : 'Time off'}
      submitLabel="Save"
      form={submission}
      onClose={closePanel}
    >
      <TimeOffFields control={control} record={record} />
      {record && <TimeOffActions timeOff={record} />}
      <Divider />
      {record ? <RecordHistory recordType="time_off" recordId={record.id} /> : <UpcomingTimeOff />}
    </FormPanel>
  );
}

function SavedTimeOffPanel({ id }: { id: string }) {
  const { closePanel } = usePlannerParams();
  const query = useTimeOff(id);
  // A form never starts from a cached version.
  return query.data !== undefined && query.isFetchedAfterMount ? (
    <TimeOffForm record={query.data} />
  ) : (
    <PendingPanel title="Time off" query={query} onClose={closePanel} />
  );
}

export function TimeOffPanel({ id }: { id: string }) {
  if (id === 'holidays') {
    return <HolidaysPanel />;
  }
  return id === 'new' ? <TimeOffForm /> : <SavedTimeOffPanel id={id} />;
}
