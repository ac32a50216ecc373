import { resetCodeRequestSchema } from '@crewdocket/domain/schemas/account';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface ResetCodeRequestFormProps {
  username: string;
  onSubmit: (username: string) => Promise<void>;
}

export function ResetCodeRequestForm({ username, onSubmit }: ResetCodeRequestFormProps) {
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
        label="Username or e-mail address"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label="Send me a code" loading={isSubmitting} onPress={submit} />
    </FormBody>
  );
}
