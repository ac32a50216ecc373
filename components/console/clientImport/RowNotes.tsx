import type { ImportResult, RowNote } from '@crewdocket/domain/schemas/clientImport';
import { StyleSheet } from 'react-native';

import { ExpandableList } from '@/components/console/ExpandableList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';

const INITIAL_ROW_COUNT = 5;

const SECTIONS = [
  {
    listName: 'refusedRows',
    title: 'Refused rows',
    color: 'danger',
    advice: 'If these are clients, correct your file and import it again. Nobody is added twice.',
  },
  {
    listName: 'remarks',
    title: 'Remarks',
    color: 'warning',
    advice: 'A remark does not stop its row from being imported.',
  },
  {
    listName: 'duplicates',
    title: 'Skipped duplicates',
    color: 'muted',
    advice: 'These rows add no client.',
  },
] as const;

/** The rows of an import that were refused, remarked on or skipped. */
export function RowNotes({ result }: { result: ImportResult }) {
  function renderSection({ listName, title, color, advice }: (typeof SECTIONS)[number]) {
    const renderNote = ({ rowNumber, name, reason }: RowNote, index: number) => (
      <Column key={index} style={styles.row}>
        <AppText weight="semibold">
          {[`Row ${rowNumber}`, name].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="label" color={color}>
          {reason}
        </AppText>
      </Column>
    );
    return (
      <Card key={listName} title={title}>
        <AppText color="muted">{advice}</AppText>
        <ExpandableList
          items={result[listName]}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={renderNote}
        />
      </Card>
    );
  }

  return SECTIONS.filter(({ listName }) => result[listName].length > 0).map(renderSection);
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
