import { passwordResetSchema, type PasswordReset } from '@crewdocket/domain/schemas/account';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { NEW_PASSWORD_INPUT, USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { CodeField } from './CodeField';

interface NewPasswordFormProps {
  username: string;
  onSubmit: (reset: PasswordReset) => Promise<void>;
}

export function NewPasswordForm({ username, onSubmit }: NewPasswordFormProps) {
  const { formatMessage } = useFormatter();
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
        label={
          username.includes('@')
            ? formatMessage('account.usernameOrEmail')
            : formatMessage('account.username')
        }
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <CodeField
        autoFocus={username !== ''}
        control={control}
        name="code"
        label={formatMessage('account.code')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={control}
        name="newPassword"
        label={formatMessage('account.newPassword')}
        hint={formatMessage('account.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label={formatMessage('account.setNewPassword')}
        loading={isSubmitting}
        onPress={submit}
      />
    </FormBody>
  );
}
