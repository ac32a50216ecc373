import { describeCorrectedText, describeCorrections } from '@crewdocket/domain/rules/corrections';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

export function CorrectionList({
  report,
  fields,
}: {
  report: ReportDetails;
  fields: TemplateField[];
}) {
  const styles = useStyles();
  const formatter = useFormatter();

  return (
    <Column role="list" aria-label="Corrections" gap={10}>
      {describeCorrections(fields, report, formatter).map(
        ({ id, texts, reason, authorName, createdAt }) => (
          <Column key={id} role="listitem" style={styles.correction}>
            {texts.map((text, index) => (
              <AppText key={index} selectable variant="label" weight="semibold">
                {describeCorrectedText(text, formatter)}
              </AppText>
            ))}
            <AppText variant="caption" color="muted">
              {authorName} · {formatter.formatInstant(createdAt, 'dateTime')} · {reason}
            </AppText>
          </Column>
        ),
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  correction: { paddingLeft: 12, borderLeftWidth: 2, borderColor: colors.link },
}));
