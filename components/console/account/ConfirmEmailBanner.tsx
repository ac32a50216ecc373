import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/contexts/AccountContext';

/** Draws nothing once the manager's address is confirmed. */
export function ConfirmEmailBanner() {
  const router = useRouter();
  const { email, emailConfirmedAt } = useAccount().user;
  if (emailConfirmedAt !== null) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="mail"
      title="Confirm your e-mail address."
      action={{ label: 'Confirm', onPress: () => router.navigate('/console/account') }}
    >
      Until then, you cannot mail invitations or reports, and password reset codes cannot be sent to{' '}
      {email}.
    </Banner>
  );
}
