import { hoursApi } from '@crewdocket/domain/api/hours';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { Controller } from 'react-hook-form';

import { FormPanel } from '@/components/console/FormPanel';
import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { LocalDateTimeField } from '@/components/planner/form/LocalDateTimeField';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { useCorrectTimeEntry, useTimeEntry } from '@/hooks/console/hours';
import { useRecordForm } from '@/hooks/console/useRecordForm';
import {
  createCorrectionFormSchema,
  toCorrectionFormValues,
} from '@/lib/console/hours/correctionForm';
import { showToast } from '@/lib/toasts';

const TITLE = 'Correct hours';
const TIME_FIELDS = [
  { name: 'startedAt', label: 'Start' },
  { name: 'stoppedAt', label: 'End' },
] as const;

function CorrectionForm({ entry, onClose }: { entry: TimeEntry; onClose: () => void }) {
  const api = useApi();
  const { timeZone } = useAccount().company;
  const correctEntry = useCorrectTimeEntry();

  const form = useRecordForm({
    name: 'timeEntry',
    schema: createCorrectionFormSchema(timeZone),
    record: entry,
    newValues: toCorrectionFormValues(entry, timeZone),
    toFormValues: (record) => toCorrectionFormValues(record, timeZone),
    textFieldLabels: {},
    fetchRecord: (id) => api.request(hoursApi.getEntry, { params: { id } }),
    createRecord: () => Promise.reject(new Error('Time entries are created only by phones')),
    updateRecord: (id, body) => correctEntry.mutateAsync({ params: { id }, body }),
    onSaved: () => {
      showToast('Hours saved');
      onClose();
    },
  });

  return (
    <FormPanel title={TITLE} submitLabel="Save hours" form={form} onClose={onClose}>
      <DetailRow icon="user" label="Person">
        {entry.personName}
      </DetailRow>
      <DetailRow icon="calendar" label="Job">
        {entry.title}
      </DetailRow>
      {entry.client !== '' && (
        <DetailRow icon="briefcase" label="Client">
          {entry.client}
        </DetailRow>
      )}
      <Divider />
      {TIME_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <LocalDateTimeField {...field} label={label} error={fieldState.error?.message} />
          )}
        />
      ))}
      {entry.correctedAt !== null && <RecordHistory recordType="time_entry" recordId={entry.id} />}
    </FormPanel>
  );
}

export function CorrectionPanel({ entryId, onClose }: { entryId: string; onClose: () => void }) {
  const entry = useTimeEntry(entryId);
  if (entry.data === undefined) {
    return (
      <SidePanel title={TITLE} onClose={onClose}>
        <QueryView query={entry}>{() => null}</QueryView>
      </SidePanel>
    );
  }
  return <CorrectionForm entry={entry.data} onClose={onClose} />;
}
