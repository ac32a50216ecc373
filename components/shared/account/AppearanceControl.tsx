import type { Option } from '@/components/ui/inputProps';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppearance, type AppearancePreference } from '@/contexts/AppearanceContext';

const OPTIONS: Option<AppearancePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceControl() {
  const { preference, setPreference } = useAppearance();
  return (
    <SegmentedControl
      label="Appearance"
      options={OPTIONS}
      value={preference}
      onChange={setPreference}
    />
  );
}
