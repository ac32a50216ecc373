import { formatAnswer } from '@crewdocket/domain/rules/answerText';
import { isAnswered } from '@crewdocket/domain/rules/reportValues';
import { isSignature } from '@crewdocket/domain/rules/signaturePath';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';

import { SignatureImage } from './signature/SignatureImage';

interface ReportAnswersProps {
  fields: readonly TemplateField[];
  values: ReportValues;
  /** Called once for each photo field that has photos. */
  renderPhotos: (hashes: string[]) => ReactNode;
}

/** The read-only answers of a submitted report, in template order. */
export function ReportAnswers({ fields, values, renderPhotos }: ReportAnswersProps) {
  const formatter = useFormatter();

  function renderAnswer(field: TemplateField): ReactNode {
    const value = values[field.key];
    if (!isAnswered(value)) {
      return <AppText color="muted">Not answered</AppText>;
    }
    if (Array.isArray(value)) {
      return renderPhotos(value);
    }
    if (isSignature(value)) {
      return <SignatureImage label={field.label} signature={value} />;
    }
    return <AppText selectable>{formatAnswer(field, value, formatter)}</AppText>;
  }

  return (
    <Column gap={14}>
      {fields.map((field) => (
        <Column key={field.key} gap={4}>
          <AppText variant="label" color="muted">
            {field.label}
          </AppText>
          {renderAnswer(field)}
        </Column>
      ))}
    </Column>
  );
}
