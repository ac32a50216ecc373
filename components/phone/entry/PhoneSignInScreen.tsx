import { useRouter } from 'expo-router';

import { SignInForm } from '@/components/shared/auth/SignInForm';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';

export function PhoneSignInScreen() {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const { signIn } = usePhoneSession();

  return (
    <EntryPage title={formatMessage('account.signIn')} subtitle={formatMessage('entry.signInHelp')}>
      <SignInForm onSubmit={signIn} />
      <Column>
        <Button
          small
          label={formatMessage('entry.forgotPassword')}
          variant="plain"
          onPress={() => router.navigate('/reset-password')}
        />
        <Button
          small
          label={formatMessage('entry.haveCompanyCode')}
          variant="plain"
          onPress={() => router.replace('/join')}
        />
      </Column>
    </EntryPage>
  );
}
