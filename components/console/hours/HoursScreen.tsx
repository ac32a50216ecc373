import { uniqBy } from 'es-toolkit/array/uniqBy';
import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { DateRangeFilter } from '@/components/console/filters/DateRangeFilter';
import { ProjectFilter } from '@/components/console/filters/ProjectFilter';
import { SelectFilter } from '@/components/console/filters/SelectFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { ButtonGroup, ScrollingGroup } from '@/components/console/toolbarParts';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTimesheet } from '@/hooks/console/hours';
import { useHoursParams, type HoursParams } from '@/hooks/console/useHoursParams';
import { useUsers } from '@/hooks/console/users';

import { EntryForm, EntryPanel } from './EntryPanel';
import { ExportHoursButton } from './ExportHoursButton';
import { HoursContent } from './HoursContent';

const VIEW_OPTIONS = [
  { value: 'timesheet', label: 'Timesheet' },
  { value: 'entries', label: 'Entries' },
  { value: 'totals', label: 'Totals' },
] as const;

/** The company's people, and those with hours in the period who have deleted their account. */
function usePersonOptions({ filter }: HoursParams) {
  const users = useUsers().data?.map(({ id, displayName }) => ({ id, name: displayName }));
  const people = useTimesheet(filter).data?.people ?? [];
  const everyone = users && uniqBy([...users, ...people], ({ id }) => id);
  return everyone?.map(({ id, name }) => ({ value: id, label: name }));
}

export function HoursScreen() {
  const guardLeave = useLeaveGuard();
  const params = useHoursParams();
  const personOptions = usePersonOptions(params);
  const { dateRange, filter, view, openEntryId, newEntry, pushParams, closePanel } = params;

  const panel = openEntryId ? (
    <EntryPanel key={openEntryId} entryId={openEntryId} onClose={closePanel} />
  ) : (
    newEntry && (
      <EntryForm
        key={JSON.stringify(newEntry)}
        source={newEntry}
        personOptions={personOptions}
        onClose={closePanel}
      />
    )
  );

  return (
    <ConsolePage title="Hours" panel={panel}>
      <Row wrap>
        <ScrollingGroup>
          <DateRangeFilter required value={dateRange} onChange={pushParams} />
          <SelectFilter
            label="Person"
            emptyLabel="Everyone"
            options={personOptions}
            value={filter.userId}
            onChange={(userId) => pushParams({ userId })}
          />
          <ProjectFilter
            value={filter.projectId}
            onChange={(projectId) => pushParams({ projectId })}
          />
        </ScrollingGroup>
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          style={styles.views}
          onChange={(value) => pushParams({ view: value })}
        />
        <ButtonGroup>
          <ExportHoursButton params={params} />
          <Button label="Add time" icon="plus" onPress={() => guardLeave(params.openNewEntry)} />
        </ButtonGroup>
      </Row>
      <HoursContent params={params} />
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ views: { flexGrow: 1 } });
