import { ENGLISH } from '@crewdocket/domain/i18n/translator';
import { LIMITS } from '@crewdocket/domain/limits';
import { addClockMinutes } from '@crewdocket/domain/rules/zonedTime';
import { PRIORITIES, type Activity } from '@crewdocket/domain/schemas/activity';
import { Controller, useWatch } from 'react-hook-form';

import { FormPanel } from '@/components/console/FormPanel';
import { LocalDateTimeField } from '@/components/console/LocalDateTimeField';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PRIORITY_DISPLAY } from '@/constants/statuses';
import { useAccount } from '@/contexts/AccountContext';
import { useActivityForm } from '@/hooks/console/planner/useActivityForm';
import { useConflicts } from '@/hooks/console/planner/workQueries';
import type { ActivityFormValues } from '@/lib/console/planner/activityForm';
import { filterConflicts } from '@/lib/console/planner/conflictText';
import { isCompleteDateTime, parseSpan } from '@/lib/console/planner/workForm';

import { ConflictBanners } from '../ClashWarnings';
import { AppointmentLinkField } from './AppointmentLinkField';
import { AssigneesField } from './AssigneesField';
import { ProjectField } from './ProjectField';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({
  value,
  label: ENGLISH.formatMessage(PRIORITY_DISPLAY[value].labelCode),
}));

interface ActivityFormProps {
  /** Omitted for a new activity, which starts from `newValues`. */
  record?: Activity;
  newValues: ActivityFormValues;
  onClose: () => void;
}

export function ActivityForm({ record, newValues, onClose }: ActivityFormProps) {
  const { control, ...submission } = useActivityForm(record, newValues);
  const { timeZone } = useAccount().company;
  const [dueAt, assigneeIds] = useWatch({ control, name: ['dueAt', 'assigneeIds'] });
  const dueMinute = isCompleteDateTime(dueAt)
    ? parseSpan(dueAt, addClockMinutes(dueAt, 1), timeZone)
    : undefined;
  // An activity takes no time, so other work is no obstacle to it.
  const absences = useConflicts(dueMinute)?.filter(({ kind }) => kind !== 'busy');

  return (
    <FormPanel
      title={record ? 'Edit activity' : 'New activity'}
      submitLabel="Save activity"
      form={submission}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label="Title"
        maxLength={LIMITS.nameLength}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <LocalDateTimeField {...field} label="Due" error={fieldState.error?.message} />
        )}
      />
      <AssigneesField
        control={control}
        name="assigneeIds"
        searchName="assigneeSearch"
        conflicts={absences}
      />
      <ConflictBanners isSeries={false} conflicts={filterConflicts(absences, assigneeIds)} />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <Field label="Priority">
            <SegmentedControl
              label="Priority"
              options={PRIORITY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <ProjectField control={control} name="projectId" />
      <Controller
        control={control}
        name="appointment"
        render={({ field, fieldState }) => (
          <AppointmentLinkField {...field} error={fieldState.error?.message} />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        maxLength={LIMITS.longTextLength}
      />
    </FormPanel>
  );
}
