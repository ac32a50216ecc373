import { DeletePhoneAccountButton } from '@/components/phone/DeletePhoneAccountButton';
import { useSignOut } from '@/components/phone/useSignOut';
import { ChangePasswordButton } from '@/components/shared/account/ChangePasswordButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';

export function AccountSettings() {
  const { formatMessage } = useFormatter();
  const { user, company } = useAccount();
  const { signOut, signOutDialog } = useSignOut();

  return (
    <Card title={formatMessage('settings.account')}>
      <Row gap={12}>
        <Avatar name={user.displayName} size={44} />
        <Column fill>
          <AppText variant="subheading">{user.displayName}</AppText>
          <AppText variant="label" color="muted">
            {user.username} · {company.name}
          </AppText>
        </Column>
      </Row>
      <ChangePasswordButton />
      <Button
        label={formatMessage('account.signOut')}
        icon="log-out"
        variant="secondary"
        onPress={signOut}
      />
      <DeletePhoneAccountButton />
      {signOutDialog}
    </Card>
  );
}
