import {
  listFixedAnswers,
  MAX_UNIT_LENGTH,
  NUMBER_BOUNDS,
  type TemplateField,
} from '@crewdocket/domain/schemas/templateField';

import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';

import { AnswersField } from './AnswersField';
import { ConditionField } from './ConditionField';

const BOUND_LABELS = {
  min: 'Lowest allowed',
  normalMin: 'Normal from',
  normalMax: 'Normal up to',
  max: 'Highest allowed',
};

interface FieldSettingsProps {
  control: TemplateControl;
  index: number;
  field: TemplateField;
}

/** The settings that a card shows only once they are opened. */
export function FieldSettings({ control, index, field }: FieldSettingsProps) {
  const styles = useStyles();

  return (
    <Column gap={12} style={styles.settings}>
      {field.kind === 'number' && (
        <Column gap={6}>
          <Row wrap align="flex-start">
            <FormTextField
              control={control}
              name={`fields.${index}.unit`}
              label="Unit"
              maxLength={MAX_UNIT_LENGTH}
              containerStyle={styles.bound}
            />
            {NUMBER_BOUNDS.map((bound) => (
              <FormTextField
                key={bound}
                control={control}
                name={`fields.${index}.${bound}`}
                label={BOUND_LABELS[bound]}
                containerStyle={styles.bound}
              />
            ))}
          </Row>
          <AppText variant="caption" color="muted">
            A number that is not allowed cannot be submitted. One that is not normal flags the
            report.
          </AppText>
        </Column>
      )}
      {(field.kind === 'bool' || field.kind === 'choice') && (
        <AnswersField
          control={control}
          name={`fields.${index}.flaggedAnswers`}
          label="Flag the report when the answer is"
          hint="A flag stays in Reports until a manager clears it, and is printed on the PDF."
          offeredAnswers={listFixedAnswers(field)}
        />
      )}
      <ConditionField control={control} index={index} />
    </Column>
  );
}

/** Stands in for the closed settings, and draws nothing for a field that uses none. */
export function SettingsSummary({ field }: { field: TemplateField }) {
  const { condition, unit, flaggedAnswers } = field;
  const hasLimits = (field.min ?? field.max) !== undefined;
  const canFlag = (flaggedAnswers ?? field.normalMin ?? field.normalMax) !== undefined;

  if (!condition && !unit && !hasLimits && !canFlag) {
    return null;
  }
  return (
    <Row wrap gap={6}>
      {unit && <Chip tone="neutral" label={`In ${unit}`} />}
      {hasLimits && <Chip tone="neutral" label="Has limits" />}
      {canFlag && <Chip tone="warning" icon="flag" label="Can flag" />}
      {condition && <Chip icon="eye" label="Only for some answers" />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  settings: {
    paddingTop: 12,
    paddingBottom: 6,
    paddingRight: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  bound: { flexGrow: 1, flexBasis: 100 },
}));
