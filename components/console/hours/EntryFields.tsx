import { isOverlong } from '@crewdocket/domain/rules/hours/minutes';
import { getDayRange, type LocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { TIME_KINDS, type TimeKind } from '@crewdocket/domain/schemas/clockFact';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { LocalDateTimeField } from '@/components/console/LocalDateTimeField';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Checkbox';
import { useAccount } from '@/contexts/AccountContext';
import { useAppointmentsOfDay, useChosenAppointment } from '@/hooks/console/hours';
import { formatTotalLength } from '@/lib/console/hours/checkText';
import type { EntryFormFields, EntryFormValues } from '@/lib/console/hours/entryForm';
import { parseSpan } from '@/lib/console/planner/workForm';

const KIND_LABELS: Record<TimeKind, string> = {
  work: 'Appointment',
  travel: 'Travel',
  other: 'Other work',
};
const KIND_OPTIONS = TIME_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

const TIME_FIELDS = [
  { name: 'startedAt', label: 'Start' },
  { name: 'stoppedAt', label: 'End' },
] as const;

interface EntryFieldsProps {
  form: UseFormReturn<EntryFormValues, unknown, EntryFormFields>;
  /** Absent for a new entry. */
  entry: TimeEntry | undefined;
}

/** Offers the person's appointments on the day of the start, the stored one and the chosen one. */
function AppointmentField({ form: { control }, entry }: EntryFieldsProps) {
  const { timeZone } = useAccount().company;
  const [userId, { date }, chosenId] = useWatch({
    control,
    name: ['userId', 'startedAt', 'appointmentId'],
  });
  const day = calendarDateSchema.safeParse(date).success ? getDayRange(date, timeZone) : undefined;
  const appointments = useAppointmentsOfDay(userId, day).data ?? [];
  // The stored one is not fetched, because it may have been deleted.
  const chosen = useChosenAppointment(chosenId === entry?.appointmentId ? '' : chosenId).data;

  const stored = entry?.appointmentId ? [{ ...entry, id: entry.appointmentId }] : [];
  const options = uniqBy(compact([...appointments, ...stored, chosen]), ({ id }) => id).map(
    (item) => ({
      value: item.id,
      label: [item.title, item.client].filter(Boolean).join(' · '),
    }),
  );
  return (
    <FormSelectField
      control={control}
      name="appointmentId"
      label="Appointment"
      emptyLabel={userId !== '' && options.length === 0 ? 'None on this day' : 'None'}
      options={options}
    />
  );
}

function LengthConfirmation({ form, entry }: EntryFieldsProps) {
  const { timeZone } = useAccount().company;
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['startedAt', 'stoppedAt'] });
  const span = parseSpan(start, end, timeZone);
  const times = span && { startedAt: span.startsAt, stoppedAt: span.endsAt };
  if (times === undefined || !isOverlong(times)) {
    return null;
  }

  const explanation =
    entry?.state === 'counted'
      ? 'If you change these times, their length must be confirmed again.'
      : 'An entry of over 12 hours counts only once its length is confirmed.';
  return (
    <>
      <Banner>{explanation}</Banner>
      <Controller
        control={control}
        name="isLengthConfirmed"
        render={({ field: { value, onChange } }) => (
          <Checkbox
            label={`${formatTotalLength([times])} is right`}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}

export function EntryFields({ form, entry }: EntryFieldsProps) {
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  /** An end on the day of the start stays on that day. */
  function moveEndWithStart({ date }: LocalDateTime): void {
    const { startedAt, stoppedAt } = form.getValues();
    if (stoppedAt.date === startedAt.date) {
      form.setValue('stoppedAt', { ...stoppedAt, date });
    }
  }

  return (
    <>
      <FormSelectField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      {TIME_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <LocalDateTimeField
              {...field}
              label={label}
              error={fieldState.error?.message}
              onChange={(value) => {
                if (name === 'startedAt') {
                  moveEndWithStart(value);
                }
                field.onChange(value);
              }}
            />
          )}
        />
      ))}
      <LengthConfirmation form={form} entry={entry} />
      {kind !== 'other' && <AppointmentField form={form} entry={entry} />}
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" />
    </>
  );
}
