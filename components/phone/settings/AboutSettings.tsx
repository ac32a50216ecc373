import { PrivacyPolicyButton } from '@/components/phone/PrivacyPolicyButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { formatErrorLog } from '@/lib/phone/errorLog';
import { showErrorToast } from '@/lib/toasts';

export function AboutSettings() {
  const services = usePhoneServices();

  async function shareErrorLog(): Promise<void> {
    await services.sharing.shareText(await formatErrorLog(services), 'Crewdocket error log');
  }

  return (
    <Card title="About">
      <AppText variant="label" color="muted">
        Crewdocket {services.appVersion}. If something does not work, send the error log to your
        office. It holds none of your answers, photos or passwords.
      </AppText>
      <Button
        label="Share error log"
        icon="share"
        variant="secondary"
        onPress={() => void shareErrorLog().catch(showErrorToast)}
      />
      <PrivacyPolicyButton variant="secondary" />
    </Card>
  );
}
