import { passwordChangeSchema } from '@crewdocket/domain/schemas/account';
import { useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useChangePassword } from '@/hooks/accounts';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useFormatter();
  const changePassword = useChangePassword();
  const passwordForm = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(body) {
      await changePassword.mutateAsync({ body });
      showToast(formatMessage('account.passwordChanged'));
      onClose();
    },
  });
  const { form, control, submit } = passwordForm;

  return (
    <FormDialog
      title={formatMessage('account.changePassword')}
      description={formatMessage('account.changePasswordHelp')}
      submitLabel={formatMessage('account.savePassword')}
      form={passwordForm}
      onClose={onClose}
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        autoFocus
        control={control}
        name="password"
        label={formatMessage('account.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={control}
        name="newPassword"
        label={formatMessage('account.newPassword')}
        hint={formatMessage('account.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}

export function ChangePasswordButton() {
  const { formatMessage } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={formatMessage('account.changePassword')}
        icon="lock"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChangePasswordDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
