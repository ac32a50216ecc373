import { hoursApi } from '@crewdocket/domain/api/hours';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';

import { DetailList } from '@/components/console/DetailList';
import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormPanel } from '@/components/console/FormPanel';
import { PendingPanel } from '@/components/console/PendingPanel';
import { RecordHistory } from '@/components/console/RecordHistory';
import type { Option } from '@/components/ui/inputProps';
import { Divider } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { useCorrectTimeEntry, useCreateTimeEntry, useTimeEntry } from '@/hooks/console/hours';
import { useRecordForm } from '@/hooks/console/useRecordForm';
import {
  buildNewEntryValues,
  createEntryFormSchema,
  toEntryFormValues,
  type NewEntryDefaults,
} from '@/lib/console/hours/entryForm';
import { showToast } from '@/lib/toasts';

import { EntryDecisions, EntryNotice } from './EntryDecisions';
import { EntryFields } from './EntryFields';

const CORRECTION_TITLE = 'Correct hours';

interface EntryFormProps {
  source: TimeEntry | NewEntryDefaults;
  /** The people to whom a new entry can be given. */
  personOptions?: Option[];
  onClose: () => void;
}

export function EntryForm({ source, personOptions = [], onClose }: EntryFormProps) {
  const api = useApi();
  const { timeZone } = useAccount().company;
  const createEntry = useCreateTimeEntry();
  const correctEntry = useCorrectTimeEntry();
  const entry = 'id' in source ? source : undefined;

  const form = useRecordForm({
    name: 'timeEntry',
    schema: createEntryFormSchema(timeZone),
    fetchRecord: (id) => api.request(hoursApi.getEntry, { params: { id } }),
    source:
      'id' in source
        ? source
        : {
            initialValues: buildNewEntryValues(source),
            createRecord: (body) => createEntry.mutateAsync({ body }),
          },
    toFormValues: (record) => toEntryFormValues(record, timeZone),
    textFieldLabels: { note: 'Note' },
    updateRecord: (id, body) => correctEntry.mutateAsync({ params: { id }, body }),
    onSaved: () => {
      showToast('Hours saved');
      onClose();
    },
  });

  if (entry === undefined) {
    return (
      <FormPanel title="Add time" submitLabel="Save hours" form={form} onClose={onClose}>
        <FormSelectField
          control={form.control}
          name="userId"
          label="Whose time"
          emptyLabel="Choose a person"
          options={personOptions}
        />
        <EntryFields form={form.form} entry={undefined} />
      </FormPanel>
    );
  }

  return (
    <FormPanel title={CORRECTION_TITLE} submitLabel="Save hours" form={form} onClose={onClose}>
      <EntryNotice entry={entry} />
      <DetailList details={[{ icon: 'user', label: 'Person', value: entry.personName }]} />
      <EntryFields form={form.form} entry={entry} />
      <EntryDecisions entry={entry} onClose={onClose} />
      <Divider />
      <RecordHistory recordType="time_entry" recordId={entry.id} />
    </FormPanel>
  );
}

export function EntryPanel({ entryId, onClose }: { entryId: string; onClose: () => void }) {
  const entry = useTimeEntry(entryId);
  if (entry.data === undefined) {
    return <PendingPanel title={CORRECTION_TITLE} query={entry} onClose={onClose} />;
  }
  return <EntryForm source={entry.data} onClose={onClose} />;
}
