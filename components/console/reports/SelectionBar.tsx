import { formatCount } from '@crewdocket/domain/format';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useInvoicing } from '@/hooks/console/useInvoicing';
import type { ReportSelectionState } from '@/hooks/console/useReportSelection';

import { MailButton } from './MailButton';
import { MailingDialog } from './MailingDialog';

interface SelectionBarProps {
  selection: ReportSelectionState;
  /** True while the list still shows the rows of an earlier filter. */
  isLoading: boolean;
}

/** Keeps its height without a selection, so that ticking a row does not move the table. */
export function SelectionBar({ selection, isLoading }: SelectionBarProps) {
  const { ids, matchCount, selectMatches, clearSelection } = selection;
  const { control } = useAppTheme();
  const { markReports, isPending } = useInvoicing(clearSelection);

  if (ids.length === 0) {
    return (
      <Row style={{ minHeight: control.smallHeight }}>
        <AppText variant="label" color="muted">
          {isLoading
            ? 'Loading the reports of this filter…'
            : 'Tick reports to mail, export or mark as invoiced.'}
        </AppText>
      </Row>
    );
  }
  return (
    <Row wrap justify="space-between">
      <Row wrap>
        <AppText role="status" variant="label" weight="semibold">
          {formatCount(ids.length, 'report')} selected
        </AppText>
        {matchCount !== undefined && (
          <Button
            small
            label={`Select all ${formatCount(matchCount, 'report')}`}
            variant="plain"
            onPress={selectMatches}
          />
        )}
      </Row>
      <Row wrap style={{ flexShrink: 1 }}>
        <MailButton
          label="Mail to clients"
          renderDialog={(onClose) => <MailingDialog reportIds={ids} onClose={onClose} />}
        />
        <Button
          small
          label="Mark as not invoiced"
          variant="secondary"
          disabled={isPending}
          onPress={() => markReports(ids, false)}
        />
        <Button
          small
          label="Mark as invoiced"
          disabled={isPending}
          onPress={() => markReports(ids, true)}
        />
      </Row>
    </Row>
  );
}
