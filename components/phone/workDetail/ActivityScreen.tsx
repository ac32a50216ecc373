import { useLocalSearchParams } from 'expo-router';

import { PhonePage } from '@/components/phone/PhonePage';
import { Banner } from '@/components/ui/Banner';
import { PriorityTag } from '@/components/ui/StatusChip';
import { useFormatter } from '@/contexts/FormatterContext';
import { useActivity, useMarkSeen } from '@/hooks/phone/agenda';

import { ActivityActions } from './ActivityActions';
import { AppointmentReports } from './AppointmentReports';
import { TextSection, WorkSummary } from './detailParts';
import { LinkedAppointmentActions } from './LinkedAppointmentActions';
import { MissingItemPage } from './MissingItemPage';

export function ActivityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatInstant, formatMessage } = useFormatter();
  const activity = useActivity(id);
  useMarkSeen(activity);
  if (activity === undefined) {
    return <MissingItemPage title={formatMessage('work.activity')} itemId={id} />;
  }

  const { dueAt, priority, appointmentId, appointmentHeading } = activity;
  const hasActions = activity.status === 'open' || appointmentHeading !== null;
  return (
    <PhonePage
      back
      title={formatMessage('work.activity')}
      footer={hasActions && <ActivityActions activity={activity} />}
    >
      {activity.appointmentState?.isCancelled && (
        <Banner>{formatMessage('work.linkedCancelled')}</Banner>
      )}
      <WorkSummary
        item={activity}
        details={[
          {
            icon: 'clock',
            label: formatMessage('work.due'),
            value: formatInstant(dueAt, 'dayTime'),
          },
          {
            icon: 'flag',
            label: formatMessage('work.priority'),
            value: <PriorityTag priority={priority} />,
          },
          {
            icon: 'calendar',
            label: formatMessage('work.appointment'),
            value: appointmentHeading?.title,
          },
          {
            icon: 'briefcase',
            label: formatMessage('common.client'),
            value: appointmentHeading?.client,
          },
          {
            icon: 'map-pin',
            label: formatMessage('common.address'),
            value: appointmentHeading?.address,
          },
        ]}
      />
      <LinkedAppointmentActions activity={activity} />
      <TextSection title={formatMessage('work.description')} text={activity.description} />
      {appointmentId !== null && <AppointmentReports appointmentId={appointmentId} />}
    </PhonePage>
  );
}
