import { invitationsApi } from '@crewdocket/domain/api/invitations';
import { hasErrorCode } from '@crewdocket/domain/errors';
import {
  invitationAcceptanceSchema,
  type InvitationPreview,
} from '@crewdocket/domain/schemas/invitation';
import { useRouter } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { FormBody } from '@/components/shared/form/FormBody';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { useConsoleServices } from '@/contexts/ServicesContext';
import { useInvitationPreview } from '@/hooks/console/invitations';
import { useUrlParams } from '@/hooks/console/useUrlParams';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { NewLoginFields } from './NewLoginFields';

function AcceptanceForm({ code, companyName, email }: InvitationPreview & { code: string }) {
  const router = useRouter();
  const { backend } = useConsoleServices();
  const { startSession } = useConsoleSession();
  const { form, submit, isSubmitting, formError } = useValidatedForm({
    schema: invitationAcceptanceSchema,
    defaultValues: { code, displayName: '', username: '', password: '' },
    async onSubmit(body) {
      startSession(await backend.request(invitationsApi.accept, { body }));
      router.replace('/console');
    },
  });

  return (
    <FormBody error={formError} onSubmit={submit}>
      <AppText color="muted">
        Create your account to manage <AppText weight="semibold">{companyName}</AppText>. It uses
        the address {email}.
      </AppText>
      <FormProvider {...form}>
        <NewLoginFields />
      </FormProvider>
      <Button label="Accept invitation" loading={isSubmitting} onPress={submit} />
    </FormBody>
  );
}

export function InvitationScreen() {
  const router = useRouter();
  const { code = '' } = useUrlParams<'code'>().params;
  const preview = useInvitationPreview(code);

  return (
    <EntryPage title="Your invitation">
      {hasErrorCode(preview.error, 'invalid_code') ? (
        <Banner>{preview.error.message}</Banner>
      ) : (
        <QueryView query={preview}>
          {(invitation) => <AcceptanceForm {...invitation} code={code} />}
        </QueryView>
      )}
      <Button
        small
        label="Go to sign in"
        variant="plain"
        onPress={() => router.replace('/console/sign-in')}
      />
    </EntryPage>
  );
}
