import { workRequestsApi } from '@crewdocket/domain/api/workRequests';
import { attachCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';

import { useApi } from '@/contexts/ApiContext';
import { CLOSED_PANEL_PARAMS } from '@/lib/console/planner/plannerParams';
import { saveNewClient } from '@/lib/console/planner/saveNewClient';
import { WORK_DETAIL_LABELS } from '@/lib/console/planner/workDetails';
import {
  NEW_WORK_REQUEST_VALUES,
  toWorkRequestFormValues,
  workRequestFormSchema,
} from '@/lib/console/planner/workRequestForm';
import { showToast } from '@/lib/toasts';

import { useRecordForm } from '../useRecordForm';
import { usePlannerParams } from './usePlannerParams';
import { useCreateWorkRequest, useUpdateWorkRequest } from './workRequests';

export function useWorkRequestForm(record: WorkRequest | undefined) {
  const api = useApi();
  const { replaceParams } = usePlannerParams();
  const createRequest = useCreateWorkRequest();
  const updateRequest = useUpdateWorkRequest();

  return useRecordForm({
    name: 'workRequest',
    schema: workRequestFormSchema,
    fetchRecord: (id: string) => api.request(workRequestsApi.get, { params: { id } }),
    source: record ?? {
      initialValues: NEW_WORK_REQUEST_VALUES,
      createRecord: (body) => createRequest.mutateAsync({ body }),
    },
    toFormValues: toWorkRequestFormValues,
    textFieldLabels: WORK_DETAIL_LABELS,
    prepareSave: (fields, { client }) => saveNewClient(api, client.newClientId, fields),
    completeEdits: attachCoordinates,
    updateRecord: (id, body) => updateRequest.mutateAsync({ params: { id }, body }),
    onSaved: () => {
      showToast(record ? 'Request saved' : 'Added to To schedule');
      replaceParams({ ...CLOSED_PANEL_PARAMS, request: record?.id });
    },
  });
}
