import { activitiesApi } from '@crewdocket/domain/api/activities';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import { useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { useFormatter } from '@/contexts/FormatterContext';
import {
  createActivityFormSchema,
  mergeActivityValues,
  toActivityFormValues,
  type ActivityFormValues,
} from '@/lib/console/planner/activityForm';
import { quoteDateTime } from '@/lib/console/planner/workForm';
import { showToast } from '@/lib/toasts';

import { useRecordForm } from '../useRecordForm';
import { usePlannerParams } from './usePlannerParams';
import { useCreateActivity, useUpdateActivity } from './workMutations';

export function useActivityForm(record: Activity | undefined, newValues: ActivityFormValues) {
  const api = useApi();
  const formatter = useFormatter();
  const { timeZone } = useAccount().company;
  const { panelKey, showSavedItem } = usePlannerParams();
  const createActivity = useCreateActivity();
  const updateActivity = useUpdateActivity();

  return useRecordForm({
    name: `activity.${panelKey}`,
    schema: useMemo(() => createActivityFormSchema(timeZone), [timeZone]),
    fetchRecord: (id) => api.request(activitiesApi.get, { params: { id } }),
    source: record ?? {
      initialValues: newValues,
      createRecord: (body) => createActivity.mutateAsync({ body }),
    },
    toFormValues: (activity) => toActivityFormValues(activity, timeZone),
    textFieldLabels: { title: 'Title', description: 'Description' },
    quoteValues: ({ dueAt, appointment }) => ({
      ...quoteDateTime('Due', dueAt, formatter),
      Appointment: appointment.text,
    }),
    mergeValues: mergeActivityValues,
    updateRecord: (id, edits, { status }) =>
      updateActivity.mutateAsync({ params: { id }, body: { ...edits, expectedStatus: status } }),
    onSaved: (activity) => {
      showToast('Activity saved');
      showSavedItem(activity);
    },
  });
}
