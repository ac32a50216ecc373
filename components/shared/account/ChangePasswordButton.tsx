import { passwordChangeSchema } from '@crewdocket/domain/schemas/account';
import { useState } from 'react';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useChangePassword } from '@/hooks/accounts';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const changePassword = useChangePassword();
  const passwordForm = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(body) {
      await changePassword.mutateAsync({ body });
      showToast('Password changed');
      onClose();
    },
  });
  const { form, control, submit } = passwordForm;

  return (
    <FormDialog
      title="Change password"
      description="You stay signed in here and are signed out everywhere else."
      submitLabel="Save password"
      form={passwordForm}
      onClose={onClose}
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        autoFocus
        control={control}
        name="password"
        label="Current password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={control}
        name="newPassword"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}

export function ChangePasswordButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Change password"
        icon="lock"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChangePasswordDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
