import { BrowserInputBox } from './BrowserInputBox';
import { prependEmptyOption, type SelectFieldProps } from './inputProps';

export function SelectField(props: SelectFieldProps) {
  const { value, onChange } = props;
  return (
    <BrowserInputBox
      {...props}
      renderInput={(domProps) => (
        <select {...domProps} value={value} onChange={(event) => onChange(event.target.value)}>
          {prependEmptyOption(props).map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    />
  );
}
