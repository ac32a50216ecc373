import { PendingPanel } from '@/components/console/PendingPanel';
import { useFormatter } from '@/contexts/FormatterContext';
import { useLeaverCover, useTimeOff, useTimeOffCover } from '@/hooks/console/planner/timeOff';
import { useUsers } from '@/hooks/console/users';
import { describeAbsence, formatTimeOffPeriod } from '@/lib/console/planner/timeOffText';

import { CoverPanel } from './CoverPanel';

/** Covers a person's time off, or clears the days of a closure. */
export function TimeOffCoverPanel({
  timeOffId,
  onClose,
}: {
  timeOffId: string;
  onClose: () => void;
}) {
  const formatter = useFormatter();
  const users = useUsers();
  const timeOff = useTimeOff(timeOffId);
  const cover = useTimeOffCover(timeOffId);
  if (timeOff.data === undefined || users.data === undefined) {
    return <PendingPanel title="Cover" query={timeOff.data ? users : timeOff} onClose={onClose} />;
  }
  return (
    <CoverPanel
      title={describeAbsence(timeOff.data, users.data)}
      subtitle={formatTimeOffPeriod(timeOff.data, formatter)}
      absentId={timeOff.data.userId}
      query={cover}
      onClose={onClose}
    />
  );
}

/** Hands over all unfinished work of a person, also of one whose account is deleted. */
export function LeaverCoverPanel({ userId, onClose }: { userId: string; onClose: () => void }) {
  const leaver = useUsers().data?.find(({ id }) => id === userId);
  return (
    <CoverPanel
      title={leaver ? `Hand over the work of ${leaver.displayName}` : 'Hand over work'}
      subtitle="A series is handed over with all its visits to come"
      absentId={userId}
      query={useLeaverCover(userId)}
      onClose={onClose}
    />
  );
}
