import type { ReportValue } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { ANSWER_INPUTS } from '@/components/shared/report/inputs/answerInputs';
import { answerLayout, getFieldLayout } from '@/components/shared/report/inputs/answerLayout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { GradientFill } from '@/components/ui/GradientFill';
import { BRAND, GRADIENTS, RADII } from '@/constants/theme';
import { DensityContext } from '@/contexts/AppearanceContext';
import type { TemplateControl } from '@/hooks/console/useTemplateEditor';
import { normalizeField } from '@/lib/console/templateForm';

import { getFieldName } from './fieldKinds';

// Compared by value, because every edit rebuilds all field objects.
const PreviewField = memo(function PreviewField({ field }: { field: TemplateField }) {
  const [value, setValue] = useState<ReportValue>();
  const Input = ANSWER_INPUTS[field.kind];
  return (
    <View style={getFieldLayout(field)}>
      <Input field={field} value={value} error={undefined} onChange={setValue} />
    </View>
  );
}, isEqual);

/** The phone's inputs, with answers that are kept only while they are mounted. */
export function TemplatePreview({ fields }: { fields: TemplateField[] }) {
  return (
    <DensityContext value="comfortable">
      <View style={answerLayout.grid}>
        {fields.map((field) => (
          <PreviewField key={`${field.key}.${field.kind}`} field={field} />
        ))}
      </View>
    </DensityContext>
  );
}

/** Makes fields that are still being edited drawable. */
function buildPreviewFields(fields: TemplateField[]): TemplateField[] {
  return fields.map(normalizeField).map((field) => ({
    ...field,
    label: getFieldName(field.label),
    options: uniq(field.options),
  }));
}

/** The only part of the preview that a keystroke in the editor renders. */
function EditedFields({ control }: { control: TemplateControl }) {
  const fields = useWatch({ control, name: 'fields', compute: buildPreviewFields });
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
