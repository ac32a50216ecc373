import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';

type PickerProps = Pick<ComponentProps<typeof DateTimeField>, 'mode' | 'label' | 'containerStyle'>;

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends PickerProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...pickerProps
}: FormDateTimeFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...pickerProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
