import { LIMITS } from '@crewdocket/domain/limits';
import { FIELD_KINDS, type TemplateField } from '@crewdocket/domain/schemas/template';
import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/shared/form/FormTextField';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';

import { FIELD_KIND_DISPLAY, getFieldName } from './fieldKinds';
import { OptionsField } from './OptionsField';
import { SortableCard } from './SortableList';

const KIND_OPTIONS = FIELD_KINDS.map((kind) => ({
  value: kind,
  label: FIELD_KIND_DISPLAY[kind].label,
}));

interface FieldCardProps {
  id: string;
  control: TemplateControl;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number, field: TemplateField) => void;
}

export const FieldCard = memo(function FieldCard(props: FieldCardProps) {
  const { id, control, index, isLast, onMove, onRemove } = props;
  const field = useWatch({ control, name: `fields.${index}` });
  const { field: kind } = useController({ control, name: `fields.${index}.kind` });
  const { field: required } = useController({ control, name: `fields.${index}.required` });
  const name = getFieldName(field.label);

  return (
    <SortableCard id={id} name={name}>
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
            <Checkbox label="Required" value={required.value} onChange={required.onChange} />
            <Row gap={0} style={styles.actions}>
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
        {kind.value === 'choice' && <OptionsField control={control} index={index} />}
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
