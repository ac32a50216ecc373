import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { toInstant, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import { millisecondsInMinute } from 'date-fns/constants';
import { useController } from 'react-hook-form';

import { TemplateSelect } from '@/components/console/template/TemplateSelect';
import { TitleCombobox } from '@/components/console/template/TitleCombobox';
import { useAccount } from '@/contexts/AccountContext';
import type { AppointmentFormState } from '@/hooks/console/planner/useAppointmentForm';
import { isCompleteDateTime } from '@/lib/console/planner/workForm';

/** Picking a suggested template fills in the title, the length and the template. */
export function TitleField({ form }: { form: AppointmentFormState }) {
  const { timeZone } = useAccount().company;
  const { field, fieldState } = useController({ control: form.control, name: 'title' });
  const { ref, value, onChange } = field;

  function applyTemplate({ id, name, durationMinutes }: NamedTemplate): void {
    const start = form.getValues('startsAt');
    onChange(name);
    form.setValue('namedTemplateId', id, { shouldDirty: true });
    if (durationMinutes !== null && isCompleteDateTime(start)) {
      const end = shiftInstant(toInstant(start, timeZone), durationMinutes * millisecondsInMinute);
      form.setValue('endsAt', toLocalDateTime(end, timeZone), { shouldDirty: true });
    }
  }

  return (
    <TitleCombobox
      ref={ref}
      autoFocus
      label="Title"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onPick={applyTemplate}
    />
  );
}

export function TemplateField({ form }: { form: AppointmentFormState }) {
  const { field, fieldState } = useController({ control: form.control, name: 'namedTemplateId' });
  return (
    <TemplateSelect
      label="Report template"
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
