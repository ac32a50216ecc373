import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useAppTheme } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';

import type { DateTimeFieldProps } from './inputProps';
import { PickerButton } from './PickerButton';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar', placeholder: 'Choose a date' },
  time: { pattern: 'HH:mm', icon: 'clock', placeholder: 'Choose a time' },
} as const;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { scheme } = useAppTheme();
  const { formatCalendarDate, formatClockTime } = useFormatter();
  // Held in state because the picker resets its selection whenever `date` changes identity.
  const [pickerDate, setPickerDate] = useState(() => new Date());
  const [isOpen, setIsOpen] = useState(false);
  const { pattern, icon, placeholder } = MODES[mode];
  const formatValue = mode === 'date' ? formatCalendarDate : formatClockTime;

  function openPicker(): void {
    setPickerDate(value === '' ? new Date() : parse(value, pattern, new Date()));
    setIsOpen(true);
  }

  function confirmSelection(date: Date): void {
    setIsOpen(false);
    onChange(format(date, pattern));
  }

  return (
    <>
      <PickerButton
        {...fieldProps}
        icon={icon}
        text={value === '' ? undefined : formatValue(value)}
        placeholder={placeholder}
        onPress={openPicker}
        onClear={() => onChange('')}
      />
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={pickerDate}
        isDarkModeEnabled={scheme === 'dark'}
        modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
        onConfirm={confirmSelection}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
