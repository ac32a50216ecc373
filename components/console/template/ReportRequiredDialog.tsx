import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SelectField } from '@/components/ui/SelectField';
import { useNamedTemplate, useNamedTemplates } from '@/hooks/console/templates';
import { useApiMutation } from '@/hooks/useApiMutation';
import { describeError } from '@/lib/errorMessages';
import { showToast } from '@/lib/toasts';

import { listTemplateOptions } from './templateOptions';

interface ReportRequiredDialogProps {
  appointment: Appointment;
  onCancelAppointment: () => void;
  onClose: () => void;
}

/** Says why an appointment cannot be marked done, and offers what the office can do about it. */
export function ReportRequiredDialog({
  appointment,
  onCancelAppointment,
  onClose,
}: ReportRequiredDialogProps) {
  const template = useNamedTemplate(appointment.namedTemplateId);
  const alternatives = useNamedTemplates().filter(
    ({ archived, requiresReport }) => !archived && !requiresReport,
  );
  const [chosenId, setChosenId] = useState<string>();
  const namedTemplateId = chosenId ?? alternatives[0]?.id;
  const update = useApiMutation(appointmentsApi.update, { changes: ['appointment'] });
  const changeStatus = useApiMutation(appointmentsApi.changeStatus, { changes: ['appointment'] });

  async function switchTemplateAndMarkDone(): Promise<void> {
    const params = { id: appointment.id };
    await update.mutateAsync({ params, body: { namedTemplateId, revision: appointment.revision } });
    await changeStatus.mutateAsync({ params, body: { status: 'done' } });
    showToast('Appointment marked done');
    onClose();
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: switchTemplateAndMarkDone });

  return (
    <Dialog
      title="A report comes first"
      width={520}
      onClose={onClose}
      footer={
        <>
          <Button label="Wait for it" variant="secondary" onPress={onClose} />
          <Button label="Cancel instead" variant="secondary" onPress={onCancelAppointment} />
          {namedTemplateId !== undefined && (
            <Button label="Switch and mark done" loading={isPending} onPress={() => mutate()} />
          )}
        </>
      }
    >
      {error && <Banner tone="danger">{describeError(error)}</Banner>}
      <AppText color="muted">
        {template ? `The template “${template.name}”` : 'Its template'} has required fields, so this
        appointment needs a report from a phone. If the work did not take place, cancel it instead.
      </AppText>
      {namedTemplateId === undefined ? (
        <AppText color="muted">
          For work that needs no report, add a template without required fields in the Template
          editor.
        </AppText>
      ) : (
        <SelectField
          label="Or switch to a template that needs no report"
          options={listTemplateOptions(alternatives)}
          value={namedTemplateId}
          onChange={setChosenId}
        />
      )}
    </Dialog>
  );
}
