import { formatCount } from '@crewdocket/domain/format';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import type { User } from '@crewdocket/domain/schemas/user';
import { useState } from 'react';

import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter } from '@/contexts/FormatterContext';
import { useFutureWork, useReassignWork } from '@/hooks/console/futureWork';
import { getItemType, type WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast, showToast } from '@/lib/toasts';

const TYPE_LABELS = { appointment: 'Appointment', activity: 'Activity' };

/** The work that a deactivated person leaves behind. */
export function FutureWorkSection({ leaverId, users }: { leaverId: string; users: User[] }) {
  const { formatInstant } = useFormatter();
  const futureWork = useFutureWork(leaverId);
  const reassignWork = useReassignWork(leaverId);
  const [successorId, setSuccessorId] = useState('');
  const successorOptions = users
    .filter(({ deactivatedAt }) => deactivatedAt === null)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  function reassignItems(items: WorkItem[]): void {
    reassignWork
      .mutateAsync({ items, successorId })
      .then(() => showToast(`${formatCount(items.length, 'item')} reassigned`), showErrorToast);
  }

  function renderItem(item: WorkItem) {
    const time = formatInstant(getScheduledAt(item), 'dateTime');
    return (
      <Row key={item.id} justify="space-between">
        <TitleCell title={item.title} subtitle={`${time} · ${TYPE_LABELS[getItemType(item)]}`} />
        <Button
          small
          label="Reassign"
          aria-label={`Reassign ${item.title}`}
          variant="secondary"
          disabled={successorId === '' || reassignWork.isPending}
          onPress={() => reassignItems([item])}
        />
      </Row>
    );
  }

  function renderItems(items: WorkItem[]) {
    if (items.length === 0) {
      return <AppText color="muted">Nothing is left to reassign.</AppText>;
    }
    return (
      <>
        <Row align="flex-end">
          <Column fill>
            <SelectField
              label="Hand over to"
              emptyLabel="Choose a person"
              options={successorOptions}
              value={successorId}
              onChange={setSuccessorId}
            />
          </Column>
          <Button
            label="Reassign all"
            disabled={successorId === ''}
            loading={reassignWork.isPending}
            onPress={() => reassignItems(items)}
          />
        </Row>
        {items.map(renderItem)}
      </>
    );
  }

  return (
    <Column gap={10}>
      <SectionTitle>Future work</SectionTitle>
      <QueryView query={futureWork}>{renderItems}</QueryView>
    </Column>
  );
}
