import { LIMITS } from '@crewdocket/domain/limits';
import type { TimeOff, TimeOffInput } from '@crewdocket/domain/schemas/timeOff';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormDateField } from '@/components/console/FormDateField';
import { PersonCell } from '@/components/console/tableCells';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUsers } from '@/hooks/console/users';
import type { TimeOffFormValues } from '@/lib/console/planner/timeOffForm';
import { getPersonName } from '@/lib/console/planner/timeOffText';
import { listPersonOptions } from '@/lib/console/planner/workForm';

const SUBJECT_OPTIONS = [
  { value: 'person', label: 'Someone is away' },
  { value: 'company', label: 'We are closed' },
] as const;

const NOTE_TEXTS = {
  person: { label: 'Reason', hint: 'Optional. Only managers and this person see it.' },
  company: { label: 'Occasion', hint: 'Optional. Everyone sees it.' },
};

interface TimeOffFieldsProps {
  control: Control<TimeOffFormValues, unknown, TimeOffInput>;
  /** Saved time off keeps its person. */
  record: TimeOff | undefined;
}

export function TimeOffFields({ control, record }: TimeOffFieldsProps) {
  const { data: users } = useUsers();
  const { field: subject } = useController({ control, name: 'subject' });
  const { field: isPartial } = useController({ control, name: 'isPartial' });
  const isForPerson = subject.value === 'person';
  const halfProps = { control, containerStyle: styles.halfField };

  return (
    <>
      {record?.userId && <PersonCell name={getPersonName(record.userId, users)} />}
      {!record && (
        <SegmentedControl
          label="Who"
          options={SUBJECT_OPTIONS}
          value={subject.value}
          onChange={subject.onChange}
        />
      )}
      {!record && isForPerson && (
        <FormSelectField
          control={control}
          name="userId"
          label="Who is away"
          emptyLabel="Choose a person"
          options={listPersonOptions(users)}
        />
      )}
      <Row align="flex-start">
        <FormDateField {...halfProps} name="firstDate" label="First day" />
        <FormDateField {...halfProps} name="lastDate" label="Last day" hint="Empty for one day" />
      </Row>
      {isForPerson && (
        <Checkbox label="Part of a day" value={isPartial.value} onChange={isPartial.onChange} />
      )}
      {isForPerson && isPartial.value && (
        <Row align="flex-start">
          <FormDateField
            {...halfProps}
            mode="time"
            name="startTime"
            label="Away from"
            hint="On the first day"
          />
          <FormDateField
            {...halfProps}
            mode="time"
            name="endTime"
            label="Back at"
            hint="On the last day"
          />
        </Row>
      )}
      <FormTextField
        {...NOTE_TEXTS[subject.value]}
        control={control}
        name="note"
        maxLength={LIMITS.nameLength}
      />
    </>
  );
}

const styles = StyleSheet.create({ halfField: { flex: 1 } });
