import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useFormatter } from '@/contexts/FormatterContext';

import { FormBody } from './FormBody';

interface FormDialogProps {
  title: string;
  description?: string;
  submitLabel: string;
  destructive?: boolean;
  /** The result of `useValidatedForm`. */
  form: { submit: () => void; isSubmitting: boolean; formError: string | undefined };
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog(props: FormDialogProps) {
  const { title, description, submitLabel, destructive, form, onClose, children } = props;
  const { formatMessage } = useFormatter();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={formatMessage('common.cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={submitLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {description !== undefined && <AppText color="muted">{description}</AppText>}
      <FormBody error={form.formError} onSubmit={form.submit}>
        {children}
      </FormBody>
    </Dialog>
  );
}
