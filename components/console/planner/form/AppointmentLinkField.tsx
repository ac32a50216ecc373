import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import { unionBy } from 'es-toolkit/array/unionBy';
import type { Ref } from 'react';

import { Combobox } from '@/components/console/Combobox';
import { Icon } from '@/components/ui/Icon';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointmentList } from '@/hooks/console/planner/workQueries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { AppointmentLink } from '@/lib/console/planner/activityForm';

const SUGGESTIONS_PER_DIRECTION = 10;

interface AppointmentLinkFieldProps {
  value: AppointmentLink;
  error: string | undefined;
  ref: Ref<HTMLInputElement>;
  onChange: (link: AppointmentLink) => void;
}

/** The matching appointments nearest to today: upcoming ones, then past ones. */
function useNearestAppointments(search: string) {
  const { timeZone } = useAccount().company;
  const { from: midnight } = getDayRange(toCalendarDate(useCurrentTime(), timeZone), timeZone);
  const filter = { search, limit: SUGGESTIONS_PER_DIRECTION };
  const { data: upcoming = [] } = useAppointmentList({ ...filter, from: midnight });
  const { data: past = [] } = useAppointmentList({ ...filter, to: midnight, order: 'desc' });
  return unionBy(upcoming, past, ({ id }) => id);
}

export function AppointmentLinkField({ value, error, ref, onChange }: AppointmentLinkFieldProps) {
  const formatter = useFormatter();
  const suggestions = useNearestAppointments(value.text).map(({ id, title, client, startsAt }) => ({
    value: id,
    label: title,
    description: [formatter.formatInstant(startsAt, 'dateTime'), client]
      .filter(Boolean)
      .join(' · '),
  }));

  return (
    <Combobox
      ref={ref}
      highlightFirst
      label="Appointment"
      placeholder="Find by title or client"
      hint="Optional. The assignees can then fill in a report for it."
      value={value.text}
      error={error}
      suggestions={suggestions}
      leading={value.id === null ? <Icon name="search" /> : <Icon name="calendar" color="link" />}
      onChangeText={(text) => onChange({ id: null, text })}
      onSelect={(suggestion) => onChange({ id: suggestion.value, text: suggestion.label })}
    />
  );
}
