import { LIMITS } from '@crewdocket/domain/limits';
import { COLUMN_KINDS } from '@crewdocket/domain/schemas/templateField';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { createStyles } from '@/components/ui/createStyles';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';

import { createBlankField, listKindOptions } from './fieldKinds';
import { OptionsField } from './OptionsField';

const KIND_OPTIONS = listKindOptions(COLUMN_KINDS);

interface ColumnRowProps {
  control: TemplateControl;
  name: `fields.${number}.columns.${number}`;
  position: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

function ColumnRow({ control, name, position, onMoveUp, onRemove }: ColumnRowProps) {
  const styles = useStyles();
  const kind = useWatch({ control, name: `${name}.kind` });
  const { field: required } = useController({ control, name: `${name}.required` });

  return (
    <Column role="group" aria-label={`Column ${position}`} gap={8} style={styles.column}>
      <Row wrap align="flex-start">
        <FormTextField
          hideLabel
          control={control}
          name={`${name}.label`}
          label="Column title"
          placeholder="Column title"
          maxLength={LIMITS.nameLength}
          containerStyle={styles.title}
        />
        <Row wrap>
          <FormSelectField
            hideLabel
            control={control}
            name={`${name}.kind`}
            label="Holds"
            options={KIND_OPTIONS}
            containerStyle={styles.kind}
          />
          <Checkbox label="Required" value={required.value} onChange={required.onChange} />
          <Row gap={0}>
            <IconButton
              icon="arrow-up"
              label={`Move column ${position} up`}
              color="muted"
              disabled={position === 1}
              onPress={onMoveUp}
            />
            <IconButton
              icon="x"
              label={`Remove column ${position}`}
              color="muted"
              onPress={onRemove}
            />
          </Row>
        </Row>
      </Row>
      {kind === 'choice' && <OptionsField control={control} name={`${name}.options`} />}
    </Column>
  );
}

export function ColumnsField({ control, index }: { control: TemplateControl; index: number }) {
  const name = `fields.${index}.columns` as const;
  const { fields: columns, append, move, remove } = useFieldArray({ control, name });
  const error = useFormState({ control, name }).errors.fields?.[index]?.columns;

  return (
    <Field
      label="Columns"
      hint={`Your team adds up to ${LIMITS.tableRowCount} rows on site.`}
      error={error?.message ?? error?.root?.message}
    >
      {columns.map(({ id }, columnIndex) => (
        <ColumnRow
          key={id}
          control={control}
          name={`${name}.${columnIndex}`}
          position={columnIndex + 1}
          onMoveUp={() => move(columnIndex, columnIndex - 1)}
          onRemove={() => remove(columnIndex)}
        />
      ))}
      {columns.length < LIMITS.tableColumnCount && (
        <Row>
          <Button
            small
            label="Add a column"
            icon="plus"
            variant="secondary"
            onPress={() =>
              append(createBlankField('text'), { focusName: `${name}.${columns.length}.label` })
            }
          />
        </Row>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { paddingLeft: 10, borderLeftWidth: 2, borderColor: colors.border },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  kind: { width: 140 },
}));
