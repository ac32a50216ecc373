import { PrivacyPolicyButton } from '@/components/phone/PrivacyPolicyButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { formatErrorLog } from '@/lib/phone/errorLog';
import { showErrorToast } from '@/lib/toasts';

export function AboutSettings() {
  const { formatMessage } = useFormatter();
  const services = usePhoneServices();

  async function shareErrorLog(): Promise<void> {
    await services.sharing.shareText(
      await formatErrorLog(services),
      formatMessage('settings.errorLogTitle'),
    );
  }

  return (
    <Card title={formatMessage('settings.about')}>
      <AppText variant="label" color="muted">
        {formatMessage('settings.aboutHelp', { version: services.appVersion })}
      </AppText>
      <Button
        label={formatMessage('settings.shareErrorLog')}
        icon="share"
        variant="secondary"
        onPress={() => void shareErrorLog().catch(showErrorToast)}
      />
      <PrivacyPolicyButton variant="secondary" />
    </Card>
  );
}
