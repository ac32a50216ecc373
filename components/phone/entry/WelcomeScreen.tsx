import { useRouter } from 'expo-router';

import { PrivacyPolicyButton } from '@/components/phone/PrivacyPolicyButton';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

import { SignedOutNotice } from './SignedOutNotice';
import { LanguageButton } from '../LanguageButton';

export function WelcomeScreen() {
  const { formatMessage } = useFormatter();
  const router = useRouter();

  return (
    <EntryPage title={formatMessage('entry.welcome')} subtitle={formatMessage('entry.tagline')}>
      <SignedOutNotice />
      <Column gap={12}>
        <Button
          label={formatMessage('account.signIn')}
          icon="log-in"
          onPress={() => router.navigate('/sign-in')}
        />
        <Button
          label={formatMessage('entry.joinCompany')}
          variant="secondary"
          icon="user-plus"
          onPress={() => router.navigate('/join')}
        />
      </Column>
      <Column>
        <LanguageButton small variant="plain" />
        <PrivacyPolicyButton small variant="plain" />
      </Column>
    </EntryPage>
  );
}
