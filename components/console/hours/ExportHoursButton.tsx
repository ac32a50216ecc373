import { formatCount } from '@crewdocket/domain/format';
import { CHECK_TITLES } from '@crewdocket/domain/rules/hours/checks';
import type { HoursCheckList } from '@crewdocket/domain/schemas/hoursCheck';
import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';
import { compact } from 'es-toolkit/array/compact';
import { countBy } from 'es-toolkit/array/countBy';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useExportHours, useHoursChecks } from '@/hooks/console/hours';
import type { HoursParams } from '@/hooks/console/useHoursParams';
import { formatDateRange } from '@/lib/console/dateRange';

const FORMATS = [
  { format: 'csv', label: 'Download CSV', variant: 'secondary' },
  { format: 'xlsx', label: 'Download XLSX', variant: 'primary' },
] as const;

function OpenChecks({ items, hasMore }: HoursCheckList) {
  if (items.length === 0) {
    return <Banner tone="success">Nothing is left to check.</Banner>;
  }

  const countsByTitle = countBy(items, ({ reason }) => CHECK_TITLES[reason]);
  const countText = formatCount(items.length, 'thing is', 'things are');
  return (
    <Column gap={8}>
      <Banner title={`${hasMore ? 'Over ' : ''}${countText} still to check.`}>
        The totals may change.
      </Banner>
      {Object.entries(countsByTitle).map(([title, count]) => (
        <Row key={title} justify="space-between">
          <AppText>{title}</AppText>
          <AppText weight="semibold">{count}</AppText>
        </Row>
      ))}
    </Column>
  );
}

function ExportChecks({ filter }: { filter: HoursFilter }) {
  const checks = useHoursChecks({ ...filter, includeRunning: true });
  return <QueryView query={checks}>{(list) => <OpenChecks {...list} />}</QueryView>;
}

/** A click on a day of the timesheet sets the person, which is easy to miss before a payroll run. */
function FilterNotice({ filter: { userId, projectId } }: { filter: HoursFilter }) {
  const names = compact([userId && 'person', projectId && 'project']);
  return names.length === 0 ? null : (
    <Banner tone="info">The file holds only the hours of the chosen {names.join(' and ')}.</Banner>
  );
}

export function ExportHoursButton({ params: { filter, dateRange } }: { params: HoursParams }) {
  const formatter = useFormatter();
  const exportHours = useExportHours(filter, `hours_${dateRange.from}_${dateRange.to}`);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  const buttons = FORMATS.map(({ format, ...buttonProps }) => (
    <Button
      key={format}
      {...buttonProps}
      loading={exportHours.isPending && exportHours.variables === format}
      disabled={exportHours.isPending}
      onPress={() => exportHours.mutate(format, { onSuccess: closeDialog })}
    />
  ));

  return (
    <>
      <Button label="Export" icon="download" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title="Export hours"
          overline={formatDateRange(dateRange, formatter)}
          footer={buttons}
          onClose={closeDialog}
        >
          <AppText color="muted">
            The Excel workbook has the totals by person, the timesheet, every entry and what is
            still to check. The CSV has the entries.
          </AppText>
          <FilterNotice filter={filter} />
          <ExportChecks filter={filter} />
        </Dialog>
      )}
    </>
  );
}
