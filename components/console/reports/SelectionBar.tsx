import { formatCount } from '@crewdocket/domain/format';
import type { ReportFilter } from '@crewdocket/domain/schemas/report';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useReportCount } from '@/hooks/console/reports';
import { useInvoicing } from '@/hooks/console/useInvoicing';
import type { ReportSelectionState } from '@/hooks/console/useReportSelection';

interface SelectionBarProps {
  filter: ReportFilter;
  selection: ReportSelectionState;
}

/** Counting reads every match, so it starts only once all listed reports are selected. */
function SelectMatchesButton({ filter, selection }: SelectionBarProps) {
  const { data: matches, isFetchedAfterMount } = useReportCount({ ...filter, voided: false });
  if (!isFetchedAfterMount || matches === undefined || matches.count <= selection.count) {
    return null;
  }
  return (
    <Button
      small
      label={`Select all ${formatCount(matches.count, 'report')}`}
      variant="plain"
      onPress={() => selection.selectMatches(matches)}
    />
  );
}

/** Keeps its height without a selection, so that ticking a row does not move the table. */
export function SelectionBar({ filter, selection }: SelectionBarProps) {
  const { control } = useAppTheme();
  const { markReports, isPending } = useInvoicing(selection.clear);

  if (selection.count === 0) {
    return (
      <Row style={{ minHeight: control.smallHeight }}>
        <AppText variant="label" color="muted">
          Tick reports to mark them as invoiced.
        </AppText>
      </Row>
    );
  }
  return (
    <Row wrap justify="space-between">
      <Row wrap>
        <AppText role="status" variant="label" weight="semibold">
          {formatCount(selection.count, 'report')} selected
        </AppText>
        {selection.isListSelected && <SelectMatchesButton filter={filter} selection={selection} />}
      </Row>
      <Row wrap>
        <Button
          small
          label="Mark as not invoiced"
          variant="secondary"
          disabled={isPending}
          onPress={() => markReports(selection.value, false)}
        />
        <Button
          small
          label="Mark as invoiced"
          disabled={isPending}
          onPress={() => markReports(selection.value, true)}
        />
      </Row>
    </Row>
  );
}
