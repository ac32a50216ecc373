import type { Formatter } from '@crewdocket/domain/format';

import { PersonCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useUnseenRemovals } from '@/hooks/console/planner/workQueries';
import { useUsers } from '@/hooks/console/users';
import type { WorkItem } from '@/lib/console/planner/workItem';

type Assignee = WorkItem['assignees'][number];

/** Undefined for the assignee of an activity, which has no Start. */
function describeStart(assignee: Assignee, formatter: Formatter): string | undefined {
  if (!('startedAt' in assignee)) {
    return undefined;
  }
  if (assignee.startedAt === null) {
    return 'Not started';
  }
  const start = `Started ${formatter.formatInstant(assignee.startedAt, 'dayMonthTime')}`;
  return assignee.clockStartedAt === null ? start : `${start} · working now`;
}

interface PersonRowProps {
  name: string;
  subtitle: string | undefined;
  phone: string | undefined;
  seen: boolean;
}

function PersonRow({ name, subtitle, phone, seen }: PersonRowProps) {
  return (
    <Row role="listitem">
      <Column fill>
        <PersonCell name={name} subtitle={subtitle} />
      </Column>
      {!seen && Boolean(phone) && (
        <AppText selectable variant="label" weight="semibold" style={{ maxWidth: '36%' }}>
          {phone}
        </AppText>
      )}
      {seen ? (
        <Chip icon="eye" tone="success" label="Seen" />
      ) : (
        <Chip icon="eye-off" tone="warning" label="Not seen" />
      )}
    </Row>
  );
}

/** The assignees, and whoever was taken off `item` and may still turn up for it. */
export function AssigneeList({ item }: { item: WorkItem }) {
  const formatter = useFormatter();
  const { data: users = [] } = useUsers();
  const removedIds = useUnseenRemovals(item.id).data?.userIds ?? [];
  const removedUsers = users.filter(
    ({ id, deactivatedAt }) =>
      removedIds.includes(id) && deactivatedAt === null && !item.assigneeIds.includes(id),
  );

  return (
    <Column gap={10}>
      <SectionTitle>Assignees</SectionTitle>
      <Column role="list" aria-label="Assignees" gap={10}>
        {item.assignees.map((assignee) => (
          <PersonRow
            key={assignee.userId}
            name={assignee.displayName}
            subtitle={describeStart(assignee, formatter)}
            phone={users.find(({ id }) => id === assignee.userId)?.phone}
            seen={assignee.seen}
          />
        ))}
        {removedUsers.map(({ id, displayName, phone }) => (
          <PersonRow key={id} name={displayName} subtitle="Taken off" phone={phone} seen={false} />
        ))}
      </Column>
    </Column>
  );
}
