import { formatCount } from '@crewdocket/domain/format';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useInvoicing } from '@/hooks/console/useInvoicing';
import type { ReportSelectionState } from '@/hooks/console/useReportSelection';

import { MailButton } from './MailButton';
import { MailingDialog } from './MailingDialog';

interface SelectionBarProps {
  selection: ReportSelectionState;
  /** True while the list still shows the rows of an earlier filter. */
  isLoading: boolean;
  onExport: () => void;
}

function SelectionCount({ ids, matchCount, selectMatches }: ReportSelectionState) {
  return (
    <>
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
    </>
  );
}

function SelectionButtons({ ids, clearSelection }: ReportSelectionState) {
  const { markReports, isPending } = useInvoicing(clearSelection);
  return (
    <>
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
    </>
  );
}

export function SelectionBar({ selection, isLoading, onExport }: SelectionBarProps) {
  const hasSelection = selection.ids.length > 0;
  return (
    <Row wrap>
      <Row wrap style={styles.summary}>
        {hasSelection ? (
          <SelectionCount {...selection} />
        ) : (
          <AppText variant="label" color="muted">
            {isLoading
              ? 'Loading the reports of this filter…'
              : 'Tick reports to mail, export or mark as invoiced.'}
          </AppText>
        )}
      </Row>
      <Row wrap style={styles.buttons}>
        {hasSelection && <SelectionButtons {...selection} />}
        <Button small label="Export" variant="secondary" icon="download" onPress={onExport} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  buttons: { flexShrink: 1 },
});
