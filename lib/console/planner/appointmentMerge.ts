// Two managers' edits of one appointment. Its day, time and length count as separate values, as do
// the pattern and the end of its series.
import { formatCount, type Formatter } from '@crewdocket/domain/format';
import { describePattern } from '@crewdocket/domain/rules/repeatText';
import { addClockMinutes, countClockMinutes } from '@crewdocket/domain/rules/zonedTime';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';

import { rebaseEdits } from '../editedFields';
import type { AppointmentFormValues as Values } from './appointmentForm';
import { toRepeatRule, type RepeatValues } from './repeatForm';
import { isCompleteDateTime, quoteDateTime } from './workForm';

function hasSchedule({ startsAt, endsAt }: Values): boolean {
  return isCompleteDateTime(startsAt) && isCompleteDateTime(endsAt);
}

function toSchedule({ startsAt, endsAt }: Values) {
  return { ...startsAt, minuteCount: countClockMinutes(startsAt, endsAt) };
}

function toRuleParts({ repeat: { end, count, until, skipClosedDays, ...pattern } }: Values) {
  return { pattern, limit: { end, count, until }, skipClosedDays };
}

function mergeSeriesValues(base: Values, edited: Values, latest: Values) {
  // Both have made it a series. The scope "single" would hide this form's rule, and drop it.
  if (edited.scope === null && edited.repeat.unit !== '' && latest.scope !== null) {
    return { scope: 'following', repeat: edited.repeat } as const;
  }
  const { pattern, limit, skipClosedDays } = rebaseEdits(
    toRuleParts(base),
    toRuleParts(edited),
    toRuleParts(latest),
  );
  return {
    scope: edited.scope ?? latest.scope,
    repeat: { ...pattern, ...limit, skipClosedDays },
  };
}

export function mergeAppointmentValues(base: Values, edited: Values, latest: Values): Values {
  const merged = {
    ...rebaseEdits(base, edited, latest),
    ...mergeSeriesValues(base, edited, latest),
  };
  // The other manager's coordinates belong to their address.
  const coordinates = edited.address === base.address ? merged.coordinates : edited.coordinates;
  if (!hasSchedule(edited)) {
    return { ...merged, coordinates };
  }
  const { minuteCount, ...startsAt } = rebaseEdits(
    toSchedule(base),
    toSchedule(edited),
    toSchedule(latest),
  );
  return { ...merged, coordinates, startsAt, endsAt: addClockMinutes(startsAt, minuteCount) };
}

function quoteSeriesEnd({ end, count, until }: RepeatValues, formatter: Formatter): string {
  switch (end) {
    case 'count':
      return `After ${count} visits`;
    case 'until':
      return calendarDateSchema.safeParse(until).success
        ? formatter.formatCalendarDate(until, 'date')
        : '';
    case 'endless':
      return 'No end';
  }
}

function quoteRule(values: Values, formatter: Formatter): Record<string, string> {
  const { repeat, startsAt } = values;
  // The days as they were chosen, because a new start date has a quote of its own.
  const rule = hasSchedule(values)
    ? toRepeatRule(repeat, repeat.daysDate || startsAt.date)
    : undefined;
  return rule
    ? { Repeat: describePattern(rule), 'Series ends': quoteSeriesEnd(repeat, formatter) }
    : {};
}

export function quoteAppointmentValues(
  values: Values,
  formatter: Formatter,
): Record<string, string> {
  return {
    ...quoteDateTime('Start', values.startsAt, formatter),
    Length: hasSchedule(values) ? formatCount(toSchedule(values).minuteCount, 'minute') : '',
    Client: values.client.name,
    ...quoteRule(values, formatter),
  };
}
