import { useRouter } from 'expo-router';

import { SignInForm } from '@/components/shared/auth/SignInForm';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';

export function PhoneSignInScreen() {
  const router = useRouter();
  const { signIn } = usePhoneSession();

  return (
    <EntryPage title="Sign in" subtitle="See your agenda and send your reports.">
      <SignInForm onSubmit={signIn} />
      <Column>
        <Button
          small
          label="Forgot your password?"
          variant="plain"
          onPress={() => router.navigate('/reset-password')}
        />
        <Button
          small
          label="I have a company code"
          variant="plain"
          onPress={() => router.replace('/join')}
        />
      </Column>
    </EntryPage>
  );
}
