import { passwordResetSchema, type PasswordReset } from '@crewdocket/domain/schemas/account';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { NEW_PASSWORD_INPUT, USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { CODE_INPUT } from './codeInput';

interface NewPasswordFormProps {
  username: string;
  onSubmit: (reset: PasswordReset) => Promise<void>;
}

export function NewPasswordForm({ username, onSubmit }: NewPasswordFormProps) {
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: passwordResetSchema,
    defaultValues: { username, code: '', newPassword: '' },
    onSubmit,
  });

  return (
    <FormBody error={formError} onSubmit={submit}>
      <FormTextField
        {...USERNAME_INPUT}
        control={control}
        name="username"
        label={username.includes('@') ? 'Username or e-mail address' : 'Username'}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        {...CODE_INPUT}
        autoFocus={username !== ''}
        control={control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={control}
        name="newPassword"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label="Set new password" loading={isSubmitting} onPress={submit} />
    </FormBody>
  );
}
