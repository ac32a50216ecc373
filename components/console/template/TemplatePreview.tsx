import type { ReportValue, ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { uniq } from 'es-toolkit/array/uniq';
import { memo, useCallback, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { AnswerForm } from '@/components/console/AnswerForm';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { GradientFill } from '@/components/ui/GradientFill';
import { BRAND, GRADIENTS, RADII } from '@/constants/theme';
import { DensityContext } from '@/contexts/AppearanceContext';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';
import { normalizeField, type EditableField } from '@/lib/console/templateForm';

import { getFieldName } from './fieldKinds';

/** Laying out the preview of a long template takes much of a frame, so it waits for a pause. */
const PREVIEW_DELAY_MS = 200;

/** The phone's inputs, with answers that are kept only while they are mounted. */
export const TemplatePreview = memo(function TemplatePreview({
  fields,
}: {
  fields: TemplateField[];
}) {
  const [values, setValues] = useState<ReportValues>({});
  const setAnswer = useCallback(
    (key: string, value: ReportValue) => setValues((previous) => ({ ...previous, [key]: value })),
    [],
  );
  return (
    <DensityContext value="comfortable">
      <AnswerForm fields={fields} values={values} onChange={setAnswer} />
    </DensityContext>
  );
});

/** Makes a field or column that is still being edited drawable. */
function completeField<Field extends TemplateField>(field: Field): Field {
  return {
    ...field,
    label: getFieldName(field.label),
    options: uniq(field.options),
    ...(field.columns && { columns: field.columns.map(completeField) }),
  };
}

function buildPreviewFields(fields: EditableField[]): TemplateField[] {
  return fields.map(normalizeField).map(completeField);
}

/** The only part of the preview that a keystroke in the editor renders. */
function EditedFields({ control }: { control: TemplateControl }) {
  const editedFields = useWatch({ control, name: 'fields' });
  const [fields, setFields] = useState(() => buildPreviewFields(editedFields));
  useEffect(() => {
    const timer = setTimeout(() => setFields(buildPreviewFields(editedFields)), PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editedFields]);
  return <TemplatePreview fields={fields} />;
}

interface LivePreviewProps {
  control: TemplateControl;
  style?: StyleProp<ViewStyle>;
}

export function LivePreview({ control, style }: LivePreviewProps) {
  const styles = useStyles();

  return (
    <Card flush role="region" aria-label="Phone preview" style={[styles.frame, style]}>
      <View style={styles.header}>
        <GradientFill colors={GRADIENTS.header} direction="horizontal" />
        <AppText variant="subheading" color="onBrand" headingLevel={2}>
          Phone preview
        </AppText>
        <AppText variant="caption" color="onBrandMuted">
          Try it out. Nothing entered here is saved.
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.form}>
        <EditedFields control={control} />
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: RADII.sheet, backgroundColor: colors.page },
  header: { paddingHorizontal: 16, paddingVertical: 12, backgroundColor: BRAND.navy },
  form: { padding: 16 },
}));
