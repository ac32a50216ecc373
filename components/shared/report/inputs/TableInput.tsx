import { LIMITS } from '@crewdocket/domain/limits';
import { isAnswered, isBlankRow, readRows } from '@crewdocket/domain/rules/answers';
import { formatValue, labelCell } from '@crewdocket/domain/rules/answerText';
import type { TableRow } from '@crewdocket/domain/schemas/report';
import type { TableColumn } from '@crewdocket/domain/schemas/templateField';
import { memo, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Field, useInputStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';

import { getFieldProps, type AnswerInputProps } from './answerInputProps';
import { TableRowSheet } from './TableRowSheet';

interface RowButtonProps {
  columns: TableColumn[];
  row: TableRow;
  index: number;
  onOpen: (index: number) => void;
}

const RowButton = memo(function RowButton({ columns, row, index, onOpen }: RowButtonProps) {
  const formatter = useFormatter();
  const [title, ...details] = columns
    .filter(({ key }) => isAnswered(row[key]))
    .map((column) => {
      // A draft's number is still the text that was typed.
      const text = formatValue(column, row[column.key], formatter) || String(row[column.key]);
      return labelCell(columns, column, text, formatter);
    });

  return (
    <Touchable style={useStyles().row} onPress={() => onOpen(index)}>
      <Column fill>
        <AppText numberOfLines={2}>{title}</AppText>
        {details.length > 0 && (
          <AppText variant="label" color="muted" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
});

export function TableInput(props: AnswerInputProps) {
  const { field, value, error, onChange } = props;
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  // The index after the last row stands for a new one, which its first edit adds.
  const [openIndex, setOpenIndex] = useState<number>();
  const rows = readRows(value);
  const columns = field.columns ?? [];
  const hasRoom = rows.length < LIMITS.tableRowCount;

  function openNewRow(): void {
    Keyboard.dismiss();
    setOpenIndex(rows.length);
  }

  function closeSheet(keptRows: TableRow[]): void {
    setOpenIndex(undefined);
    if (keptRows.length < rows.length) {
      onChange(keptRows);
    }
  }

  return (
    <Field
      {...getFieldProps(props)}
      hint={hasRoom ? undefined : formatMessage('answer.tableFull', { max: LIMITS.tableRowCount })}
    >
      <Card
        flush
        role="group"
        aria-label={field.label}
        style={error !== undefined && inputStyles.invalid}
      >
        {rows.map((row, index) => (
          <RowButton key={index} columns={columns} row={row} index={index} onOpen={setOpenIndex} />
        ))}
        <Touchable disabled={!hasRoom} style={[styles.row, styles.addRow]} onPress={openNewRow}>
          <Icon name="plus" color="link" />
          <AppText weight="semibold" color="link">
            {formatMessage('answer.addRow')}
          </AppText>
        </Touchable>
      </Card>
      {openIndex !== undefined && (
        <TableRowSheet
          tableLabel={field.label}
          rowNumber={openIndex + 1}
          columns={columns}
          row={rows[openIndex] ?? {}}
          onChange={(row) =>
            onChange([...rows.slice(0, openIndex), row, ...rows.slice(openIndex + 1)])
          }
          onAddAnother={hasRoom ? openNewRow : undefined}
          onRemove={() => closeSheet(rows.filter((_row, index) => index !== openIndex))}
          onClose={() => closeSheet(rows.filter((row) => !isBlankRow(row)))}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, control }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: control.height,
    marginHorizontal: 16,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  addRow: { borderBottomWidth: 0 },
}));
