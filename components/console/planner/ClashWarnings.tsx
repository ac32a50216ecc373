import { formatCount } from '@crewdocket/domain/format';
import type { Booking } from '@crewdocket/domain/rules/clashes';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useClashes } from '@/hooks/console/planner/workQueries';

function AssigneeClashWarning({ assigneeId, booking }: { assigneeId: string; booking: Booking }) {
  const formatter = useFormatter();
  const [clash, ...otherClashes] = useClashes(assigneeId, booking);
  const assignee = clash?.assignees.find(({ userId }) => userId === assigneeId);
  if (clash === undefined || assignee === undefined) {
    return null;
  }

  const job = clash.client === '' ? clash.title : `${clash.title} at ${clash.client}`;
  const times = formatter.formatTimeSpan(clash.startsAt, clash.endsAt, { showDay: false });
  return (
    <Banner>
      {assignee.displayName} already has {job}, {times}
      {otherClashes.length > 0 && `, and ${formatCount(otherClashes.length, 'other job')}`}.
    </Banner>
  );
}

/** One warning for each assignee whom `booking` books twice. Saving stays allowed. */
export function ClashWarnings({
  assigneeIds,
  booking,
}: {
  assigneeIds: string[];
  booking: Booking;
}) {
  return assigneeIds.map((id) => (
    <AssigneeClashWarning key={id} assigneeId={id} booking={booking} />
  ));
}
