import type { Invitation } from '@crewdocket/domain/schemas/invitation';

import { TitleCell } from '@/components/console/tableCells';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useInvitations, useRevokeInvitation } from '@/hooks/console/invitations';
import { showErrorToast, showToast } from '@/lib/toasts';

function InvitationRow({ id, email, expiresAt }: Invitation) {
  const { formatInstant } = useFormatter();
  const revokeInvitation = useRevokeInvitation();

  function handleRevoke(): void {
    revokeInvitation
      .mutateAsync({ params: { id } })
      .then(() => showToast('Invitation revoked'), showErrorToast);
  }

  return (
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
