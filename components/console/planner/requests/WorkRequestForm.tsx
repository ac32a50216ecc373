import { WORK_REQUEST_REASONS, type WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { FormProvider, useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormDateField } from '@/components/console/FormDateField';
import { FormPanel } from '@/components/console/FormPanel';
import { Column, Row } from '@/components/ui/Layout';
import { useWorkRequestForm } from '@/hooks/console/planner/useWorkRequestForm';
import { formatLength, REASON_DISPLAY } from '@/lib/console/planner/workRequestText';
import { listDurationChoices } from '@/lib/durations';

import { MainDetailFields, NotesField, OtherDetailFields } from '../form/workDetailFields';

const REASON_OPTIONS = WORK_REQUEST_REASONS.map((value) => ({
  value,
  label: REASON_DISPLAY[value].label,
}));

function listLengthOptions(currentMinuteCount: number) {
  return listDurationChoices(currentMinuteCount).map((minuteCount) => ({
    value: String(minuteCount),
    label: formatLength(minuteCount),
  }));
}

interface WorkRequestFormProps {
  /** Omitted for a new request. */
  record?: WorkRequest;
  onClose: () => void;
}

export function WorkRequestForm({ record, onClose }: WorkRequestFormProps) {
  const { form, control, ...submission } = useWorkRequestForm(record);
  const durationMinutes = Number(useWatch({ control, name: 'durationMinutes' }));

  function setLength(minuteCount: number): void {
    form.setValue('durationMinutes', String(minuteCount), { shouldDirty: true });
  }

  return (
    <FormPanel
      title={record ? 'Edit request' : 'New request'}
      submitLabel="Save request"
      form={submission}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <MainDetailFields onTemplateLength={setLength} />
        <Row align="flex-start">
          <Column fill>
            <FormSelectField
              control={control}
              name="durationMinutes"
              label="Length"
              options={listLengthOptions(durationMinutes)}
            />
          </Column>
          <Column fill>
            <FormDateField control={control} name="dueDate" label="Do it by (optional)" />
          </Column>
        </Row>
        <FormSelectField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
        <NotesField />
        <OtherDetailFields />
      </FormProvider>
    </FormPanel>
  );
}
