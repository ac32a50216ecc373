import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { formatTimeZone } from '@/lib/console/timeZoneNames';

interface TimeZoneFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

function listTimeZoneOptions(selectedZone: string) {
  // The browser's list omits aliases, such as "UTC", that another browser may have stored.
  const zones = [selectedZone, ...Intl.supportedValuesOf('timeZone')];
  const options = zones.map((zone) => ({ value: zone, label: formatTimeZone(zone) }));
  return sortBy(
    uniqBy(options, ({ label }) => label),
    ['label'],
  );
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
