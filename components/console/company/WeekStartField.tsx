import { formatWeekday } from '@crewdocket/domain/rules/weekdays';
import { weekdaySchema, WEEKDAYS, type Weekday } from '@crewdocket/domain/schemas/primitives';

import { SelectField } from '@/components/ui/SelectField';

const OPTIONS = WEEKDAYS.map((weekday) => ({
  value: String(weekday),
  label: formatWeekday(weekday),
}));

interface WeekStartFieldProps {
  value: Weekday;
  onChange: (weekday: Weekday) => void;
}

export function WeekStartField({ value, onChange }: WeekStartFieldProps) {
  return (
    <SelectField
      label="First day of the week"
      options={OPTIONS}
      value={String(value)}
      onChange={(option) => onChange(weekdaySchema.parse(Number(option)))}
    />
  );
}
