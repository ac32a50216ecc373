import { formatCount } from '@crewdocket/domain/format';
import {
  IMPORT_FIELDS,
  importFieldSchema,
  type ImportField,
  type ImportOptions,
  type ImportResult,
} from '@crewdocket/domain/schemas/clientImport';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';

const FIELD_LABELS: Record<ImportField, string> = {
  ignored: 'Do not import',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Address',
  secondAddress: 'Address, second choice',
  thirdAddress: 'Address, third choice',
  coordinates: 'Coordinates',
  lat: 'Latitude',
  lng: 'Longitude',
  accessNotes: 'Access notes',
};
const FIELD_OPTIONS = IMPORT_FIELDS.map((value) => ({ value, label: FIELD_LABELS[value] }));

type Column = ImportResult['columns'][number];

export function getColumnLabel({ header }: Column, index: number): string {
  return header || `Column ${index + 1}`;
}

interface ColumnMappingProps {
  columns: Column[];
  /** The user's choices, which are displayed before `columns` reflects them. */
  options: ImportOptions;
  onChange: (update: ImportOptions) => void;
}

export function ColumnMapping({ columns, options, onChange }: ColumnMappingProps) {
  const fields = columns.map(({ field }, index) => options.fields?.[index] ?? field);
  const emptyCount = columns.filter(({ example }) => example === '').length;

  function renderColumn(column: Column, index: number) {
    return (
      <SelectField
        key={index}
        label={getColumnLabel(column, index)}
        hint={column.example}
        options={FIELD_OPTIONS}
        value={fields[index] ?? 'ignored'}
        containerStyle={styles.field}
        onChange={(value) =>
          onChange({ fields: fields.with(index, importFieldSchema.parse(value)) })
        }
      />
    );
  }

  return (
    <Card title="Columns in your file">
      <Row wrap gap={16} align="flex-start">
        {columns.map((column, index) => column.example !== '' && renderColumn(column, index))}
      </Row>
      {emptyCount > 0 && (
        <AppText variant="label" color="muted">
          Not shown: {formatCount(emptyCount, 'empty column')}.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ field: { width: 224, maxWidth: '100%' } });
