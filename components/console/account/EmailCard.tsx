import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';

import { ChangeEmailDialog } from './ChangeEmailDialog';
import { ConfirmEmailForm } from './ConfirmEmailForm';

export function EmailCard() {
  const { email, emailConfirmedAt } = useAccount().user;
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
      <Row wrap>
        <AppText weight="semibold">{email}</AppText>
        {isConfirmed ? (
          <Chip dot label="Confirmed" tone="success" />
        ) : (
          <Chip dot label="Not confirmed" tone="warning" />
        )}
      </Row>
      <AppText color="muted">
        Password reset codes, for you and for your employees, go only to a confirmed address.
      </AppText>
      {!isConfirmed && <ConfirmEmailForm />}
      {isChanging && <ChangeEmailDialog onClose={() => setIsChanging(false)} />}
    </Card>
  );
}
