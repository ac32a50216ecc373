import {
  IMPORT_FIELDS,
  importFieldSchema,
  type ImportField,
  type ImportOptions,
  type ImportResult,
} from '@crewdocket/domain/schemas/clientImport';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Divider, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';

const FIELD_LABELS: Record<ImportField, string> = {
  ignored: 'Do not import',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Address',
  coordinates: 'Coordinates',
  lat: 'Latitude',
  lng: 'Longitude',
  accessNotes: 'Access notes',
};
const FIELD_OPTIONS = IMPORT_FIELDS.map((value) => ({ value, label: FIELD_LABELS[value] }));

const ENCODING_OPTIONS = [
  { value: 'UTF-8', label: 'Unicode (UTF-8)' },
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'macintosh', label: 'Western European (Mac)' },
];

interface ColumnMappingProps {
  result: ImportResult;
  /** The user's choices, which are displayed before `result` reflects them. */
  options: ImportOptions;
  onChange: (update: ImportOptions) => void;
}

export function ColumnMapping({ result, options, onChange }: ColumnMappingProps) {
  const fields = result.columns.map(({ field }, index) => options.fields?.[index] ?? field);
  const detectedEncoding = { value: result.encoding, label: result.encoding };

  return (
    <Card title="Columns in your file">
      <Row wrap gap={16} align="flex-start">
        {result.columns.map(({ header, example }, index) => (
          <SelectField
            key={index}
            label={header || `Column ${index + 1}`}
            hint={example || 'Empty'}
            options={FIELD_OPTIONS}
            value={fields[index] ?? 'ignored'}
            containerStyle={styles.field}
            onChange={(value) =>
              onChange({ fields: fields.with(index, importFieldSchema.parse(value)) })
            }
          />
        ))}
      </Row>
      <Divider />
      <Row wrap gap={16}>
        <SelectField
          label="Character set"
          hint="Change it if accents look wrong."
          options={uniqBy([...ENCODING_OPTIONS, detectedEncoding], ({ value }) => value)}
          value={options.encoding ?? result.encoding}
          containerStyle={styles.field}
          onChange={(encoding) => onChange({ encoding })}
        />
        <Checkbox
          label="The file has a row of column names"
          value={options.hasHeader ?? result.hasHeader}
          onChange={(hasHeader) => onChange({ hasHeader })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { width: 260, maxWidth: '100%' } });
