import { formatRow, formatValue } from '@crewdocket/domain/rules/answerText';
import type { TableRow } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

/** More columns than this do not fit a phone or a side panel, so each row becomes a line. */
const MAX_GRID_COLUMN_COUNT = 3;

function getCellProps({ kind }: TemplateField) {
  return {
    align: kind === 'number' ? 'right' : 'auto',
    style: { flex: kind === 'text' ? 2 : 1 },
  } as const;
}

export function AnswerTable({ field, rows }: { field: TemplateField; rows: TableRow[] }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { columns = [] } = field;

  if (columns.length > MAX_GRID_COLUMN_COUNT) {
    return rows.map((row, index) => (
      <AppText key={index} selectable style={styles.row}>
        {formatRow(field, row, formatter)}
      </AppText>
    ));
  }
  return (
    <Column role="table" aria-label={field.label}>
      <Row role="row" style={styles.header}>
        {columns.map((column) => (
          <AppText
            key={column.key}
            role="columnheader"
            variant="caption"
            weight="semibold"
            color="muted"
            {...getCellProps(column)}
          >
            {column.label}
          </AppText>
        ))}
      </Row>
      {rows.map((row, index) => (
        <Row key={index} role="row" align="flex-start" style={styles.row}>
          {columns.map((column) => (
            <AppText key={column.key} selectable role="cell" {...getCellProps(column)}>
              {formatValue(column, row[column.key], formatter)}
            </AppText>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: 4 },
  row: { paddingVertical: 6, borderTopWidth: 1, borderColor: colors.border },
}));
