import { authApi } from '@crewdocket/domain/api/auth';
import { findLanguage } from '@crewdocket/domain/i18n/languages';
import { LIMITS } from '@crewdocket/domain/limits';
import { companySignUpSchema } from '@crewdocket/domain/schemas/company';
import { useRouter } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { DocumentLanguageField } from '@/components/console/form/DocumentLanguageField';
import { TimeZoneField } from '@/components/console/form/TimeZoneField';
import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { EMAIL_INPUT } from '@/components/shared/form/inputPresets';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Layout';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { useConsoleServices } from '@/contexts/ServicesContext';
import { useIsSignUpOpen } from '@/hooks/console/useIsSignUpOpen';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { NewLoginFields } from './NewLoginFields';

const DEFAULT_VALUES = {
  name: '',
  sector: '',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  documentLanguage: findLanguage(navigator.languages) ?? 'en',
  email: '',
  displayName: '',
  username: '',
  password: '',
};

function SignUpForm() {
  const { backend } = useConsoleServices();
  const { startSession } = useConsoleSession();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: companySignUpSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: async (body) => startSession(await backend.request(authApi.signUp, { body })),
  });

  return (
    <FormBody error={formError} onSubmit={submit}>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label="Company name"
        icon="briefcase"
        autoComplete="organization"
        maxLength={LIMITS.nameLength}
      />
      <FormTextField
        control={control}
        name="sector"
        label="Sector"
        icon="tool"
        placeholder="Plumbing, cleaning, lifts…"
        maxLength={LIMITS.nameLength}
      />
      <TimeZoneField control={control} name="timeZone" />
      <DocumentLanguageField control={control} name="documentLanguage" />
      <Divider />
      <FormTextField {...EMAIL_INPUT} control={control} name="email" label="E-mail" />
      <FormProvider {...form}>
        <NewLoginFields />
      </FormProvider>
      <Button label="Create company" loading={isSubmitting} onPress={submit} />
    </FormBody>
  );
}

export function SignUpScreen() {
  const router = useRouter();
  const isSignUpOpen = useIsSignUpOpen();

  return (
    <EntryPage
      title="Create a company"
      subtitle="The console is free. Each phone needs a yearly licence."
    >
      {isSignUpOpen ? (
        <SignUpForm />
      ) : (
        <Banner>This server does not accept new companies. Ask whoever runs it.</Banner>
      )}
      <Button
        small
        label="I already have an account"
        variant="plain"
        onPress={() => router.replace('/console/sign-in')}
      />
    </EntryPage>
  );
}
