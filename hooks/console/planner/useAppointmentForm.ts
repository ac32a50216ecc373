import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';
import { attachCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { SeriesSummary, SeriesUpdate } from '@crewdocket/domain/schemas/series';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { useFormatter } from '@/contexts/FormatterContext';
import {
  createAppointmentFormSchema,
  toAppointmentFormValues,
  type AppointmentFormValues,
  type AppointmentOrSeriesInput,
} from '@/lib/console/planner/appointmentForm';
import {
  mergeAppointmentValues,
  quoteAppointmentValues,
} from '@/lib/console/planner/appointmentMerge';
import { saveNewClient } from '@/lib/console/planner/saveNewClient';
import { WORK_DETAIL_LABELS } from '@/lib/console/planner/workDetails';
import type { Api } from '@/lib/sessionApi';
import { showToast } from '@/lib/toasts';

import { useRecordForm } from '../useRecordForm';
import { usePlannerParams } from './usePlannerParams';
import { useRequestBooking } from './useRequestBooking';
import { useSeriesUpdate } from './useSeriesUpdate';
import { useCreateAppointmentOrSeries, useUpdateAppointment } from './workMutations';

export type AppointmentFormState = UseFormReturn<
  AppointmentFormValues,
  unknown,
  AppointmentOrSeriesInput
>;

/** The form edits an appointment together with the rule of its series. */
interface EditedAppointment extends Appointment {
  series?: SeriesSummary;
}

async function fetchEditedAppointment(api: Api, id: string): Promise<EditedAppointment> {
  const input = { params: { id } };
  const appointment = await api.request(appointmentsApi.get, input);
  return appointment.seriesId === null
    ? appointment
    : { ...appointment, series: await api.request(seriesApi.getSummary, input) };
}

/** An untouched rule is not sent, so that it cannot undo another manager's change of the series. */
export function keepsStoredRule({ getValues, formState }: AppointmentFormState): boolean {
  return (
    getValues('scope') !== null && isEqual(getValues('repeat'), formState.defaultValues?.repeat)
  );
}

export function useAppointmentForm(
  record: Appointment | undefined,
  newValues: AppointmentFormValues,
  series: SeriesSummary | undefined,
  workRequest: WorkRequest | undefined,
) {
  const formatter = useFormatter();
  const api = useApi();
  const { timeZone } = useAccount().company;
  const { panelKey, showSavedItem } = usePlannerParams();
  const createAppointmentOrSeries = useCreateAppointmentOrSeries();
  const createRecord = useRequestBooking(workRequest) ?? createAppointmentOrSeries.mutateAsync;
  const updateAppointment = useUpdateAppointment();
  const { updateSeries, overwriteQuestion } = useSeriesUpdate();
  const [initialSeries] = useState(series);

  const recordForm = useRecordForm({
    name: `appointment.${panelKey}`,
    schema: useMemo(() => createAppointmentFormSchema(timeZone), [timeZone]),
    fetchRecord: (id: string) => fetchEditedAppointment(api, id),
    source: record
      ? { ...record, series: initialSeries }
      : { initialValues: newValues, createRecord },
    toFormValues: (appointment) =>
      toAppointmentFormValues(appointment, timeZone, appointment.series),
    mergeValues: mergeAppointmentValues,
    quoteValues: (values) => quoteAppointmentValues(values, formatter),
    textFieldLabels: WORK_DETAIL_LABELS,
    prepareSave: (fields, { client }) => saveNewClient(api, client.newClientId, fields),
    completeEdits: attachCoordinates,
    updateRecord,
    onSaved: (appointment) => {
      showToast(isSavingSeries() ? 'Visits saved' : 'Appointment saved');
      showSavedItem(appointment);
    },
  });

  function isSavingSeries(): boolean {
    const { scope, repeat } = recordForm.form.getValues();
    return scope !== 'single' && repeat.unit !== '';
  }

  function updateRecord(
    id: string,
    { repeat, ...edits }: SeriesUpdate,
    base: EditedAppointment,
  ): Promise<Appointment | undefined> {
    const body = { ...edits, expectedStatus: base.status };
    if (!isSavingSeries()) {
      return updateAppointment.mutateAsync({ params: { id }, body });
    }
    return updateSeries(id, {
      ...body,
      repeat: keepsStoredRule(recordForm.form) ? undefined : repeat,
      expectedRuleHash: base.series?.ruleHash,
    });
  }

  return { ...recordForm, overwriteQuestion };
}
