import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';

const MAX_VISIBLE_LINE_COUNT = 10;

interface OptionsFieldProps {
  control: TemplateControl;
  name: `fields.${number}.options` | `fields.${number}.columns.${number}.options`;
}

/** One text area for all options, so that a list can be pasted from a spreadsheet. */
export function OptionsField({ control, name }: OptionsFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value: lines, onChange, onBlur } = field;
  // Either one error about the list, or a sparse array of errors about its lines.
  const [error] = [fieldState.error].flat().filter(Boolean);

  return (
    <TextField
      ref={ref}
      multiline
      label="Options"
      hint="One option on each line"
      numberOfLines={Math.min(lines.length + 1, MAX_VISIBLE_LINE_COUNT)}
      error={error?.message}
      value={lines.join('\n')}
      onChangeText={(text) => onChange(text.split('\n'))}
      onBlur={onBlur}
    />
  );
}
