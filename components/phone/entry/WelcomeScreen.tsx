import { useRouter } from 'expo-router';

import { PrivacyPolicyButton } from '@/components/phone/PrivacyPolicyButton';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';

import { SignedOutNotice } from './SignedOutNotice';

export function WelcomeScreen() {
  const router = useRouter();

  return (
    <EntryPage title="Welcome" subtitle="Your jobs and work reports, with or without a signal.">
      <SignedOutNotice />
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
