import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/inputProps';
import { SelectField } from '@/components/ui/SelectField';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  formatDateRange,
  getPresetRange,
  type DatePreset,
  type DateRange,
} from '@/lib/console/dateRange';

import { DateRangeDialog } from './DateRangeDialog';

const PRESET_OPTIONS: Option<DatePreset>[] = [
  { value: 'today', label: 'Today' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'lastWeek', label: 'Last week' },
  { value: 'last7Days', label: 'Last 7 days' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
];
const ANY_DATE_OPTION = {
  value: 'any',
  label: 'Any date',
  range: { from: undefined, to: undefined },
};
const CHOOSE_OPTION = { value: 'choose', label: 'Choose dates…' };

interface DateRangeFilterProps {
  /** Calendar dates in the company's time zone. */
  value: DateRange;
  /** Set when both ends of the range must be given. */
  required?: boolean;
  onChange: (range: DateRange) => void;
}

export function DateRangeFilter({ value, required = false, onChange }: DateRangeFilterProps) {
  const formatter = useFormatter();
  const { timeZone, weekStartsOn } = useAccount().company;
  const today = toCalendarDate(useCurrentTime(), timeZone);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const rangeOptions = [
    ...(required ? [] : [ANY_DATE_OPTION]),
    ...PRESET_OPTIONS.map((option) => ({
      ...option,
      range: getPresetRange(option.value, today, weekStartsOn),
    })),
  ];
  const matchingOption = rangeOptions.find(
    ({ range }) => range.from === value.from && range.to === value.to,
  );
  const customOption = { value: 'custom', label: formatDateRange(value, formatter) };

  function selectOption(optionValue: string): void {
    const rangeOption = rangeOptions.find((option) => option.value === optionValue);
    if (rangeOption === undefined) {
      setIsDialogOpen(true);
    } else {
      onChange(rangeOption.range);
    }
  }

  return (
    <>
      <SelectField
        hideLabel
        label="Dates"
        options={[...rangeOptions, ...(matchingOption ? [] : [customOption]), CHOOSE_OPTION]}
        value={(matchingOption ?? customOption).value}
        containerStyle={styles.filter}
        onChange={selectOption}
      />
      {isDialogOpen && (
        <DateRangeDialog
          initialRange={value}
          required={required}
          onApply={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

// Sized by its content, because a custom range needs twice the width of a preset.
const styles = StyleSheet.create({ filter: { flexGrow: 1 } });
