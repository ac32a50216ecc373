import { BrowserInputBox } from './BrowserInputBox';
import type { DateTimeFieldProps } from './inputProps';

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  // Without a maximum, Chromium accepts six-digit years.
  const max = mode === 'date' ? '9999-12-31' : undefined;
  return (
    <BrowserInputBox
      {...fieldProps}
      renderInput={(domProps) => (
        <input
          {...domProps}
          type={mode}
          max={max}
          value={value}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    />
  );
}
