import { Button, type ButtonProps } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/lib/toasts';

export function PrivacyPolicyButton(props: Pick<ButtonProps, 'variant' | 'small'>) {
  const { formatMessage } = useFormatter();
  const { privacyPolicyUrl, externalApps } = usePhoneServices();
  if (privacyPolicyUrl === undefined) {
    return null;
  }
  return (
    <Button
      {...props}
      role="link"
      label={formatMessage('entry.privacyPolicy')}
      icon="external-link"
      onPress={() => void externalApps.openUrl(privacyPolicyUrl).catch(showErrorToast)}
    />
  );
}
