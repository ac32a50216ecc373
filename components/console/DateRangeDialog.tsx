import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { DateRange } from '@/lib/console/dateRange';

const DATE_INPUTS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

function createRangeFormSchema(required: boolean) {
  const dateSchema = z
    .string()
    .refine(
      (date) => (date === '' ? !required : calendarDateSchema.safeParse(date).success),
      'Enter a valid date',
    );
  return z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => to === '' || from <= to, {
      path: ['to'],
      error: 'The last day cannot come before the first',
    });
}

interface DateRangeDialogProps {
  initialRange: DateRange;
  required: boolean;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeDialog({
  initialRange,
  required,
  onApply,
  onClose,
}: DateRangeDialogProps) {
  const form = useValidatedForm({
    schema: createRangeFormSchema(required),
    defaultValues: { from: initialRange.from ?? '', to: initialRange.to ?? '' },
    onSubmit: async ({ from, to }) => {
      onClose();
      onApply({ from: from || undefined, to: to || undefined });
    },
  });

  return (
    <FormDialog title="Choose dates" submitLabel="Apply" form={form} onClose={onClose}>
      {DATE_INPUTS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label={label}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FormDialog>
  );
}
