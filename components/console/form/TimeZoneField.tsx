import { union } from 'es-toolkit/array/union';
import { useMemo } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';

interface TimeZoneFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

function listTimeZoneOptions(selectedZone: string) {
  // The browser's list omits aliases, such as "UTC", that another browser may have stored.
  const zones = union(Intl.supportedValuesOf('timeZone'), [selectedZone]).sort();
  return zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
}

/** For the console only: Hermes has no `Intl.supportedValuesOf`. */
export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
}: TimeZoneFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const options = useMemo(() => listTimeZoneOptions(value), [value]);

  return (
    <SelectField
      label="Time zone"
      hint="Used by the planner, PDFs and exports"
      options={options}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
