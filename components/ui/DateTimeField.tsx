import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useAppTheme } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';

import type { DateTimeFieldProps } from './inputProps';
import { PickerButton } from './PickerButton';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar', placeholderCode: 'common.chooseDate' },
  time: { pattern: 'HH:mm', icon: 'clock', placeholderCode: 'common.chooseTime' },
} as const;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { scheme } = useAppTheme();
  const { dateLocale, formatCalendarDate, formatClockTime, formatMessage } = useFormatter();
  // Held in state because the picker resets its selection whenever `date` changes identity.
  const [pickerDate, setPickerDate] = useState(() => new Date());
  const [isOpen, setIsOpen] = useState(false);
  const { pattern, icon, placeholderCode } = MODES[mode];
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
        placeholder={formatMessage(placeholderCode)}
        onPress={openPicker}
        onClear={() => onChange('')}
      />
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={pickerDate}
        locale={dateLocale}
        confirmTextIOS={formatMessage('common.confirm')}
        cancelTextIOS={formatMessage('common.cancel')}
        isDarkModeEnabled={scheme === 'dark'}
        modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
        onConfirm={confirmSelection}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
