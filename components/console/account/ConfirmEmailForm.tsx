import { emailConfirmationSchema } from '@crewdocket/domain/schemas/account';

import { CodeField } from '@/components/shared/account/CodeField';
import { FormBody } from '@/components/shared/form/FormBody';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useCancelEmailChange, useConfirmEmail, useSendEmailCode } from '@/hooks/accounts';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showErrorToast, showToast } from '@/lib/toasts';

export function ConfirmEmailForm() {
  const { email, pendingEmail } = useAccount().user;
  const cancelEmailChange = useCancelEmailChange();
  const confirmEmail = useConfirmEmail();
  const sendEmailCode = useSendEmailCode();
  const { control, submit, isSubmitting, formError } = useValidatedForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    async onSubmit(body) {
      await confirmEmail.mutateAsync({ body });
      showToast('E-mail address confirmed');
    },
  });

  function sendNewCode(): void {
    sendEmailCode
      .mutateAsync({})
      .then(() => showToast(`Code sent to ${pendingEmail ?? email}`), showErrorToast);
  }

  return (
    <FormBody error={formError} onSubmit={submit}>
      <CodeField control={control} name="code" label="Code from the e-mail" />
      <Row wrap>
        <Button label="Confirm address" loading={isSubmitting} onPress={submit} />
        <Button
          label="Send a new code"
          variant="secondary"
          loading={sendEmailCode.isPending}
          onPress={sendNewCode}
        />
        {pendingEmail !== null && (
          <Button
            label="Keep the current address"
            variant="plain"
            loading={cancelEmailChange.isPending}
            onPress={() => void cancelEmailChange.mutateAsync({}).catch(showErrorToast)}
          />
        )}
      </Row>
    </FormBody>
  );
}
