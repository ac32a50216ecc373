// Props of the inputs that have separate phone and browser implementations.
import type { FieldProps } from './Field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectFieldProps extends FieldProps {
  options: readonly Option[];
  /** The empty string means that nothing is selected. */
  value: string;
  onChange: (value: string) => void;
  /** Adds a first option with an empty value, such as "No project". */
  emptyLabel?: string;
}

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** "2027-03-01" or "14:30", without a time zone. The empty string means unset. */
  value: string;
  onChange: (value: string) => void;
}

export function prependEmptyOption({ options, emptyLabel }: SelectFieldProps): readonly Option[] {
  return emptyLabel === undefined ? options : [{ value: '', label: emptyLabel }, ...options];
}
