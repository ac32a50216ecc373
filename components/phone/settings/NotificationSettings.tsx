import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationPermission, useSettings } from '@/hooks/phone/settings';
import { REMINDER_LEAD_MINUTES } from '@/lib/phone/settings';
import { showErrorToast } from '@/lib/toasts';

const LEAD_TIME_OPTIONS = REMINDER_LEAD_MINUTES.map((minutes) => ({
  value: String(minutes),
  label: `${minutes} min`,
}));

function ReminderOptions() {
  const { settings, updateSettings } = useSettings();
  const { openExactAlarmSettings } = useNotificationPermission();

  function selectLeadTime(value: string): void {
    const reminderLeadMinutes = REMINDER_LEAD_MINUTES.find((minutes) => String(minutes) === value);
    updateSettings({ reminderLeadMinutes }).catch(showErrorToast);
  }

  return (
    <>
      <SegmentedControl
        label="Reminder lead time"
        options={LEAD_TIME_OPTIONS}
        value={String(settings.reminderLeadMinutes)}
        onChange={selectLeadTime}
      />
      {openExactAlarmSettings && (
        <>
          <AppText variant="label" color="muted">
            Android can delay reminders unless Crewdocket is allowed to set alarms.
          </AppText>
          <Button
            small
            label="Open alarm settings"
            icon="external-link"
            variant="secondary"
            onPress={() => void openExactAlarmSettings().catch(showErrorToast)}
          />
        </>
      )}
    </>
  );
}

export function NotificationSettings() {
  const { settings, updateSettings } = useSettings();
  return (
    <Card title="Notifications">
      <SwitchRow
        label="Changes to my work"
        description="When work is assigned, moved or cancelled"
        value={settings.alertsEnabled}
        onChange={(alertsEnabled) => void updateSettings({ alertsEnabled }).catch(showErrorToast)}
      />
      <Divider />
      <SwitchRow
        label="Reminders"
        description={`${settings.reminderLeadMinutes} minutes before each appointment`}
        value={settings.remindersEnabled}
        onChange={(remindersEnabled) =>
          void updateSettings({ remindersEnabled }).catch(showErrorToast)
        }
      />
      {settings.remindersEnabled && <ReminderOptions />}
    </Card>
  );
}
