import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';

export function AppearanceControl() {
  const { formatMessage } = useFormatter();
  const { preference, setPreference } = useAppearance();
  return (
    <SegmentedControl
      label={formatMessage('account.appearance')}
      options={[
        { value: 'system', label: formatMessage('account.systemAppearance') },
        { value: 'light', label: formatMessage('account.lightAppearance') },
        { value: 'dark', label: formatMessage('account.darkAppearance') },
      ]}
      value={preference}
      onChange={setPreference}
    />
  );
}
