import { LIMITS } from '@crewdocket/domain/limits';
import { joinRequestSchema } from '@crewdocket/domain/schemas/session';
import { useRouter } from 'expo-router';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { NEW_PASSWORD_INPUT, USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';

export function JoinCompanyScreen() {
  const router = useRouter();
  const { joinCompany } = usePhoneSession();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: joinRequestSchema,
    defaultValues: { companyCode: '', displayName: '', username: '', password: '' },
    onSubmit: joinCompany,
  });

  return (
    <EntryPage title="Join company" subtitle="Your manager has the company code.">
      <FormBody error={formError} onSubmit={submit}>
        <FormTextField
          control={control}
          name="companyCode"
          label="Company code"
          icon="hash"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <FormTextField
          control={control}
          name="displayName"
          label="Your name (optional)"
          hint="Shown to your team and on your reports"
          icon="edit-3"
          autoCapitalize="words"
          autoComplete="name"
          maxLength={LIMITS.nameLength}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('username')}
        />
        <FormTextField
          {...USERNAME_INPUT}
          control={control}
          name="username"
          label="Username"
          hint="4 to 30 letters, digits, dots or underscores"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button label="Join" loading={isSubmitting} onPress={submit} />
      </FormBody>
      <Button
        small
        label="I already have an account"
        variant="plain"
        onPress={() => router.replace('/sign-in')}
      />
    </EntryPage>
  );
}
