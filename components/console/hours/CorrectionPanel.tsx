import { hoursApi } from '@crewdocket/domain/api/hours';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { Controller } from 'react-hook-form';

import { DetailList } from '@/components/console/DetailList';
import { FormPanel } from '@/components/console/FormPanel';
import { LocalDateTimeField } from '@/components/console/LocalDateTimeField';
import { PendingPanel } from '@/components/console/PendingPanel';
import { RecordHistory } from '@/components/console/RecordHistory';
import { Divider } from '@/components/ui/Layout';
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
    fetchRecord: (id) => api.request(hoursApi.getEntry, { params: { id } }),
    source: entry,
    toFormValues: (record) => toCorrectionFormValues(record, timeZone),
    updateRecord: (id, body) => correctEntry.mutateAsync({ params: { id }, body }),
    onSaved: () => {
      showToast('Hours saved');
      onClose();
    },
  });

  return (
    <FormPanel title={TITLE} submitLabel="Save hours" form={form} onClose={onClose}>
      <DetailList
        details={[
          { icon: 'user', label: 'Person', value: entry.personName },
          { icon: 'calendar', label: 'Appointment', value: entry.title },
          { icon: 'briefcase', label: 'Client', value: entry.client },
        ]}
      />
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
    return <PendingPanel title={TITLE} query={entry} onClose={onClose} />;
  }
  return <CorrectionForm entry={entry.data} onClose={onClose} />;
}
