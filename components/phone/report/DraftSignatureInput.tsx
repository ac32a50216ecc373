import { readSignature } from '@crewdocket/domain/rules/answers';
import { getDecimalMark, type DecimalMark } from '@crewdocket/domain/rules/numberInput';
import type { ReportValue } from '@crewdocket/domain/schemas/report';
import { compact } from 'es-toolkit/array/compact';

import type { AnswerInputProps } from '@/components/shared/report/inputs/answerInputProps';
import { SignatureInput } from '@/components/shared/report/inputs/SignatureInput';
import { AnswerSummary } from '@/components/shared/report/signature/AnswerSummary';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useDocumentFormatter } from '@/hooks/phone/useDocumentFormatter';
import { useDraftValues } from '@/hooks/phone/useReportForm';
import { getTimestamp } from '@/lib/phone/engineContext';

import type { DraftProps } from './draftParts';
import { PhotoThumbnails } from './photos/PhotoThumbnails';

interface DraftSummaryProps extends DraftProps {
  signatureKey: string;
  decimalMark: DecimalMark;
}

function DraftSummary({ draft, template, ...summaryProps }: DraftSummaryProps) {
  return (
    <AnswerSummary
      {...summaryProps}
      fields={template.fields}
      values={useDraftValues(draft.localId, (values) => values)}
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
  const documentFormatter = useDocumentFormatter();
  const decimalMark = getDecimalMark(useFormatter());
  const { title, client, address } = draft.heading;

  function saveSignature(value: ReportValue): void {
    const signature = readSignature(value);
    inputProps.onChange(signature && { ...signature, signedAt: getTimestamp(engine) });
  }

  return (
    <SignatureInput
      {...inputProps}
      padFormatter={documentFormatter}
      subtitle={compact([title, client, address]).join(' · ')}
      summary={
        <DraftSummary
          draft={draft}
          template={template}
          signatureKey={inputProps.field.key}
          decimalMark={decimalMark}
        />
      }
      onChange={saveSignature}
    />
  );
}
