import { resetCodeRequestSchema } from '@crewdocket/domain/schemas/account';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface ResetCodeRequestFormProps {
  username: string;
  onSubmit: (username: string) => Promise<void>;
}

export function ResetCodeRequestForm({ username, onSubmit }: ResetCodeRequestFormProps) {
  const { formatMessage } = useFormatter();
  const { control, submit, isSubmitting, formError } = useValidatedForm({
    schema: resetCodeRequestSchema,
    defaultValues: { username },
    onSubmit: (values) => onSubmit(values.username),
  });

  return (
    <FormBody error={formError} onSubmit={submit}>
      <FormTextField
        {...USERNAME_INPUT}
        control={control}
        name="username"
        label={formatMessage('account.usernameOrEmail')}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label={formatMessage('account.sendCode')} loading={isSubmitting} onPress={submit} />
    </FormBody>
  );
}
