import { passwordConfirmationSchema } from '@crewdocket/domain/schemas/account';

import { FormDialog } from '@/components/shared/form/FormDialog';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { CURRENT_PASSWORD_INPUT } from '@/components/shared/form/inputPresets';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface DeletionDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  warning?: string;
  onConfirm: (password: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the user's password before a deletion that cannot be undone. */
export function DeletionDialog({ warning, onConfirm, ...dialogProps }: DeletionDialogProps) {
  const { formatMessage } = useFormatter();
  const form = useValidatedForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => onConfirm(password),
  });

  return (
    <FormDialog {...dialogProps} destructive form={form}>
      {warning !== undefined && <Banner>{warning}</Banner>}
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        autoFocus
        control={form.control}
        name="password"
        label={formatMessage('account.yourPassword')}
      />
    </FormDialog>
  );
}
