import { isBlankRow } from '@crewdocket/domain/rules/answers';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import type { TableRow } from '@crewdocket/domain/schemas/report';
import type { ColumnKind, TableColumn } from '@crewdocket/domain/schemas/templateField';
import { useState, type ComponentType } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';

import type { AnswerInputProps } from './answerInputProps';
import { ChoiceInput, YesNoInput } from './choiceInputs';
import { DateTimeInput } from './DateTimeInput';
import { NumberInput } from './NumberInput';
import { TextAnswerInput } from './TextAnswerInput';

const CELL_INPUTS: Record<ColumnKind, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  number: NumberInput,
  choice: ChoiceInput,
  bool: YesNoInput,
  date: DateTimeInput,
};

const FOOTER_BUTTON_STYLE = { flexGrow: 1 };

interface TableRowSheetProps {
  tableLabel: string;
  rowNumber: number;
  columns: TableColumn[];
  row: TableRow;
  /** Called for every edit, so that closing the sheet or the app loses nothing. */
  onChange: (row: TableRow) => void;
  /** Undefined when the table is full. */
  onAddAnother: (() => void) | undefined;
  onRemove: () => void;
  onClose: () => void;
}

export function TableRowSheet(props: TableRowSheetProps) {
  const { tableLabel, rowNumber, columns, row, onChange, onAddAnother, onRemove, onClose } = props;
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  // Confirmed in place, because iOS cannot dismiss a dialog and the sheet beneath it at once.
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const formatter = useFormatter();
  const { formatMessage, renderMessage } = formatter;
  const { errors } = parseDraftValues(columns, row, getDecimalMark(formatter));
  const isBlank = isBlankRow(row);

  function leaveIfValid(leave: () => void): void {
    const isValid = isBlank || Object.keys(errors).length === 0;
    setAreErrorsShown(!isValid);
    setIsConfirmingRemoval(false);
    if (isValid) {
      leave();
    }
  }

  return (
    <BottomSheet
      overline={tableLabel}
      title={formatMessage('answer.row', { row: rowNumber })}
      onClose={onClose}
      footer={
        <>
          {onAddAnother && (
            <Button
              label={formatMessage('answer.addAnotherRow')}
              icon="plus"
              variant="secondary"
              disabled={isBlank}
              style={FOOTER_BUTTON_STYLE}
              onPress={() => leaveIfValid(onAddAnother)}
            />
          )}
          <Button
            label={formatMessage('common.done')}
            icon="check"
            style={FOOTER_BUTTON_STYLE}
            onPress={() => leaveIfValid(onClose)}
          />
        </>
      }
    >
      {columns.map((column) => {
        const Input = CELL_INPUTS[column.kind];
        const error = areErrorsShown && !isBlank ? errors[column.key] : undefined;
        return (
          <Input
            key={column.key}
            field={column}
            value={row[column.key]}
            error={error && renderMessage(error)}
            // Every kind of column has a scalar value.
            onChange={(value) => onChange({ ...row, [column.key]: value as TableRow[string] })}
          />
        );
      })}
      <Button
        small
        label={
          isConfirmingRemoval
            ? formatMessage('answer.confirmRemoval')
            : formatMessage('answer.removeRow')
        }
        icon="trash-2"
        variant={isConfirmingRemoval ? 'danger' : 'plain'}
        disabled={isBlank}
        onPress={isConfirmingRemoval ? onRemove : () => setIsConfirmingRemoval(true)}
      />
    </BottomSheet>
  );
}
