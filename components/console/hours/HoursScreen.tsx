import { ConsolePage } from '@/components/console/ConsolePage';
import { DateRangeFilter } from '@/components/console/filters/DateRangeFilter';
import { PersonFilter } from '@/components/console/filters/PersonFilter';
import { ProjectFilter } from '@/components/console/filters/ProjectFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useExportHours } from '@/hooks/console/hours';
import { useHoursParams } from '@/hooks/console/useHoursParams';
import { formatDateRange } from '@/lib/console/dateRange';

import { CorrectionPanel } from './CorrectionPanel';
import { HoursContent } from './HoursContent';

export function HoursScreen() {
  const formatter = useFormatter();
  const guardLeave = useLeaveGuard();
  const { dateRange, filter, openEntryId, pushParams } = useHoursParams();
  const exportHours = useExportHours(filter, `hours_${dateRange.from}_${dateRange.to}.csv`);
  const closePanel = () => pushParams({ entry: undefined });

  return (
    <ConsolePage
      title="Hours"
      panel={
        openEntryId && (
          <CorrectionPanel key={openEntryId} entryId={openEntryId} onClose={closePanel} />
        )
      }
    >
      <Row wrap>
        <DateRangeFilter required value={dateRange} onChange={pushParams} />
        <PersonFilter value={filter.userId} onChange={(userId) => pushParams({ userId })} />
        <ProjectFilter
          value={filter.projectId}
          onChange={(projectId) => pushParams({ projectId })}
        />
        <Button
          label="Export CSV"
          icon="download"
          variant="secondary"
          loading={exportHours.isPending}
          onPress={() => exportHours.mutate()}
        />
      </Row>
      <HoursContent
        filter={filter}
        periodLabel={formatDateRange(dateRange, formatter)}
        selectedId={openEntryId}
        onOpen={({ id }) => guardLeave(() => pushParams({ entry: id }))}
      />
    </ConsolePage>
  );
}
