import type { PlannedSpan } from '@crewdocket/domain/rules/availability';
import type { Conflict } from '@crewdocket/domain/schemas/availability';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useConflicts } from '@/hooks/console/planner/workQueries';
import { useUsers } from '@/hooks/console/users';
import { describeConflict, filterConflicts } from '@/lib/console/planner/conflictText';
import { getPersonName } from '@/lib/console/planner/timeOffText';

export function ConflictBanners({
  conflicts,
  isSeries,
}: {
  conflicts: Conflict[];
  isSeries: boolean;
}) {
  const formatter = useFormatter();
  const { data: users } = useUsers();
  return conflicts.map((conflict) => (
    <Banner key={`${conflict.kind} ${conflict.userId}`}>
      {describeConflict(
        conflict,
        { personName: getPersonName(conflict.userId, users), isSeries },
        formatter,
      )}
    </Banner>
  ));
}

/** Warns of a closed day, and of each assignee who is busy or away. Saving stays allowed. */
export function ClashWarnings({
  appointment,
}: {
  appointment: PlannedSpan & { assigneeIds: string[] };
}) {
  const conflicts = filterConflicts(useConflicts(appointment), appointment.assigneeIds);
  return <ConflictBanners conflicts={conflicts} isSeries={false} />;
}
