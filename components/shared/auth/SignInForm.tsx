import { credentialsSchema, type Credentials } from '@crewdocket/domain/schemas/session';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { CURRENT_PASSWORD_INPUT, USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';

/** Shared by the console and the phone app. */
export function SignInForm({
  onSubmit,
}: {
  onSubmit: (credentials: Credentials) => Promise<void>;
}) {
  const { formatMessage } = useFormatter();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: credentialsSchema,
    defaultValues: { username: '', password: '' },
    onSubmit,
  });

  return (
    <FormBody error={formError} onSubmit={submit}>
      <FormTextField
        {...USERNAME_INPUT}
        control={control}
        name="username"
        label={formatMessage('account.username')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={control}
        name="password"
        label={formatMessage('account.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label={formatMessage('account.signIn')} loading={isSubmitting} onPress={submit} />
    </FormBody>
  );
}
