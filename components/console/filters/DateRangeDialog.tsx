import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { DateRange } from '@/lib/console/dateRange';

import { FormDateField } from '../FormDateField';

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
      <FormDateField control={form.control} name="from" label="First day" />
      <FormDateField control={form.control} name="to" label="Last day" />
    </FormDialog>
  );
}
