import { useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';

import { BottomSheet } from './BottomSheet';
import { prependEmptyOption, type SelectFieldProps } from './inputProps';
import { PickerButton } from './PickerButton';
import { RadioGroup } from './RadioGroup';

export function SelectField(props: SelectFieldProps) {
  const { label, options, value, emptyLabel, onChange } = props;
  const { formatMessage } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(newValue: string): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerButton
        {...props}
        icon="chevron-down"
        text={selectedOption?.label}
        placeholder={emptyLabel ?? formatMessage('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <RadioGroup
            label={label}
            options={prependEmptyOption(props)}
            value={value}
            onChange={selectOption}
          />
        </BottomSheet>
      )}
    </>
  );
}
