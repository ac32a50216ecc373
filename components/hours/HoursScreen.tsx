import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { DateRangeFilter } from '@/components/console/DateRangeFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { PersonFilter } from '@/components/console/PersonFilter';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useExportHours } from '@/hooks/console/hours';
import { useProjects } from '@/hooks/console/projects';
import { useUrlParams } from '@/hooks/console/useUrlParams';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDateRange, getPresetRange, parseDateRange } from '@/lib/console/dateRange';

import { CorrectionPanel } from './CorrectionPanel';
import { HoursContent } from './HoursContent';

type HoursParam = 'from' | 'to' | 'userId' | 'projectId' | 'entry';

export function HoursScreen() {
  const formatter = useFormatter();
  const guardLeave = useLeaveGuard();
  const { timeZone } = useAccount().company;
  const today = toCalendarDate(useCurrentTime(), timeZone);
  const { data: projects = [] } = useProjects();
  const { params, pushParams } = useUrlParams<HoursParam>();
  const { userId, projectId, entry: entryId } = params;

  const { from, to } = parseDateRange(params);
  const dates = from && to ? { from, to } : getPresetRange('thisMonth', today);
  const filter = {
    from: getDayRange(dates.from, timeZone).from,
    to: getDayRange(dates.to, timeZone).to,
    userId,
    projectId,
  };
  const exportHours = useExportHours(filter, `hours-${dates.from}-to-${dates.to}.csv`);
  const closePanel = () => pushParams({ entry: undefined });

  return (
    <ConsolePage
      title="Hours"
      panel={entryId && <CorrectionPanel key={entryId} entryId={entryId} onClose={closePanel} />}
    >
      <Row wrap>
        <DateRangeFilter
          required
          value={dates}
          containerStyle={styles.filter}
          onChange={pushParams}
        />
        <PersonFilter
          value={userId}
          containerStyle={styles.filter}
          onChange={(value) => pushParams({ userId: value })}
        />
        <SelectField
          hideLabel
          label="Project"
          emptyLabel="All projects"
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
          value={projectId ?? ''}
          containerStyle={styles.filter}
          onChange={(value) => pushParams({ projectId: value })}
        />
        <Button
          label="Export CSV"
          icon="download"
          loading={exportHours.isPending}
          onPress={() => exportHours.mutate()}
        />
      </Row>
      <HoursContent
        filter={filter}
        periodLabel={formatDateRange(dates, formatter)}
        selectedId={entryId}
        onOpen={({ id }) => guardLeave(() => pushParams({ entry: id }))}
      />
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexBasis: 160 },
});
