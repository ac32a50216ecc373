import { LIMITS } from '@crewdocket/domain/limits';
import {
  FIELD_KINDS,
  hasOptions,
  MAX_INSTRUCTIONS_LENGTH,
  NUMBER_BOUNDS,
} from '@crewdocket/domain/schemas/templateField';
import { memo, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/shared/form/FormTextField';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';
import { normalizeField, type EditableField } from '@/lib/console/templateForm';

import { ColumnsField } from './ColumnsField';
import { getFieldName, listKindOptions } from './fieldKinds';
import { FieldSettings, SettingsSummary } from './FieldSettings';
import { OptionsField } from './OptionsField';
import { SortableCard } from './SortableList';

const KIND_OPTIONS = listKindOptions(FIELD_KINDS);
const FOLDED_SETTINGS = [...NUMBER_BOUNDS, 'unit', 'flaggedAnswers', 'condition'] as const;

interface FieldCardProps {
  id: string;
  control: TemplateControl;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number, field: EditableField) => void;
}

export const FieldCard = memo(function FieldCard(props: FieldCardProps) {
  const { id, control, index, isLast, onMove, onRemove } = props;
  const field = useWatch({ control, name: `fields.${index}` });
  const { field: kind } = useController({ control, name: `fields.${index}.kind` });
  const { field: required } = useController({ control, name: `fields.${index}.required` });
  const errors = useFormState({ control, name: `fields.${index}` }).errors.fields?.[index];
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const name = getFieldName(field.label);
  const isSection = kind.value === 'section';

  if (!areSettingsOpen && FOLDED_SETTINGS.some((setting) => errors?.[setting])) {
    setAreSettingsOpen(true);
  }

  return (
    <SortableCard id={id} name={name} isHeading={isSection}>
      <Column fill gap={8}>
        <Row wrap align="flex-start">
          <FormTextField
            hideLabel
            control={control}
            name={`fields.${index}.label`}
            label="Label"
            placeholder="Label"
            maxLength={LIMITS.nameLength}
            containerStyle={styles.label}
          />
          <Row wrap style={styles.settings}>
            <SelectField
              hideLabel
              label="Kind"
              options={KIND_OPTIONS}
              value={kind.value}
              containerStyle={styles.kind}
              onChange={kind.onChange}
            />
            {!isSection && (
              <Checkbox label="Required" value={required.value} onChange={required.onChange} />
            )}
            <Row gap={0} style={styles.actions}>
              <IconButton
                icon="settings"
                label={`Settings of ${name}`}
                aria-expanded={areSettingsOpen}
                color={areSettingsOpen ? 'link' : 'muted'}
                onPress={() => setAreSettingsOpen(!areSettingsOpen)}
              />
              <IconButton
                icon="arrow-up"
                label={`Move ${name} up`}
                color="muted"
                disabled={index === 0}
                onPress={() => onMove(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${name} down`}
                color="muted"
                disabled={isLast}
                onPress={() => onMove(index, index + 1)}
              />
              <IconButton
                icon="trash-2"
                label={`Remove ${name}`}
                color="muted"
                onPress={() => onRemove(index, field)}
              />
            </Row>
          </Row>
        </Row>
        {hasOptions(kind.value) && (
          <OptionsField control={control} name={`fields.${index}.options`} />
        )}
        {/* The key remounts the nested field array, whose name must not change. */}
        {kind.value === 'table' && <ColumnsField key={index} control={control} index={index} />}
        {isSection && (
          <FormTextField
            hideLabel
            control={control}
            name={`fields.${index}.instructions`}
            label="Instructions"
            placeholder="Instructions for your team (optional)"
            maxLength={MAX_INSTRUCTIONS_LENGTH}
          />
        )}
        {areSettingsOpen ? (
          <FieldSettings control={control} index={index} field={normalizeField(field)} />
        ) : (
          <SettingsSummary field={normalizeField(field)} />
        )}
      </Column>
    </SortableCard>
  );
});

const styles = StyleSheet.create({
  label: { flexGrow: 100, flexShrink: 1, flexBasis: 200 },
  settings: { flexGrow: 1 },
  kind: { width: 140 },
  actions: { marginLeft: 'auto' },
});
