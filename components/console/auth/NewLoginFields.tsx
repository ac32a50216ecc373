import { LIMITS } from '@crewdocket/domain/limits';
import type { Credentials } from '@crewdocket/domain/schemas/session';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/shared/form/FormTextField';
import { NEW_PASSWORD_INPUT, USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { useFormatter } from '@/contexts/FormatterContext';

/** The name and credentials of a new manager. Requires a FormProvider. */
export function NewLoginFields() {
  const { formatMessage } = useFormatter();
  const { control } = useFormContext<Credentials & { displayName: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon="smile"
        autoComplete="name"
        maxLength={LIMITS.nameLength}
      />
      <FormTextField
        {...USERNAME_INPUT}
        control={control}
        name="username"
        label="Username"
        hint="4 to 30 letters, digits, dots or underscores"
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        hint={formatMessage('account.passwordHint')}
        control={control}
        name="password"
        label="Password"
      />
    </>
  );
}
