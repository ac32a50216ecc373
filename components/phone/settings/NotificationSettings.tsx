import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useNotificationPermission, useSettings } from '@/hooks/phone/settings';
import { REMINDER_LEAD_MINUTES } from '@/lib/phone/settings';
import { showErrorToast } from '@/lib/toasts';

function ReminderOptions() {
  const { formatMessage } = useFormatter();
  const { settings, updateSettings } = useSettings();
  const { openExactAlarmSettings } = useNotificationPermission();

  function selectLeadTime(value: string): void {
    const reminderLeadMinutes = REMINDER_LEAD_MINUTES.find((minutes) => String(minutes) === value);
    updateSettings({ reminderLeadMinutes }).catch(showErrorToast);
  }

  return (
    <>
      <SegmentedControl
        label={formatMessage('settings.leadTime')}
        options={REMINDER_LEAD_MINUTES.map((minutes) => ({
          value: String(minutes),
          label: formatMessage('hours.minutes', { minutes }),
        }))}
        value={String(settings.reminderLeadMinutes)}
        onChange={selectLeadTime}
      />
      {openExactAlarmSettings && (
        <>
          <AppText variant="label" color="muted">
            {formatMessage('settings.exactAlarmHelp')}
          </AppText>
          <Button
            small
            label={formatMessage('settings.openAlarmSettings')}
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
  const { formatMessage } = useFormatter();
  const { settings, updateSettings } = useSettings();
  return (
    <Card title={formatMessage('settings.notifications')}>
      <SwitchRow
        label={formatMessage('settings.alerts')}
        description={formatMessage('settings.alertsHelp')}
        value={settings.alertsEnabled}
        onChange={(alertsEnabled) => void updateSettings({ alertsEnabled }).catch(showErrorToast)}
      />
      <Divider />
      <SwitchRow
        label={formatMessage('settings.reminders')}
        description={formatMessage('settings.remindersHelp', {
          minutes: settings.reminderLeadMinutes,
        })}
        value={settings.remindersEnabled}
        onChange={(remindersEnabled) =>
          void updateSettings({ remindersEnabled }).catch(showErrorToast)
        }
      />
      {settings.remindersEnabled && <ReminderOptions />}
    </Card>
  );
}
