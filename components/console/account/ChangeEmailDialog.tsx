import { emailChangeSchema } from '@crewdocket/domain/schemas/account';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from '@/components/shared/form/inputPresets';
import { useAccount } from '@/contexts/AccountContext';
import { useChangeEmail, useSendEmailCode } from '@/hooks/accounts';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

export function ChangeEmailDialog({ onClose }: { onClose: () => void }) {
  const { user } = useAccount();
  const changeEmail = useChangeEmail();
  const sendEmailCode = useSendEmailCode();
  const unconfirmedEmail = user.emailConfirmedAt === null ? user.email : user.pendingEmail;
  const form = useValidatedForm({
    schema: emailChangeSchema,
    defaultValues: { email: unconfirmedEmail ?? '', password: '' },
    async onSubmit(body) {
      await changeEmail.mutateAsync({ body });
      await sendEmailCode.mutateAsync({});
      showToast(`Code sent to ${body.email}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Change e-mail address"
      description="We send a code to the new address. A confirmed address stays in use until you enter that code."
      submitLabel="Save and send code"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_INPUT}
        autoFocus
        control={form.control}
        name="email"
        label="E-mail"
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="Your password"
      />
    </FormDialog>
  );
}
