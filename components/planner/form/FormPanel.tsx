import type { WorkItemType } from '@crewdocket/domain/schemas/work';
import type { ReactNode } from 'react';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { SidePanel } from '@/components/console/SidePanel';
import { FormBody } from '@/components/form/FormBody';
import { Button } from '@/components/ui/Button';

interface FormPanelProps {
  type: WorkItemType;
  isNew: boolean;
  isSubmitting: boolean;
  formError: string | undefined;
  submit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormPanel(props: FormPanelProps) {
  const { type, isNew, isSubmitting, formError, submit, onClose, children } = props;
  const guardLeave = useLeaveGuard();

  return (
    <SidePanel
      title={`${isNew ? 'New' : 'Edit'} ${type}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={() => guardLeave(onClose)} />
          <Button label={`Save ${type}`} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormBody error={formError} onSubmit={submit}>
        {children}
      </FormBody>
    </SidePanel>
  );
}
