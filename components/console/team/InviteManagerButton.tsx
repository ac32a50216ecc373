import {
  INVITATION_LIFETIME_DAYS,
  invitationInputSchema,
} from '@crewdocket/domain/schemas/invitation';
import { useState } from 'react';

import { ConfirmEmailBanner } from '@/components/console/account/ConfirmEmailBanner';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { EMAIL_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useCreateInvitation } from '@/hooks/console/invitations';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

function InvitationDialog({ onClose }: { onClose: () => void }) {
  const createInvitation = useCreateInvitation();
  const form = useValidatedForm({
    schema: invitationInputSchema,
    defaultValues: { email: '' },
    async onSubmit(body) {
      const { mailStatus } = await createInvitation.mutateAsync({ body });
      showToast(mailStatus === 'sent' ? 'Invitation sent' : 'Invitation queued');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Invite a manager"
      description={`A manager has the same rights as you. The link in the e-mail works for ${INVITATION_LIFETIME_DAYS} days. Employees use the company code instead.`}
      submitLabel="Send invitation"
      form={form}
      onClose={onClose}
    >
      <ConfirmEmailBanner />
      <FormTextField
        {...EMAIL_INPUT}
        autoFocus
        autoComplete="off"
        control={form.control}
        name="email"
        label="E-mail"
      />
    </FormDialog>
  );
}

export function InviteManagerButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Invite a manager"
        icon="user-plus"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvitationDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
