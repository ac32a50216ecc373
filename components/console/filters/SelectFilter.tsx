import { unionBy } from 'es-toolkit/array/unionBy';
import { StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/inputProps';
import { SelectField } from '@/components/ui/SelectField';

export interface FilterProps {
  /** Undefined while nothing is filtered out. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

interface SelectFilterProps extends FilterProps {
  label: string;
  emptyLabel: string;
  /** Undefined while loading. */
  options: Option[] | undefined;
}

export function SelectFilter({ label, emptyLabel, options, value, onChange }: SelectFilterProps) {
  // A link can name a deleted record. Without an option for it, the list would look unfiltered.
  const fallbackOptions = value ? [{ value, label: options ? 'Not found' : '…' }] : [];
  return (
    <SelectField
      hideLabel
      label={label}
      emptyLabel={emptyLabel}
      options={unionBy(options ?? [], fallbackOptions, (option) => option.value)}
      value={value ?? ''}
      containerStyle={styles.filter}
      onChange={(newValue) => onChange(newValue || undefined)}
    />
  );
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, width: 156 } });
