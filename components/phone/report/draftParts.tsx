// Parts of the draft screen that each subscribe to as little of its answers as they show.

import { readSignature } from '@crewdocket/domain/rules/answers';
import { countAnswers, countRequiredAnswers } from '@crewdocket/domain/rules/draftValues';
import type { ReportValue } from '@crewdocket/domain/schemas/report';
import type { ReportTemplate, TemplateField } from '@crewdocket/domain/schemas/template';
import { compact } from 'es-toolkit/array/compact';
import { View } from 'react-native';

import type { AnswerInputProps } from '@/components/shared/report/inputs/answerInputProps';
import { answerLayout } from '@/components/shared/report/inputs/answerLayout';
import { SignatureInput } from '@/components/shared/report/inputs/SignatureInput';
import { SectionHeading } from '@/components/shared/report/SectionHeading';
import { AnswerSummary } from '@/components/shared/report/signature/AnswerSummary';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useDraftValues, type Draft } from '@/hooks/phone/useReportForm';
import { getTimestamp } from '@/lib/phone/engineContext';

import { PhotoThumbnails } from './photos/PhotoThumbnails';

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

function DraftSummary({ draft, template, signatureKey }: DraftProps & { signatureKey: string }) {
  return (
    <AnswerSummary
      fields={template.fields}
      values={useDraftValues(draft.localId, (values) => values)}
      signatureKey={signatureKey}
      renderPhotos={(hashes) => (
        <Row wrap>
          <PhotoThumbnails hashes={hashes} />
        </Row>
      )}
    />
  );
}

export function DraftSignatureInput({
  draft,
  template,
  ...inputProps
}: DraftProps & AnswerInputProps) {
  const engine = useEngine();
  const { title, client, address } = draft.heading;

  function saveSignature(value: ReportValue): void {
    const signature = readSignature(value);
    inputProps.onChange(signature && { ...signature, signedAt: getTimestamp(engine) });
  }

  return (
    <SignatureInput
      {...inputProps}
      subtitle={compact([title, client, address]).join(' · ')}
      summary={
        <DraftSummary draft={draft} template={template} signatureKey={inputProps.field.key} />
      }
      onChange={saveSignature}
    />
  );
}
