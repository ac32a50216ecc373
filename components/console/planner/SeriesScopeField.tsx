import { Field } from '@/components/ui/Field';
import type { Option } from '@/components/ui/inputProps';
import { RadioGroup } from '@/components/ui/RadioGroup';
import type { SeriesScope } from '@/lib/console/planner/repeatForm';

const LABEL = 'Apply to';

const SCOPE_OPTIONS: Option<SeriesScope>[] = [
  { value: 'single', label: 'This visit only' },
  { value: 'following', label: 'This and the following visits' },
];

interface SeriesScopeFieldProps {
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeField({ value, onChange }: SeriesScopeFieldProps) {
  const hint =
    value === 'following' ? 'Visits already started or reported stay as they are.' : undefined;
  return (
    <Field label={LABEL} hint={hint}>
      <RadioGroup label={LABEL} options={SCOPE_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
