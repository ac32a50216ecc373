import type { Formatter } from '@crewdocket/domain/format';

import { PersonCell } from '@/components/console/tableCells';
import { SectionTitle } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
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

export function AssigneeList({ assignees }: { assignees: Assignee[] }) {
  const formatter = useFormatter();
  return (
    <Column gap={10}>
      <SectionTitle>Assignees</SectionTitle>
      <Column role="list" aria-label="Assignees" gap={10}>
        {assignees.map((assignee) => (
          <Row key={assignee.userId} role="listitem">
            <Column fill>
              <PersonCell
                name={assignee.displayName}
                subtitle={describeStart(assignee, formatter)}
              />
            </Column>
            {assignee.seen ? (
              <Chip icon="eye" tone="success" label="Seen" />
            ) : (
              <Chip icon="eye-off" tone="warning" label="Not seen" />
            )}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
