// Parts of the draft screen that each subscribe to as little of its answers as they show.

import { countAnswers, countRequiredAnswers } from '@crewdocket/domain/rules/draftValues';
import type { ReportTemplate, TemplateField } from '@crewdocket/domain/schemas/template';
import { View } from 'react-native';

import { answerLayout } from '@/components/shared/report/inputs/answerLayout';
import { SectionHeading } from '@/components/shared/report/SectionHeading';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/contexts/FormatterContext';
import { useDraftValues, type Draft } from '@/hooks/phone/useReportForm';

export interface DraftProps {
  draft: Draft;
  template: ReportTemplate;
}

export function DraftHeading({ draft: { localId, heading }, template }: DraftProps) {
  const { formatMessage } = useFormatter();
  const { answeredCount, requiredCount } = useDraftValues(localId, (values) =>
    countRequiredAnswers(template.fields, values),
  );
  const progress =
    requiredCount > 0 &&
    formatMessage('report.requiredProgress', { answeredCount, count: requiredCount });
  return (
    <View>
      <AppText variant="subheading" headingLevel={2}>
        {heading.title}
      </AppText>
      <AppText variant="label" color="muted">
        {[heading.client, progress].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

interface DraftSectionHeadingProps {
  localId: string;
  heading: TemplateField;
  /** The section's shown fields. */
  fields: TemplateField[];
}

export function DraftSectionHeading({ localId, heading, fields }: DraftSectionHeadingProps) {
  const { formatMessage } = useFormatter();
  const answeredCount = useDraftValues(localId, (values) => countAnswers(fields, values));
  const progress =
    fields.length > 0
      ? formatMessage('report.sectionProgress', { answeredCount, count: fields.length })
      : undefined;
  return (
    <View style={answerLayout.fullRow}>
      <SectionHeading field={heading} progress={progress} />
    </View>
  );
}
