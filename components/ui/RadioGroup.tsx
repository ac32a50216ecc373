import { View } from 'react-native';

import { Checkbox } from './Checkbox';
import type { Option } from './inputProps';

export interface RadioGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Checkbox
          key={option.value}
          role="radio"
          label={option.label}
          value={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
