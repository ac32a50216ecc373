import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { attachCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { Appointment, AppointmentUpdate } from '@crewdocket/domain/schemas/appointment';
import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import {
  createAppointmentFormSchema,
  toAppointmentFormValues,
  type AppointmentFormValues,
  type BookingInput,
} from '@/lib/console/planner/appointmentForm';
import type { SeriesScope } from '@/lib/console/planner/repeatForm';
import { saveNewClient } from '@/lib/console/planner/saveNewClient';
import { showToast } from '@/lib/toasts';

import { useRecordForm } from '../useRecordForm';
import { usePlannerParams } from './usePlannerParams';
import { useCreateBooking, useUpdateAppointment, useUpdateFollowingVisits } from './workMutations';

export type AppointmentFormState = UseFormReturn<AppointmentFormValues, unknown, BookingInput>;

const TEXT_FIELD_LABELS = {
  title: 'Title',
  address: 'Address',
  clientPhone: 'Phone',
  coordinates: 'Coordinates',
  notes: 'Notes',
};

export function useAppointmentForm(
  record: Appointment | undefined,
  newValues: AppointmentFormValues,
) {
  const api = useApi();
  const { timeZone } = useAccount().company;
  const { panelKey, showSavedItem } = usePlannerParams();
  const createBooking = useCreateBooking();
  const updateAppointment = useUpdateAppointment();
  const updateFollowingVisits = useUpdateFollowingVisits();
  const [scope, setScope] = useState<SeriesScope>('single');

  const recordForm = useRecordForm({
    name: `appointment.${panelKey}`,
    schema: useMemo(() => createAppointmentFormSchema(timeZone), [timeZone]),
    fetchRecord: (id) => api.request(appointmentsApi.get, { params: { id } }),
    source: record ?? { initialValues: newValues, createRecord: createBooking.mutateAsync },
    toFormValues: (appointment) => toAppointmentFormValues(appointment, timeZone),
    textFieldLabels: TEXT_FIELD_LABELS,
    prepareSave: (fields, { client }) => saveNewClient(api, client.newClientId, fields),
    completeEdits: attachCoordinates,
    updateRecord,
    onSaved: (appointment) => {
      showToast(isSavingSeries() ? 'Visits saved' : 'Appointment saved');
      showSavedItem(appointment);
    },
  });

  function isSavingSeries(): boolean {
    return scope === 'following' || recordForm.form.getValues('repeat.unit') !== '';
  }

  async function updateRecord(id: string, body: AppointmentUpdate): Promise<Appointment> {
    const input = { params: { id }, body };
    return isSavingSeries()
      ? (await updateFollowingVisits.mutateAsync(input)).appointment
      : updateAppointment.mutateAsync(input);
  }

  return { ...recordForm, scope, setScope };
}
