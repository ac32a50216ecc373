import type { ImportOptions, ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';

const ENCODING_OPTIONS = [
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
  { value: 'utf-16', label: 'Unicode (UTF-16)' },
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'macintosh', label: 'Western European (Mac)' },
];

interface FileFormatCardProps {
  /** The last successful preview. */
  result: ImportResult;
  options: ImportOptions;
  onChange: (update: ImportOptions) => void;
}

export function FileFormatCard({ result, options, onChange }: FileFormatCardProps) {
  const [detectedEncoding] = useState(result.encoding.toLowerCase());
  const detectedOption = { value: detectedEncoding, label: detectedEncoding.toUpperCase() };

  return (
    <Card title="File format">
      <Row wrap gap={16}>
        {result.sheet === null ? (
          <SelectField
            label="Character set"
            hint="Change it if accents look wrong."
            options={uniqBy([...ENCODING_OPTIONS, detectedOption], ({ value }) => value)}
            value={options.encoding?.toLowerCase() ?? detectedEncoding}
            containerStyle={styles.field}
            onChange={(encoding) => onChange({ encoding })}
          />
        ) : (
          <SelectField
            label="Sheet"
            hint="One sheet is imported at a time."
            options={result.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
            value={options.sheet ?? result.sheet}
            containerStyle={styles.field}
            onChange={(sheet) => onChange({ sheet, fields: undefined, hasHeader: undefined })}
          />
        )}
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
