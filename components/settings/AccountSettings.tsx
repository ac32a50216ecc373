import { ChangePasswordButton } from '@/components/account/ChangePasswordButton';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { useSignOut } from '@/components/phone/useSignOut';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { usePhoneSession } from '@/contexts/PhoneSessionContext';
import { useUnsentCounts } from '@/hooks/phone/sync';
import { describeUnsentWork } from '@/lib/phone/outbox/unsentWork';

export function AccountSettings() {
  const { user, company } = useAccount();
  const { signOut, signOutDialog } = useSignOut();
  const { eraseAccount } = usePhoneSession();
  const unsentWork = describeUnsentWork(useUnsentCounts());
  const unsentWarning =
    unsentWork === ''
      ? undefined
      : `Not yet sent to the office: ${unsentWork}. Deleting your account discards this work.`;

  return (
    <Card title="Account">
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
      <Button label="Sign out" icon="log-out" variant="secondary" onPress={signOut} />
      <DeleteAccountButton unsentWarning={unsentWarning} onDeleted={eraseAccount} />
      {signOutDialog}
    </Card>
  );
}
