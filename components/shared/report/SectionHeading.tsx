import type { TemplateField } from '@crewdocket/domain/schemas/template';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Layout';

interface SectionHeadingProps {
  field: Pick<TemplateField, 'label' | 'instructions'>;
  /** Shown opposite the label, such as "2 of 3". */
  progress?: string;
}

export function SectionHeading({ field, progress }: SectionHeadingProps) {
  return (
    <Column gap={8}>
      <Row justify="space-between" style={useStyles().heading}>
        <AppText variant="subheading" headingLevel={3}>
          {field.label}
        </AppText>
        {progress !== undefined && (
          <AppText variant="label" color="muted" style={{ flexShrink: 0 }}>
            {progress}
          </AppText>
        )}
      </Row>
      {field.instructions !== undefined && (
        <AppText variant="label" color="muted">
          {field.instructions}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingTop: 6, paddingBottom: 6, borderBottomWidth: 2, borderColor: colors.selected },
}));
