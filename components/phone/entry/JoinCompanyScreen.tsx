import { LIMITS } from '@crewdocket/domain/limits';
import { joinRequestSchema } from '@crewdocket/domain/schemas/session';
import { useRouter } from 'expo-router';

import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { NEW_PASSWORD_INPUT, USERNAME_INPUT } from '@/components/shared/form/inputPresets';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';

export function JoinCompanyScreen() {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const { joinCompany } = usePhoneSession();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: joinRequestSchema,
    defaultValues: { companyCode: '', displayName: '', username: '', password: '' },
    onSubmit: joinCompany,
  });

  return (
    <EntryPage
      title={formatMessage('entry.joinCompany')}
      subtitle={formatMessage('entry.joinHelp')}
    >
      <FormBody error={formError} onSubmit={submit}>
        <FormTextField
          control={control}
          name="companyCode"
          label={formatMessage('entry.companyCode')}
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
          label={formatMessage('entry.name')}
          hint={formatMessage('entry.nameHint')}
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
          label={formatMessage('account.username')}
          hint={formatMessage('entry.usernameHint')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={control}
          name="password"
          label={formatMessage('account.password')}
          hint={formatMessage('account.passwordHint')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button label={formatMessage('entry.join')} loading={isSubmitting} onPress={submit} />
      </FormBody>
      <Button
        small
        label={formatMessage('entry.haveAccount')}
        variant="plain"
        onPress={() => router.replace('/sign-in')}
      />
    </EntryPage>
  );
}
