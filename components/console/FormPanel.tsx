import type { ReactNode } from 'react';

import { FormBody } from '@/components/shared/form/FormBody';
import { Button } from '@/components/ui/Button';

import { useLeaveGuard } from './LeaveGuard';
import { SidePanel } from './SidePanel';

interface FormPanelProps {
  title: string;
  submitLabel: string;
  /** The result of `useValidatedForm` or `useRecordForm`. */
  form: { submit: () => void; isSubmitting: boolean; formError: string | undefined };
  onClose: () => void;
  children: ReactNode;
}

/** A SidePanel that holds one form, with Cancel and a submit button. */
export function FormPanel({ title, submitLabel, form, onClose, children }: FormPanelProps) {
  const guardLeave = useLeaveGuard();
  return (
    <SidePanel
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={() => guardLeave(onClose)} />
          <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormBody error={form.formError} onSubmit={form.submit}>
        {children}
      </FormBody>
    </SidePanel>
  );
}
