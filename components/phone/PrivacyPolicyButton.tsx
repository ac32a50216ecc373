import { Button, type ButtonProps } from '@/components/ui/Button';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/lib/toasts';

export function PrivacyPolicyButton(props: Pick<ButtonProps, 'variant' | 'small'>) {
  const { privacyPolicyUrl, externalApps } = usePhoneServices();
  if (privacyPolicyUrl === undefined) {
    return null;
  }
  return (
    <Button
      {...props}
      role="link"
      label="Privacy policy"
      icon="external-link"
      onPress={() => void externalApps.openUrl(privacyPolicyUrl).catch(showErrorToast)}
    />
  );
}
