import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';

import { ChangeEmailDialog } from './ChangeEmailDialog';
import { ConfirmEmailForm } from './ConfirmEmailForm';

function AddressRow({ address, isConfirmed }: { address: string | null; isConfirmed: boolean }) {
  return (
    <Row wrap>
      <AppText weight="semibold">{address}</AppText>
      {isConfirmed ? (
        <Chip dot label="Confirmed" tone="success" />
      ) : (
        <Chip dot label="Not confirmed" tone="warning" />
      )}
    </Row>
  );
}

export function EmailCard() {
  const { email, emailConfirmedAt, pendingEmail } = useAccount().user;
  const [isChanging, setIsChanging] = useState(false);
  const isConfirmed = emailConfirmedAt !== null;

  return (
    <Card
      title="E-mail address"
      action={
        <Button
          small
          label="Change address"
          variant="secondary"
          onPress={() => setIsChanging(true)}
        />
      }
    >
      <AddressRow address={email} isConfirmed={isConfirmed} />
      <AppText color="muted">
        Password reset codes, for you and for your employees, go only to a confirmed address.
      </AppText>
      {pendingEmail !== null && (
        <>
          <Divider />
          <AddressRow address={pendingEmail} isConfirmed={false} />
          <AppText color="muted">This address replaces the one above once you confirm it.</AppText>
        </>
      )}
      {(!isConfirmed || pendingEmail !== null) && <ConfirmEmailForm />}
      {isChanging && <ChangeEmailDialog onClose={() => setIsChanging(false)} />}
    </Card>
  );
}
