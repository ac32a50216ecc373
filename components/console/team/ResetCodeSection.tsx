import { CODE_LIFETIME_MINUTES } from '@crewdocket/domain/schemas/account';

import { ConfirmEmailBanner } from '@/components/console/account/ConfirmEmailBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useSendEmployeeResetCode } from '@/hooks/console/team';
import { showErrorToast, showToast } from '@/lib/toasts';

export function ResetCodeSection({ employeeId }: { employeeId: string }) {
  const { email, emailConfirmedAt } = useAccount().user;
  const sendResetCode = useSendEmployeeResetCode();

  function requestCode(): void {
    sendResetCode
      .mutateAsync({ params: { id: employeeId } })
      .then(() => showToast(`Code sent to ${email}`), showErrorToast);
  }

  return (
    <Column gap={10}>
      <SectionTitle>Forgotten password</SectionTitle>
      <AppText variant="label" color="muted">
        You receive a code to pass on. They enter it in the phone app within {CODE_LIFETIME_MINUTES}{' '}
        minutes.
      </AppText>
      <ConfirmEmailBanner />
      {emailConfirmedAt !== null && (
        <Row>
          <Button
            small
            label="Mail me a reset code"
            icon="mail"
            variant="secondary"
            loading={sendResetCode.isPending}
            onPress={requestCode}
          />
        </Row>
      )}
    </Column>
  );
}
