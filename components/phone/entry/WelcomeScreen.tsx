import { useRouter } from 'expo-router';

import { PrivacyPolicyButton } from '@/components/phone/PrivacyPolicyButton';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';

export function WelcomeScreen() {
  const router = useRouter();
  const { state } = usePhoneSession();

  return (
    <EntryPage title="Welcome" subtitle="Your jobs and work reports, with or without a signal.">
      {state.status === 'signedOut' && state.wasEndedByServer && (
        <Banner tone="info">
          You were signed out. Unsent work stays on this phone until you sign in again.
        </Banner>
      )}
      <Column gap={12}>
        <Button label="Sign in" icon="log-in" onPress={() => router.navigate('/sign-in')} />
        <Button
          label="Join company"
          variant="secondary"
          icon="user-plus"
          onPress={() => router.navigate('/join')}
        />
        <PrivacyPolicyButton small variant="plain" />
      </Column>
    </EntryPage>
  );
}
