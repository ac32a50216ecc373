import type { Invitation } from '@crewdocket/domain/schemas/invitation';

import { TitleCell } from '@/components/console/tableCells';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useInvitations, useRevokeInvitation } from '@/hooks/console/invitations';
import { MAIL_STATUS_STYLES } from '@/lib/console/mailText';
import { showErrorToast, showToast } from '@/lib/toasts';

function InvitationRow({ id, email, expiresAt, mailStatus, mailError }: Invitation) {
  const { label, tone } = MAIL_STATUS_STYLES[mailStatus];
  const { formatInstant } = useFormatter();
  const revokeInvitation = useRevokeInvitation();

  function handleRevoke(): void {
    revokeInvitation
      .mutateAsync({ params: { id } })
      .then(() => showToast('Invitation revoked'), showErrorToast);
  }

  return (
    <>
      <Row justify="space-between">
        <TitleCell title={email} subtitle={`Valid until ${formatInstant(expiresAt, 'dateTime')}`} />
        <Button
          small
          label="Revoke"
          aria-label={`Revoke the invitation to ${email}`}
          variant="secondary"
          loading={revokeInvitation.isPending}
          onPress={handleRevoke}
        />
      </Row>
      {mailStatus !== 'sent' && (
        <Banner icon="mail" tone={tone} title={`${label}.`}>
          {mailError}
        </Banner>
      )}
    </>
  );
}

/** Draws nothing while no invitation is open. */
export function InvitationsCard() {
  const { data: invitations = [] } = useInvitations();
  if (invitations.length === 0) {
    return null;
  }
  return (
    <Card title="Invited managers">
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} {...invitation} />
      ))}
    </Card>
  );
}
