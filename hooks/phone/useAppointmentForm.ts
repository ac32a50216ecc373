import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useState } from 'react';

import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import {
  appointmentFormSchema,
  buildEditValues,
  buildNewValues,
  DEFAULT_DURATION_MINUTES,
  listTemplateChoices,
  toPhoneFields,
  type AppointmentFormValues,
} from '@/lib/phone/agenda/appointmentForm';
import { fillSiteText, type Site } from '@/lib/phone/agenda/sites';
import { queueAppointmentEdit, queueNewAppointment } from '@/lib/phone/outbox/queueAppointments';

import { useValidatedForm } from '../useValidatedForm';

export interface SavedAppointment {
  id: string;
  startsAt: string;
  isStarted: boolean;
}

export interface AppointmentFormOptions {
  /** The appointment to edit. Omit it to create one. */
  appointment?: Appointment;
  /** The day to propose for a new appointment. Defaults to today. */
  day?: Date;
  onSaved: (saved: SavedAppointment) => void;
}

export type AppointmentForm = ReturnType<typeof useAppointmentForm>;

export function useAppointmentForm({ appointment, day, onSaved }: AppointmentFormOptions) {
  const engine = useEngine();
  const { clock, generateId } = engine.services;
  const { appointments } = useStoredAgenda();
  // Fixed when the form opens, so that a sync changes neither its choices nor the base of its edit.
  const [{ id, original, templates, defaultValues }] = useState(() => {
    const now = clock.getTime();
    const { records } = engine.store.getState().replica;
    const choices = listTemplateChoices(records.templates, appointments);
    return {
      id: appointment?.id ?? generateId(),
      original: appointment,
      templates: choices,
      defaultValues: appointment
        ? buildEditValues(appointment, choices)
        : buildNewValues({ day: day ?? now, now }, choices[0]),
    };
  });
  const [pickedSite, setPickedSite] = useState<Site | undefined>(appointment);

  async function saveAppointment(values: AppointmentFormValues): Promise<void> {
    const { startsNow } = values;
    const fields = toPhoneFields(values, { templates, pickedSite, original, now: clock.getTime() });
    await (original
      ? queueAppointmentEdit(engine, original, fields)
      : queueNewAppointment(engine, { id, fields, startsNow }));
    onSaved({ id, startsAt: fields.startsAt, isStarted: startsNow });
  }

  const validatedForm = useValidatedForm<AppointmentFormValues, AppointmentFormValues>({
    schema: appointmentFormSchema,
    defaultValues,
    onSubmit: saveAppointment,
  });
  const { form } = validatedForm;

  function pickSite(site: Site): void {
    const text = fillSiteText(form.getValues(), site, pickedSite);
    for (const name of ['clientName', 'clientPhone', 'address'] as const) {
      form.setValue(name, text[name], { shouldDirty: true });
    }
    setPickedSite(site);
  }

  /** An empty `templateId` asks for a typed title. */
  function pickTemplate(templateId: string): void {
    const template = templates.find((choice) => choice.id === templateId);
    form.setValue('templateId', templateId);
    if (original === undefined && !form.getFieldState('durationMinutes').isTouched) {
      form.setValue('durationMinutes', template?.durationMinutes ?? DEFAULT_DURATION_MINUTES);
    }
  }

  return { ...validatedForm, templates, pickSite, pickTemplate, isDirty: form.formState.isDirty };
}
