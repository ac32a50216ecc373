import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { DetailList } from '@/components/console/DetailList';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/contexts/FormatterContext';
import { useSeriesSummary } from '@/hooks/console/planner/workQueries';
import { useUsers } from '@/hooks/console/users';
import { describeRule } from '@/lib/console/planner/repeatForm';

import { useSiteDetails } from './useSiteDetails';

export function AppointmentSummary({ appointment }: { appointment: Appointment }) {
  const { startsAt, endsAt, recoveredAt } = appointment;
  const formatter = useFormatter();
  const { formatInstant, formatTimeSpan } = formatter;
  const { data: series } = useSeriesSummary(appointment);
  const author = useUsers().data?.find(({ id }) => id === appointment.authorId);
  const date = `${formatInstant(startsAt, 'weekday')} ${formatInstant(startsAt, 'dateLong')}`;
  const times = formatTimeSpan(startsAt, endsAt, { showDay: false });
  const repeatRule = series && describeRule(series.repeat, formatter);
  const positionInSeries =
    series &&
    (series.repeat.endless
      ? `Number ${series.visitNumber}`
      : `${series.visitNumber} of ${series.visitCount}`);

  return (
    <Card>
      <DetailList
        details={[
          { icon: 'calendar', label: 'Date', value: date },
          { icon: 'clock', label: 'Time', value: times },
          { icon: 'repeat', label: 'Repeats', value: repeatRule },
          { icon: 'hash', label: 'Visit', value: positionInSeries },
          ...useSiteDetails(appointment),
          { icon: 'smartphone', label: 'Added on a phone by', value: author?.displayName },
          {
            icon: 'smartphone',
            label: 'Recovered',
            value: recoveredAt && `From a phone, ${formatInstant(recoveredAt, 'date')}`,
          },
        ]}
      />
    </Card>
  );
}
