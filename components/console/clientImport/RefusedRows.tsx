import type { RefusedRow } from '@crewdocket/domain/schemas/clientImport';
import { StyleSheet } from 'react-native';

import { ExpandableList } from '@/components/console/ExpandableList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';

const INITIAL_ROW_COUNT = 20;

function renderRow({ rowNumber, name, reason }: RefusedRow) {
  return (
    <Column key={rowNumber} style={styles.row}>
      <AppText weight="semibold">{[`Row ${rowNumber}`, name].filter(Boolean).join(' · ')}</AppText>
      <AppText variant="label" color="danger">
        {reason}
      </AppText>
    </Column>
  );
}

export function RefusedRows({ rows }: { rows: RefusedRow[] }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title="Refused rows">
      <AppText color="muted">
        Correct these in your file and import it again. Nobody is added twice.
      </AppText>
      <ExpandableList items={rows} initialCount={INITIAL_ROW_COUNT} renderItem={renderRow} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
