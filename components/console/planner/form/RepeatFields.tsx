import { describePatternDays } from '@crewdocket/domain/rules/repeatText';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import type { RepeatPattern } from '@crewdocket/domain/schemas/series';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormDateField } from '@/components/console/FormDateField';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AppointmentFormState } from '@/hooks/console/planner/useAppointmentForm';
import type { SeriesPreviewState } from '@/hooks/console/planner/useSeriesPreview';
import { describeSeriesOverlap } from '@/lib/console/planner/conflictText';
import {
  chooseDays,
  describePreview,
  describeRule,
  listMonthlyPatterns,
  toRepeatRule,
} from '@/lib/console/planner/repeatForm';
import { describeError } from '@/lib/errorMessages';

import { WeekdayPicker } from './WeekdayPicker';
import { ConflictBanners } from '../ClashWarnings';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
];
const END_OPTIONS = [
  { value: 'count', label: 'A set number' },
  { value: 'until', label: 'Until a date' },
  { value: 'endless', label: 'No end' },
] as const;
const NUMBER_INPUT = { inputMode: 'numeric', maxLength: 4, selectTextOnFocus: true } as const;

function PatternDaysField({ form: { control, setValue } }: { form: AppointmentFormState }) {
  const [{ date }, values] = useWatch({ control, name: ['startsAt', 'repeat'] });
  const rule = calendarDateSchema.safeParse(date).success ? toRepeatRule(values, date) : undefined;
  const choosePattern = (pattern: RepeatPattern) =>
    setValue('repeat', chooseDays(values, pattern, date));

  if (rule?.unit === 'week') {
    return (
      <WeekdayPicker
        value={rule.weekdays ?? []}
        onChange={(weekdays) => choosePattern({ ...rule, weekdays })}
      />
    );
  }
  if (rule?.unit !== 'month') {
    return null;
  }
  const patterns = listMonthlyPatterns(rule, date);
  return (
    <SelectField
      hideLabel
      label="Day of the month"
      options={patterns.map(describePatternDays).map((value) => ({ value, label: `On ${value}` }))}
      value={describePatternDays(rule)}
      onChange={(value) =>
        choosePattern(patterns.find((each) => describePatternDays(each) === value) ?? rule)
      }
    />
  );
}

function SeriesEndFields({ form: { control, setValue } }: { form: AppointmentFormState }) {
  const { end, skipClosedDays } = useWatch({ control, name: 'repeat' });
  return (
    <>
      <SegmentedControl
        label="Series ends"
        options={END_OPTIONS}
        value={end}
        onChange={(value) => setValue('repeat.end', value)}
      />
      {end === 'count' && (
        <FormTextField
          {...NUMBER_INPUT}
          control={control}
          name="repeat.count"
          label="Number of visits"
        />
      )}
      {end === 'until' && <FormDateField control={control} name="repeat.until" label="Last date" />}
      <Checkbox
        label="Skip the days when we are closed"
        value={skipClosedDays === true}
        onChange={(value) => setValue('repeat.skipClosedDays', value)}
      />
    </>
  );
}

/** The rule in words, what it books, and the conflicts of all its appointments. */
function SeriesOutcome({ rule, preview, error }: SeriesPreviewState) {
  const formatter = useFormatter();
  if (rule === undefined) {
    return null;
  }
  const overlapWarning = preview && describeSeriesOverlap(preview.overlappingStarts, formatter);
  return (
    <>
      <Banner
        tone={error ? 'warning' : 'info'}
        icon="repeat"
        title={`${describeRule(rule, formatter)}.`}
      >
        {error ? describeError(error) : preview && describePreview(rule, preview, formatter)}
      </Banner>
      {overlapWarning && <Banner>{overlapWarning}</Banner>}
      {preview && <ConflictBanners isSeries conflicts={preview.conflicts} />}
    </>
  );
}

export function RepeatFields({
  form,
  series,
}: {
  form: AppointmentFormState;
  series: SeriesPreviewState;
}) {
  const { control } = form;
  const unit = useWatch({ control, name: 'repeat.unit' });
  const isRepeating = unit !== '';
  // A stored series ends by its last date, and cannot turn back into a single appointment.
  const isStoredSeries = form.getValues('scope') !== null;

  return (
    <>
      <Row align="flex-start">
        <FormSelectField
          control={control}
          name="repeat.unit"
          label="Repeat"
          emptyLabel={isStoredSeries ? undefined : 'Does not repeat'}
          options={UNIT_OPTIONS}
          containerStyle={styles.field}
        />
        {isRepeating && (
          <FormTextField
            {...NUMBER_INPUT}
            control={control}
            name="repeat.interval"
            label={`Every (${unit}s)`}
            containerStyle={styles.field}
          />
        )}
      </Row>
      {isRepeating && (
        <>
          <PatternDaysField form={form} />
          <SeriesEndFields form={form} />
          <SeriesOutcome {...series} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
